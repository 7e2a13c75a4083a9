import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import httpClient from './httpClient';
import { INLINE_ERROR, PERSISTED, useApiMutation } from './queries';
import { endSession } from './sessionTokens';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MEMBER_KEY = ['me'];
const PREFERENCES_MUTATION_KEY = ['preferences'];

/** @returns {Promise<Schemas['Member']>} */
const fetchMember = () => httpClient.get('/me');

export const useMemberQuery = () =>
  useQuery({ queryKey: MEMBER_KEY, queryFn: fetchMember, meta: PERSISTED });

/** The signed-in member. RootNavigator loads it before it shows an authorized screen. */
export const useMember = () => useMemberQuery().data;

/** A mutation whose response is the updated Member. */
const useMemberMutation = options => {
  const queryClient = useQueryClient();
  return useApiMutation({
    onSuccess: member => queryClient.setQueryData(MEMBER_KEY, member),
    invalidates: ['me', 'wallet'],
    ...options,
  });
};

export const useSubmitApplication = () =>
  useMemberMutation({
    /** @param {Schemas['ApplicationRequest']} application */
    mutationFn: application => httpClient.put('/me/application', application),
  });

/** Shows the change at once, and reverts it if the request fails. Requests run in order. */
export const useUpdatePreferences = () => {
  const queryClient = useQueryClient();
  const mergeIntoMember = values =>
    queryClient.setQueryData(
      MEMBER_KEY,
      member => member && { ...member, ...values },
    );

  return useMutation({
    mutationKey: PREFERENCES_MUTATION_KEY,
    scope: { id: 'preferences' },
    /** @param {Schemas['Preferences']} preferences */
    mutationFn: preferences => httpClient.patch('/me', preferences),
    onMutate: async preferences => {
      await queryClient.cancelQueries({ queryKey: MEMBER_KEY });
      const member = queryClient.getQueryData(MEMBER_KEY);
      mergeIntoMember(preferences);
      return Object.fromEntries(
        Object.keys(preferences).map(name => [name, member[name]]),
      );
    },
    onError: (error, preferences, previousValues) =>
      mergeIntoMember(previousValues),
    onSettled: () => {
      // An earlier response must not overwrite a change that is still being sent.
      if (
        queryClient.isMutating({ mutationKey: PREFERENCES_MUTATION_KEY }) === 1
      ) {
        queryClient.invalidateQueries({ queryKey: MEMBER_KEY });
      }
    },
  });
};

export const useRequestIbanCode = () =>
  useMutation({
    mutationFn: iban =>
      httpClient.post('/me/iban-change/request-code', { iban }),
  });

export const useRequestIbanChange = () =>
  useMemberMutation({
    /** @param {Schemas['IbanChangeRequest']} change */
    mutationFn: change => httpClient.post('/me/iban-change', change),
    meta: INLINE_ERROR,
  });

export const useCancelIbanChange = () =>
  useMemberMutation({
    mutationFn: () => httpClient.delete('/me/iban-change'),
    meta: INLINE_ERROR,
  });

/** @returns {Promise<Schemas['DeletionBlockers']>} */
const fetchDeletionBlockers = () => httpClient.get('/me/deletion-blockers');

// The key is under `orders`, so that a change of an order refreshes it.
export const useDeletionBlockersQuery = () =>
  useQuery({
    queryKey: ['orders', 'deletionBlockers'],
    queryFn: fetchDeletionBlockers,
    staleTime: 0,
  });

export const useDeleteAccount = () =>
  useApiMutation({
    mutationFn: () => httpClient.delete('/me'),
    onSuccess: endSession,
    invalidates: ['orders'],
    meta: INLINE_ERROR,
  });
