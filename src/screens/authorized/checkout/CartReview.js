import { useTranslation } from 'react-i18next';
import { listCartLines } from '../../../api/cart';
import ActionButton from '../../../components/view/ActionButton';
import ScreenLayout from '../../../components/view/ScreenLayout';
import Typography from '../../../components/view/Typography';
import EmptyCart from '../cart/EmptyCart';
import { needsReview } from '../cart/lineChanges';
import MissingQuoteNotice from '../cart/MissingQuoteNotice';
import TotalFooter from '../cart/TotalFooter';
import ChangesCard from './ChangesCard';
import OrderSummary from './OrderSummary';

const listPayableGroups = cart =>
  cart.groups
    .filter(group => group.goods_total_kurus > 0)
    .map(group => ({
      ...group,
      lines: group.lines.filter(line => !line.unavailability_reason),
    }));

const CartReview = ({ cartQuery, isSubmitting, onSubmit }) => {
  const { t } = useTranslation();
  const cart = cartQuery.data;
  const lines = cart ? listCartLines(cart) : [];
  const changedLines = lines.filter(needsReview);
  const hasChanges = changedLines.length > 0;

  const footer = lines.length > 0 && (
    <>
      <TotalFooter label={t('cart.total')} totalKurus={cart.total_kurus}>
        <ActionButton
          icon="credit-card-outline"
          label={t('checkout.pay')}
          requiresNetwork
          disabled={hasChanges || cart.total_kurus === null}
          isLoading={isSubmitting}
          onPress={() => onSubmit(cart.total_kurus)}
        />
      </TotalFooter>
      {hasChanges && (
        <Typography variant="caption" color="foregroundMuted" align="center">
          {t('checkout.changes.required')}
        </Typography>
      )}
    </>
  );

  return (
    <ScreenLayout
      title={t('checkout.title')}
      isScrollable={false}
      footer={footer}
    >
      <OrderSummary
        query={cartQuery}
        groups={cart ? listPayableGroups(cart) : []}
        emptyState={hasChanges ? null : <EmptyCart />}
        notices={
          <>
            {hasChanges && <ChangesCard lines={changedLines} />}
            {cart?.total_kurus === null && (
              <MissingQuoteNotice onRetry={cartQuery.refetch} />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
};

export default CartReview;
