import { useQuery } from '@tanstack/react-query';
import { PERSISTED } from './queries';
import { sendRequest } from './transport';

/** @returns {Promise<import('./schema').components['schemas']['Configuration']>} */
const fetchConfiguration = () =>
  sendRequest({ method: 'get', url: '/configuration' });

export const useConfigurationQuery = () =>
  useQuery({
    queryKey: ['configuration'],
    queryFn: fetchConfiguration,
    meta: PERSISTED,
  });
