import { useQuery, useQueryClient } from '@tanstack/react-query';
import httpClient from './httpClient';
import { INLINE_ERROR, useApiMutation } from './queries';

/** @typedef {import('./schema').components['schemas']['Checkout']} Checkout */

// The socket reports a result at once; polling covers a lost callback or a closed socket.
const POLL_INTERVAL_MS = 3000;

/** @returns {import('@tanstack/react-query').UseQueryResult<Checkout>} */
export const useCheckoutQuery = checkoutId =>
  useQuery({
    queryKey: ['checkout', checkoutId],
    queryFn: ({ signal }) =>
      httpClient.get(`/checkouts/${checkoutId}`, undefined, { signal }),
    refetchInterval: ({ state }) =>
      state.data?.status === 'open' && POLL_INTERVAL_MS,
  });

/** A mutation whose response is the checkout. */
const useCheckoutMutation = options => {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    invalidates: ['cart', 'orders'],
    onSuccess: async checkout => {
      const queryKey = ['checkout', checkout.id];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, checkout);
    },
  });
};

/** `mutate(totalKurus)` reserves the cart. Repeating it with the same key creates nothing new. */
export const useCreateCheckout = idempotencyKey =>
  useCheckoutMutation({
    mutationFn: totalKurus =>
      httpClient.post(
        '/orders',
        { total_kurus: totalKurus },
        { headers: { 'Idempotency-Key': idempotencyKey } },
      ),
  });

export const useRetryPayment = checkoutId =>
  useCheckoutMutation({
    mutationFn: () => httpClient.post(`/checkouts/${checkoutId}/attempts`),
  });

export const useAbandonCheckout = checkoutId =>
  useCheckoutMutation({
    mutationFn: () => httpClient.post(`/checkouts/${checkoutId}/cancel`),
    meta: INLINE_ERROR,
  });
