import { useMutation, useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';

const SEARCH_LIFETIME_MS = 5 * 60 * 1000;

/** @returns {Promise<import('./schema').components['schemas']['CatalogProduct'][]>} */
const fetchProducts = async (text, signal) =>
  (await httpClient.get('/products', { q: text }, { signal })).items;

/** Resolves to the catalog product with `gtin`, or null. */
export const fetchProductByGtin = async gtin =>
  (await fetchProducts(gtin))[0] ?? null;

/** `mutate(gtin)` resolves to the catalog product, or null. */
export const useProductLookup = meta =>
  useMutation({ mutationFn: fetchProductByGtin, meta });

export const useProductSearchQuery = text =>
  useQuery({
    queryKey: ['products', text],
    queryFn: ({ signal }) => fetchProducts(text, signal),
    enabled: text !== '',
    gcTime: SEARCH_LIFETIME_MS,
  });
