import { useTranslation } from 'react-i18next';
import AmountRow from '../../../components/view/AmountRow';
import Card from '../../../components/view/Card';
import Typography from '../../../components/view/Typography';
import ShippingRow from './ShippingRow';

const sumAmounts = amounts =>
  amounts.includes(null)
    ? null
    : amounts.reduce((total, amount) => total + amount, 0);

/** Goods and shipping over the cart's seller groups or a checkout's orders. */
const TotalsCard = ({ groups }) => {
  const { t } = useTranslation();
  const sellerCount = groups.filter(group => group.goods_total_kurus).length;
  return (
    <Card gap="sm">
      <AmountRow
        label={t('cart.subtotal')}
        amountKurus={sumAmounts(groups.map(group => group.goods_total_kurus))}
      />
      <ShippingRow
        label={
          sellerCount > 1
            ? t('cart.shippingOfSellers', { sellerCount })
            : t('cart.shipping')
        }
        amountKurus={sumAmounts(groups.map(group => group.shipping_kurus))}
      />
      <Typography variant="caption" color="foregroundMuted">
        {t('cart.vatIncluded')}
      </Typography>
    </Card>
  );
};

export default TotalsCard;
