import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { CART_KEY } from './cart';
import httpClient from './httpClient';
import { fetchProductByGtin } from './products';
import { INLINE_ERROR, PERSISTED, useResourceEdit } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const LIST_KEY = ['shoppingList'];
const PLAN_KEY = ['purchasePlan'];

/** @returns {Promise<Schemas['ShoppingList']>} */
const fetchList = ({ signal }) =>
  httpClient.get('/shopping-list', undefined, { signal });

/** @returns {Promise<Schemas['PurchasePlan']>} */
const fetchPlan = () => httpClient.get('/shopping-list/plan');

/** @returns {Promise<Schemas['PastedLineMatch'][]>} */
const matchText = text => httpClient.post('/shopping-list/matches', { text });

/** @param {Schemas['NewShoppingListLine'][]} lines */
const addLines = lines => httpClient.post('/shopping-list/lines', { lines });

const getLinePath = productId => `/shopping-list/lines/${productId}`;

export const listPlanLines = plan => plan.groups.flatMap(group => group.lines);

/** A payment removes products from the list, so every mount fetches it again. */
export const useShoppingListQuery = () =>
  useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchList,
    refetchOnMount: 'always',
    meta: PERSISTED,
  });

const useListEdit = (mutationFn, meta) =>
  useResourceEdit(LIST_KEY, mutationFn, meta);

export const useIsListSaving = () =>
  useIsMutating({ mutationKey: LIST_KEY }) > 0;

export const useAddListLines = () => useListEdit(addLines);

/** Returns a function that adds one unit by GTIN, and resolves to its product or to null. */
export const useAddScannedProduct = () => {
  const { mutateAsync } = useListEdit(addLines, INLINE_ERROR);
  return async gtin => {
    const product = await fetchProductByGtin(gtin);
    if (product) {
      await mutateAsync([{ product_id: product.id, qty: 1 }]);
    }
    return product;
  };
};

export const useAddOrderToList = () =>
  useListEdit(
    orderId => httpClient.post(`/shopping-list/orders/${orderId}`),
    INLINE_ERROR,
  );

export const useChangeListQuantity = productId =>
  useListEdit(qty => httpClient.patch(getLinePath(productId), { qty }));

export const useRemoveListLine = productId =>
  useListEdit(() => httpClient.delete(getLinePath(productId)));

export const useClearList = () =>
  useListEdit(() => httpClient.delete('/shopping-list/lines'), INLINE_ERROR);

export const useSetMinShelfLife = () =>
  useListEdit(months =>
    httpClient.patch('/shopping-list', { min_shelf_life_months: months }),
  );

export const useMatchPastedText = () =>
  useMutation({ mutationFn: matchText, meta: INLINE_ERROR });

/** Each mount computes a new plan, which never becomes stale by age. */
export const usePurchasePlanQuery = () =>
  useQuery({
    queryKey: PLAN_KEY,
    queryFn: fetchPlan,
    staleTime: Infinity,
    gcTime: 0,
  });

/** `mutate(plan)` puts the plan in the cart. After a conflict, the plan is computed again. */
export const useAcceptPlan = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: plan =>
      httpClient.post('/shopping-list/plan/accept', {
        lines: listPlanLines(plan)
          .filter(line => !line.is_kept)
          .map(({ offer_id, qty }) => ({ offer_id, qty })),
        replaced_line_ids: plan.replaced_lines.map(line => line.id),
        total_kurus: plan.total_kurus,
      }),
    onSuccess: cart => queryClient.setQueryData(CART_KEY, cart),
    onError: error => {
      queryClient.invalidateQueries({ queryKey: CART_KEY });
      if (error.status === 409) {
        queryClient.resetQueries({ queryKey: PLAN_KEY });
      }
    },
    meta: INLINE_ERROR,
  });
};
