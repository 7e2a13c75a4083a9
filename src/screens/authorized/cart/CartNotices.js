import { useTranslation } from 'react-i18next';
import { listCartLines, useAcceptCartChanges } from '../../../api/cart';
import ActionButton from '../../../components/view/ActionButton';
import Notice from '../../../components/view/Notice';
import { needsReview } from './lineChanges';
import MissingQuoteNotice from './MissingQuoteNotice';
import ReservationNotice from './ReservationNotice';

const CartNotices = ({ cart, onRetry }) => {
  const { t } = useTranslation();
  const acceptChanges = useAcceptCartChanges();
  const changedLines = listCartLines(cart).filter(needsReview);

  return (
    <>
      {cart.open_checkout && (
        <ReservationNotice expiresAt={cart.open_checkout.expires_at} />
      )}
      {cart.total_kurus === null && <MissingQuoteNotice onRetry={onRetry} />}
      {changedLines.length > 1 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('cart.changes.summary', { lineCount: changedLines.length })}
          action={
            <ActionButton
              isCompact
              requiresNetwork
              label={t('cart.changes.acceptAll')}
              isLoading={acceptChanges.isPending}
              onPress={() => acceptChanges.mutate(changedLines)}
            />
          }
        />
      )}
    </>
  );
};

export default CartNotices;
