import { useTranslation } from 'react-i18next';
import { useAcceptDispute } from '../../../api/orders';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import useFormatters from '../../../hooks/useFormatters';

const AcceptDisputeSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const acceptDispute = useAcceptDispute(order.id);
  const claimKurus = order.dispute.claim_kurus;
  const scope = claimKurus === order.total_kurus ? 'full' : 'partial';
  return (
    <ConfirmationSheet
      title={t('orders.accept.title')}
      message={t(`orders.accept.message.${scope}`, {
        amount: formatKurus(claimKurus),
      })}
      confirmLabel={t('orders.accept.submit')}
      mutation={acceptDispute}
      onConfirm={() => acceptDispute.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default AcceptDisputeSheet;
