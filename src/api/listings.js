import { useMutation, useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';
import {
  INLINE_ERROR,
  PERSISTED,
  useApiMutation,
  usePagedQuery,
} from './queries';

/** @typedef {import('./schema').components['schemas']['Listing']} Listing */
/** @typedef {import('./schema').components['schemas']['BulkResult']} BulkResult */

export const LISTING_RESOURCES = ['listings', 'offers', 'home'];

const MAX_BULK_OFFER_COUNT = 1000;

/** @returns {Promise<Listing>} */
const saveListing = ({ offerId, ...body }) =>
  offerId
    ? httpClient.patch(`/offers/${offerId}`, body)
    : httpClient.post('/offers', body);

/**
 * Sends any number of ids in consecutive requests. Each is idempotent, so a retry repeats them all.
 * @returns {Promise<BulkResult>}
 */
const postBulkAction = async (url, { offer_ids: offerIds, ...fields }) => {
  const total = { applied_count: 0, refusals: [] };
  for (let start = 0; start < offerIds.length; start += MAX_BULK_OFFER_COUNT) {
    const result = await httpClient.post(url, {
      offer_ids: offerIds.slice(start, start + MAX_BULK_OFFER_COUNT),
      ...fields,
    });
    total.applied_count += result.applied_count;
    total.refusals.push(...result.refusals);
  }
  return total;
};

const changeStatuses = body => postBulkAction('/listings/status-changes', body);

const changePrices = body => postBulkAction('/listings/price-changes', body);

const useListingMutation = (mutationFn, options) =>
  useApiMutation({ mutationFn, invalidates: LISTING_RESOURCES, ...options });

/** `filter` is `{ q, status }`. The results of a text search are not stored for offline use. */
export const useListingsQuery = filter =>
  usePagedQuery({
    queryKey: ['listings', 'list', filter],
    url: '/listings',
    params: filter,
    keepsPreviousData: true,
    meta: filter.q ? undefined : PERSISTED,
  });

/** The editor starts from current values, so this query keeps no cache. */
export const useListingQuery = offerId =>
  useQuery({
    queryKey: ['listings', 'detail', offerId],
    queryFn: () => httpClient.get(`/listings/${offerId}`),
    enabled: Boolean(offerId),
    gcTime: 0,
  });

export const useCompetitionQuery = productId =>
  useQuery({
    queryKey: ['offers', 'competition', productId],
    queryFn: () => httpClient.get(`/products/${productId}/competition`),
    enabled: Boolean(productId),
  });

/** Loads the ids of all listings that match a filter, beyond the pages on screen. */
export const useLoadListingIds = () =>
  useMutation({
    mutationFn: async filter =>
      (await httpClient.get('/listings/ids', filter)).offer_ids,
  });

/** Creates a listing, or changes the one with `offerId`. */
export const useSaveListing = options =>
  useListingMutation(saveListing, options);

export const useDeleteListing = () =>
  useListingMutation(offerId => httpClient.delete(`/offers/${offerId}`), {
    meta: INLINE_ERROR,
  });

export const useChangeListingStatuses = () =>
  useListingMutation(changeStatuses, { meta: INLINE_ERROR });

export const useChangeListingPrices = () =>
  useListingMutation(changePrices, { meta: INLINE_ERROR });
