import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../../api/orders';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import useFormatters from '../../../hooks/useFormatters';

const CancelOrderSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();
  const cancelOrder = useCancelOrder(order.id);
  return (
    <ConfirmationSheet
      isDestructive
      title={t('orders.cancel.title')}
      message={t(`orders.cancel.message.${order.side}`, {
        amount: formatKurus(order.total_kurus),
      })}
      confirmLabel={t('orders.cancel.submit')}
      mutation={cancelOrder}
      onConfirm={() => cancelOrder.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default CancelOrderSheet;
