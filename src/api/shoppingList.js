import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import httpClient from './httpClient';
import { fetchProductByGtin } from './products';
import { INLINE_ERROR, PERSISTED } from './queries';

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

/** A payment takes products off the list, so every visit fetches it again. */
export const useShoppingListQuery = () =>
  useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchList,
    refetchOnMount: 'always',
    meta: PERSISTED,
  });

/** An edit that resolves to the whole list. Edits run one at a time, in the order of the taps. */
const useListEdit = (mutationFn, meta) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: LIST_KEY,
    scope: { id: 'shoppingList' },
    mutationFn,
    onSuccess: async list => {
      await queryClient.cancelQueries({ queryKey: LIST_KEY });
      queryClient.setQueryData(LIST_KEY, list);
    },
    onError: () => queryClient.invalidateQueries({ queryKey: LIST_KEY }),
    meta,
  });
};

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

/** Each visit computes a new plan, which then stays still while the buyer reads it. */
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
    onSuccess: cart => queryClient.setQueryData(['cart'], cart),
    onError: error => {
      queryClient.invalidateQueries({ queryKey: ['cart'] });
      if (error.status === 409) {
        queryClient.resetQueries({ queryKey: PLAN_KEY });
      }
    },
    meta: INLINE_ERROR,
  });
};
