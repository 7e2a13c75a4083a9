import { useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';
import { PERSISTED } from './queries';

/** @returns {Promise<import('./schema').components['schemas']['HomeOverview']>} */
const fetchHome = ({ signal }) =>
  httpClient.get('/home', undefined, { signal });

export const HOME_QUERY = {
  queryKey: ['home'],
  queryFn: fetchHome,
  meta: PERSISTED,
};

export const useHomeQuery = () => useQuery(HOME_QUERY);
