import { useState } from 'react';
import { useCartQuery } from '../../../api/cart';
import { useCreateCheckout } from '../../../api/checkout';
import { createIdempotencyKey } from '../../../utils/text';
import CartReview from './CartReview';
import { isAwaitingCard } from './checkoutState';
import ReservedCheckout from './ReservedCheckout';

/** Reviews the cart until its stock is reserved, and follows the open checkout from then on. */
const CheckoutScreen = ({ navigation }) => {
  const cartQuery = useCartQuery({ refetchOnMount: 'always' });
  const [idempotencyKey] = useState(createIdempotencyKey);
  const createCheckout = useCreateCheckout(idempotencyKey);
  // Kept in state, because the cart stops naming the checkout once it is paid or cancelled.
  const [checkoutId, setCheckoutId] = useState(null);

  const openCheckout = cartQuery.data?.open_checkout;
  if (openCheckout && checkoutId === null && !createCheckout.isPending) {
    setCheckoutId(openCheckout.id);
  }

  const handleAttemptStart = checkout => {
    setCheckoutId(checkout.id);
    if (isAwaitingCard(checkout)) {
      navigation.navigate('CardPayment', { checkoutId: checkout.id });
    }
  };

  return checkoutId === null ? (
    <CartReview
      cartQuery={cartQuery}
      isSubmitting={createCheckout.isPending}
      onSubmit={totalKurus =>
        createCheckout.mutate(totalKurus, { onSuccess: handleAttemptStart })
      }
    />
  ) : (
    <ReservedCheckout
      checkoutId={checkoutId}
      cart={cartQuery.data}
      onAttemptStart={handleAttemptStart}
    />
  );
};

export default CheckoutScreen;
