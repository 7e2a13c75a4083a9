import { useMutation } from '@tanstack/react-query';
import { INLINE_ERROR } from './queries';
import { signOut, startSession } from './sessionTokens';
import { sendRequest } from './transport';

export const useRequestCode = () =>
  useMutation({
    mutationFn: email =>
      sendRequest({
        method: 'post',
        url: '/auth/request-code',
        data: { email },
      }),
  });

export const useSignIn = () =>
  useMutation({
    /** @param {import('./schema').components['schemas']['SignIn']} data */
    mutationFn: async data =>
      startSession(
        await sendRequest({ method: 'post', url: '/auth/verify', data }),
      ),
    meta: INLINE_ERROR,
  });

export const useSignOut = () => useMutation({ mutationFn: signOut });
