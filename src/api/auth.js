import { useMutation } from '@tanstack/react-query';
import httpClient from './httpClient';
import { INLINE_ERROR } from './queries';
import { endSession, startSession } from './sessionTokens';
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

/** Erases the session from the phone even if the server cannot be reached. */
export const useSignOut = () =>
  useMutation({
    mutationFn: () => httpClient.post('/auth/sign-out'),
    onSettled: endSession,
    meta: INLINE_ERROR,
  });
