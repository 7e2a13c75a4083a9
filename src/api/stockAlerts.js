import { useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';
import {
  INLINE_ERROR,
  PERSISTED,
  useApiMutation,
  usePagedQuery,
} from './queries';

/** @returns {Promise<import('./schema').components['schemas']['FollowedProduct'][]>} */
const fetchFollowedProducts = () => httpClient.get('/followed-products');

/** @param {import('./schema').components['schemas']['FollowRequest']} body */
const followProducts = body => httpClient.post('/followed-products', body);

const unfollowProduct = productId =>
  httpClient.delete(`/followed-products/${productId}`);

const indexPricesByProductId = followedProducts =>
  Object.fromEntries(
    followedProducts.map(followed => [
      followed.product_id,
      followed.max_unit_price_kurus,
    ]),
  );

const useAlertMutation = mutationFn =>
  useApiMutation({
    mutationFn,
    invalidates: ['stockAlerts'],
    meta: INLINE_ERROR,
  });

export const useStockAlertsQuery = () =>
  usePagedQuery({
    queryKey: ['stockAlerts', 'list'],
    url: '/stock-alerts',
    meta: PERSISTED,
  });

/** `data` maps each followed product's id to its maximum price in kuruş, or to null. */
export const useFollowedProductsQuery = () =>
  useQuery({
    queryKey: ['stockAlerts', 'followedProducts'],
    queryFn: fetchFollowedProducts,
    select: indexPricesByProductId,
    meta: PERSISTED,
  });

/** Returns `productId => boolean`, which is false until the alerts have loaded. */
export const useIsFollowed = () => {
  const { data: maxPrices = {} } = useFollowedProductsQuery();
  return productId => productId in maxPrices;
};

export const useFollowProducts = () => useAlertMutation(followProducts);

export const useUnfollowProduct = () => useAlertMutation(unfollowProduct);

export const useProductDemandQuery = productId =>
  useQuery({
    queryKey: ['productDemand', productId],
    queryFn: () => httpClient.get(`/products/${productId}/demand`),
    enabled: Boolean(productId),
  });
