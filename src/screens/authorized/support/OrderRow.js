import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import ListRow from '../../../components/view/ListRow';
import useFormatters from '../../../hooks/useFormatters';
import { formatOrderNumber } from '../../../utils/text';
import OrderStatusChip from '../orders/OrderStatusChip';

/** `description` is the line above the order's date and total. */
const OrderRow = ({ order, description, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatDate, formatKurus } = useFormatters();
  const date = formatDate(order.created_at, 'day');

  return (
    <ListRow
      leading={<IconTile name="package-variant-closed" tone="info" size={40} />}
      title={t('support.order.title', {
        number: formatOrderNumber(order.number),
      })}
      subtitle={`${description}\n${date} · ${formatKurus(order.total_kurus)}`}
      trailing={<OrderStatusChip status={order.status} />}
      {...rowProps}
    />
  );
};

export default OrderRow;
