import { useIsMutating, useQuery } from '@tanstack/react-query';
import { getUnitPrice } from '../utils/pricing';
import httpClient from './httpClient';
import { PERSISTED, useApiMutation, useResourceEdit } from './queries';

/** @typedef {import('./schema').components['schemas']['Cart']} Cart */

export const CART_KEY = ['cart'];

/** @returns {Promise<Cart>} */
const fetchCart = ({ signal }) =>
  httpClient.get('/cart', undefined, { signal });

export const listCartLines = cart => cart.groups.flatMap(group => group.lines);

export const useCartQuery = options =>
  useQuery({
    queryKey: CART_KEY,
    queryFn: fetchCart,
    meta: PERSISTED,
    ...options,
  });

const countLines = cart => listCartLines(cart).length;

export const useCartLineCount = () =>
  useCartQuery({ select: countLines }).data ?? 0;

/** Returns the quantity of an offer in the cart, or 0. */
export const useCartQuantity = offerId =>
  useCartQuery({
    select: cart =>
      listCartLines(cart).find(line => line.offer.id === offerId)?.current.qty,
  }).data ?? 0;

/**
 * `mutate({ offer, qty })` sets the cart's quantity of `offer`. It sends the price and stock on
 * screen, so that the cart flags them if they were out of date.
 */
export const useAddToCart = options =>
  useApiMutation({
    mutationFn: ({ offer, qty }) =>
      httpClient.post('/cart/lines', {
        offer_id: offer.id,
        qty,
        unit_price_kurus: getUnitPrice(offer, qty),
        qty_available: offer.qty_available,
      }),
    invalidates: ['cart'],
    ...options,
  });

const useCartEdit = mutationFn => useResourceEdit(CART_KEY, mutationFn);

export const useIsCartSaving = () =>
  useIsMutating({ mutationKey: CART_KEY }) > 0;

export const useChangeCartQuantity = lineId =>
  useCartEdit(qty => httpClient.patch(`/cart/lines/${lineId}`, { qty }));

export const useRemoveCartLine = lineId =>
  useCartEdit(() => httpClient.delete(`/cart/lines/${lineId}`));

/** `mutate(lines)` accepts the figures of changed lines and removes unavailable ones. */
export const useAcceptCartChanges = () =>
  useCartEdit(lines =>
    httpClient.post('/cart/accept-changes', {
      lines: lines
        .filter(line => line.previous)
        .map(({ id, current }) => ({
          id,
          unit_price_kurus: current.unit_price_kurus,
          qty_available: current.qty_available,
        })),
      removed_line_ids: lines
        .filter(line => line.unavailability_reason)
        .map(line => line.id),
    }),
  );
