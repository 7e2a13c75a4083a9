import { useTranslation } from 'react-i18next';
import AmountRow from '../../../components/view/AmountRow';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import Typography from '../../../components/view/Typography';
import useFormatters from '../../../hooks/useFormatters';
import OrderLineRow from './OrderLineRow';

const SellerDeductions = ({ settlement }) => {
  const { t } = useTranslation();
  const { formatBasisPoints } = useFormatters();
  return (
    <>
      <AmountRow
        label={t('orders.amounts.commission', {
          rate: formatBasisPoints(settlement.commission_basis_points),
        })}
        amountKurus={-settlement.commission_kurus}
      />
      {settlement.withholding_kurus > 0 && (
        <AmountRow
          label={t('orders.amounts.withholding', {
            rate: formatBasisPoints(settlement.withholding_basis_points),
          })}
          amountKurus={-settlement.withholding_kurus}
        />
      )}
      <AmountRow
        isTotal
        label={t('orders.amounts.payout')}
        amountKurus={settlement.payout_kurus}
      />
      <Typography variant="caption" color="foregroundMuted">
        {t('orders.amounts.shippingPaidByBuyer')}
      </Typography>
    </>
  );
};

/** The lines, then what the buyer pays or what the seller receives. */
const OrderAmountsCard = ({ order }) => {
  const { t } = useTranslation();
  const { settlement, refunded_goods_kurus: refundedKurus } = order;
  return (
    <Card>
      {order.lines.map(line => (
        <OrderLineRow
          key={line.id}
          line={line}
          showsVat={Boolean(settlement)}
        />
      ))}
      <Divider />
      <Column gap="sm">
        <AmountRow
          label={t('orders.amounts.goods')}
          amountKurus={order.goods_total_kurus}
        />
        {refundedKurus > 0 && (
          <AmountRow
            label={t('orders.amounts.refundedGoods')}
            amountKurus={-refundedKurus}
          />
        )}
        {settlement ? (
          <SellerDeductions settlement={settlement} />
        ) : (
          <>
            <AmountRow
              label={t('orders.amounts.shipping')}
              amountKurus={order.shipping_kurus}
            />
            <AmountRow
              isTotal
              label={t('orders.amounts.total')}
              amountKurus={order.total_kurus - refundedKurus}
            />
          </>
        )}
      </Column>
    </Card>
  );
};

export default OrderAmountsCard;
