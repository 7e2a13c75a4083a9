import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../../components/modals/BottomSheet';
import ActionButton from '../../../components/view/ActionButton';
import ListRow from '../../../components/view/ListRow';
import Monogram from '../../../components/view/Monogram';
import useFormatters from '../../../hooks/useFormatters';
import { formatOrderNumber } from '../../../utils/text';
import AmountBreakdown from './AmountBreakdown';
import PayoutStatusChip from './PayoutStatusChip';

const PayoutSheet = ({ payout, state, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatBasisPoints } = useFormatters();
  const { order } = payout;

  const handleOpenOrder = () => {
    onClose();
    navigation.navigate('OrderDetail', { orderId: order.id });
  };

  return (
    <BottomSheet
      title={t('wallet.order', { number: formatOrderNumber(order.number) })}
      onClose={onClose}
      footer={
        <ActionButton
          variant="secondary"
          label={t('wallet.payout.openOrder')}
          onPress={handleOpenOrder}
        />
      }
    >
      <ListRow
        leading={<Monogram name={order.buyer_name} />}
        title={order.buyer_name}
        subtitle={t(`wallet.payout.state.${state}`, {
          date: formatDate(
            payout.sent_at ?? payout.scheduled_for,
            'dayAndYear',
          ),
        })}
        trailing={<PayoutStatusChip state={state} />}
      />
      <AmountBreakdown
        parts={[
          [t('wallet.payout.goods'), order.goods_total_kurus],
          [t('wallet.payout.refundedGoods'), -order.refunded_goods_kurus],
          [
            t('wallet.payout.commission', {
              rate: formatBasisPoints(order.commission_basis_points),
            }),
            -order.commission_kurus,
          ],
          [
            t('wallet.payout.withholding', {
              rate: formatBasisPoints(order.withholding_basis_points),
            }),
            -order.withholding_kurus,
          ],
        ]}
        totalLabel={t('wallet.payout.total')}
        totalKurus={payout.amount_kurus}
      />
    </BottomSheet>
  );
};

export default PayoutSheet;
