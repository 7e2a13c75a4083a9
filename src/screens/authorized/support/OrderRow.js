import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import ListRow from '../../../components/view/ListRow';
import useFormatters from '../../../hooks/useFormatters';
import { formatOrderNumber } from '../../../utils/text';
import OrderStatusChip from '../orders/OrderStatusChip';

/** `description` precedes the order's date and total. */
const OrderRow = ({ order, description, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const details = [
    description,
    formatDate(order.created_at, 'day'),
    formatKurus(order.total_kurus),
  ];

  return (
    <ListRow
      leading={<IconTile name="package-variant-closed" tone="info" size={40} />}
      title={t('support.order.title', {
        number: formatOrderNumber(order.number),
      })}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<OrderStatusChip status={order.status} />}
      {...rowProps}
    />
  );
};

export default OrderRow;
