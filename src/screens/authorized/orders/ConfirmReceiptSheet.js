import { useTranslation } from 'react-i18next';
import { useConfirmOrder } from '../../../api/orders';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';

const ConfirmReceiptSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const confirmOrder = useConfirmOrder(order.id);
  return (
    <ConfirmationSheet
      title={t('orders.confirm.title')}
      message={t('orders.confirm.message', { name: order.counterparty.name })}
      confirmLabel={t('orders.confirm.submit')}
      mutation={confirmOrder}
      onConfirm={() => confirmOrder.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default ConfirmReceiptSheet;
