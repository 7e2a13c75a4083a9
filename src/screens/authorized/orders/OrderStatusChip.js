import { useTranslation } from 'react-i18next';
import StatusChip from '../../../components/view/StatusChip';

const TONES_BY_STATUS = {
  awaiting_payment: 'warning',
  paid: 'info',
  shipped: 'info',
  delivered: 'delivered',
  confirmed: 'success',
  disputed: 'error',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export const ORDER_STATUSES = Object.keys(TONES_BY_STATUS);

const OrderStatusChip = ({ status }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`orders.status.${status}`)}
      tone={TONES_BY_STATUS[status]}
    />
  );
};

export default OrderStatusChip;
