import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAbandonCheckout, useRetryPayment } from '../../../api/checkout';
import ConfirmationSheet from '../../../components/modals/ConfirmationSheet';
import ActionButton from '../../../components/view/ActionButton';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import ScreenLayout from '../../../components/view/ScreenLayout';
import ReservationNotice from '../cart/ReservationNotice';
import TotalFooter from '../cart/TotalFooter';
import AttemptNotice from './AttemptNotice';
import { isChargeRefunded } from './checkoutState';
import OrderSummary from './OrderSummary';
import useCheckoutResult from './useCheckoutResult';

/** The amounts are the orders'; the products are the cart's reserved lines. */
const listOrderGroups = (checkout, cart) => {
  const linesBySellerId = new Map(
    cart?.groups.map(group => [group.seller.id, group.lines]),
  );
  return checkout.orders.map(order => ({
    ...order,
    lines: (linesBySellerId.get(order.seller.id) ?? []).filter(
      line => line.is_reserved,
    ),
  }));
};

const ReservedCheckout = ({ checkoutId, cart, onAttemptStart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkoutQuery = useCheckoutResult(checkoutId);
  const retryPayment = useRetryPayment(checkoutId);
  const abandonCheckout = useAbandonCheckout(checkoutId);
  const [isAbandonSheetOpen, setIsAbandonSheetOpen] = useState(false);

  const checkout = checkoutQuery.data;
  const isOpen = checkout?.status === 'open';
  const openCart = () => navigation.popTo('Tabs', { screen: 'Cart' });

  const handleAbandon = () =>
    abandonCheckout.mutate(undefined, {
      onSuccess: ({ status }) => status === 'cancelled' && openCart(),
    });

  if (checkout?.status === 'cancelled' && abandonCheckout.isIdle) {
    return (
      <ScreenLayout title={t('checkout.title')}>
        <EmptyState
          icon="timer-off-outline"
          title={t('checkout.cancelled.title')}
          message={
            isChargeRefunded(checkout)
              ? t('checkout.refunded')
              : t('checkout.cancelled.message')
          }
          actionLabel={t('checkout.cancelled.action')}
          onAction={openCart}
        />
      </ScreenLayout>
    );
  }

  const footer = isOpen && (
    <TotalFooter label={t('cart.total')} totalKurus={checkout.total_kurus}>
      <ActionButton
        icon="credit-card-outline"
        label={
          checkout.attempt.status === 'pending'
            ? t('checkout.pay')
            : t('checkout.payAgain')
        }
        requiresNetwork
        isLoading={retryPayment.isPending}
        onPress={() =>
          retryPayment.mutate(undefined, { onSuccess: onAttemptStart })
        }
      />
    </TotalFooter>
  );

  return (
    <ScreenLayout
      title={t('checkout.title')}
      isScrollable={false}
      footer={footer}
      headerAction={
        isOpen && (
          <LinkButton
            requiresNetwork
            label={t('checkout.abandon.action')}
            onPress={() => setIsAbandonSheetOpen(true)}
          />
        )
      }
    >
      <OrderSummary
        query={checkoutQuery}
        groups={checkout ? listOrderGroups(checkout, cart) : []}
        notices={
          isOpen && (
            <>
              <AttemptNotice checkout={checkout} />
              <ReservationNotice expiresAt={checkout.expires_at} />
            </>
          )
        }
      />
      {isAbandonSheetOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('checkout.abandon.title')}
          message={t('checkout.abandon.message')}
          confirmLabel={t('checkout.abandon.confirm')}
          mutation={abandonCheckout}
          onConfirm={handleAbandon}
          onClose={() => setIsAbandonSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default ReservedCheckout;
