import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import httpClient from './httpClient';
import { PERSISTED, usePagedQuery } from './queries';
import trimCache from './trimCache';

const SEARCH_KEY = ['offers', 'search'];
const DETAIL_KEY = ['offers', 'detail'];
const MAX_CACHED_SEARCH_COUNT = 15;
const MAX_CACHED_DETAIL_COUNT = 50;
const UNPERSISTED_LIFETIME_MS = 5 * 60 * 1000;

/** Trims the queries under `queryKey` each time that `activeValue` selects another one. */
const useCacheLimit = (queryKey, maxCount, activeValue) => {
  const queryClient = useQueryClient();
  useEffect(
    () => trimCache(queryClient, queryKey, maxCount),
    [queryClient, queryKey, maxCount, activeValue],
  );
};

/** @param {import('./schema').paths['/offers']['get']['parameters']['query']} params */
export const useOfferSearchQuery = params => {
  const query = usePagedQuery({
    queryKey: [...SEARCH_KEY, params],
    url: '/offers',
    params,
    keepsPreviousData: true,
    meta: PERSISTED,
  });
  useCacheLimit(SEARCH_KEY, MAX_CACHED_SEARCH_COUNT, params);
  return query;
};

/** Resolves to null for a resource that left the market, which replaces its cached data. */
const fetchUnlessRemoved = async (url, signal) => {
  try {
    return await httpClient.get(url, undefined, { signal });
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
};

/** @returns {{ data: ?import('./schema').components['schemas']['OfferDetail'] }} */
export const useOfferQuery = offerId => {
  const query = useQuery({
    queryKey: [...DETAIL_KEY, offerId],
    queryFn: ({ signal }) => fetchUnlessRemoved(`/offers/${offerId}`, signal),
    // Price and stock change with other members' orders, which no event reports.
    staleTime: 0,
    meta: PERSISTED,
  });
  useCacheLimit(DETAIL_KEY, MAX_CACHED_DETAIL_COUNT, offerId);
  return query;
};

export const useOfferComparisonQuery = (productId, qty) =>
  usePagedQuery({
    queryKey: ['offers', 'comparison', productId, qty],
    url: `/products/${productId}/offers`,
    params: { qty },
    gcTime: UNPERSISTED_LIFETIME_MS,
  });

/** @returns {{ data: ?import('./schema').components['schemas']['SellerProfile'] }} */
export const useSellerQuery = pharmacyId =>
  useQuery({
    queryKey: ['offers', 'seller', pharmacyId],
    queryFn: ({ signal }) =>
      fetchUnlessRemoved(`/sellers/${pharmacyId}`, signal),
    gcTime: UNPERSISTED_LIFETIME_MS,
  });

/** `resource` is "offers" or "ratings". */
export const useSellerListQuery = (pharmacyId, resource) =>
  usePagedQuery({
    queryKey: ['offers', 'seller', pharmacyId, resource],
    url: `/sellers/${pharmacyId}/${resource}`,
    gcTime: UNPERSISTED_LIFETIME_MS,
  });
