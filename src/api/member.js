import { useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';
import { PERSISTED } from './queries';

/** @returns {Promise<import('./schema').components['schemas']['Member']>} */
const fetchMember = () => httpClient.get('/me');

export const useMemberQuery = () =>
  useQuery({ queryKey: ['me'], queryFn: fetchMember, meta: PERSISTED });

/** The signed-in member. RootNavigator loads it before it shows an authorized screen. */
export const useMember = () => useMemberQuery().data;
