import { waitFor } from '@testing-library/react-native';
import { buildMember, buildTokens } from '../../test/factories/member';
import { createFakeAdapters } from '../../test/fakeAdapters';
import api, { createErrorBody } from '../../test/inMemoryApi';
import httpClient from './httpClient';
import {
  getSessionMemberId,
  restoreSession,
  revokeSignedOutTokens,
  signOut,
  startSession,
} from './sessionTokens';

const UNAUTHENTICATED = createErrorBody(
  'unauthenticated',
  'Lütfen yeniden giriş yapın.',
);

const member = buildMember();
const expiredTokens = buildTokens(member);
let secureStorage;

beforeEach(async () => {
  ({ secureStorage } = createFakeAdapters());
  await restoreSession(secureStorage, () => {});
  await startSession(expiredTokens);
  api.replyWith('GET /me', ({ headers }) =>
    headers.Authorization.endsWith(expiredTokens.access_token)
      ? [401, UNAUTHENTICATED]
      : [200, member],
  );
});

test('five concurrent 401s cause one refresh', async () => {
  api.reply('POST /auth/refresh', buildTokens(member));

  await Promise.all(Array.from({ length: 5 }, () => httpClient.get('/me')));

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  api.reply('POST /auth/refresh', UNAUTHENTICATED, 401);

  await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(await secureStorage.getSecret()).toBeNull();
});

test('a server error during a refresh keeps the session', async () => {
  api.reply(
    'POST /auth/refresh',
    createErrorBody('internal_error', 'Hata'),
    500,
  );

  await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 500 });

  expect(getSessionMemberId()).toBe(member.id);
});

test('the access token is not stored', async () => {
  expect(JSON.parse(await secureStorage.getSecret())).toEqual({
    memberId: member.id,
    refreshToken: expiredTokens.refresh_token,
    signedOutTokens: [],
  });
});

describe('after a sign-out that the server has not confirmed', () => {
  const restartApp = () => restoreSession(secureStorage, () => {});

  beforeEach(async () => {
    await signOut();
    await waitFor(() =>
      expect(api.listRequests('POST /auth/sign-out')).toHaveLength(1),
    );
    api.reset();
  });

  test('a restart does not restore the session', async () => {
    await restartApp();

    expect(getSessionMemberId()).toBeNull();
  });

  test('a restart revokes the token, also after another sign-in', async () => {
    await startSession(buildTokens(buildMember()));

    await restartApp();

    await waitFor(() =>
      expect(api.listRequests('POST /auth/sign-out')).toMatchObject([
        { body: { refresh_token: expiredTokens.refresh_token } },
      ]),
    );
  });

  test('the revoked token is erased', async () => {
    api.reply('POST /auth/sign-out');

    await revokeSignedOutTokens();

    expect(await secureStorage.getSecret()).toBeNull();
  });

  test("revoking the token keeps the next member's session", async () => {
    const nextMember = buildMember();
    await startSession(buildTokens(nextMember));
    api.reply('POST /auth/sign-out');

    await revokeSignedOutTokens();

    await restartApp();
    expect(getSessionMemberId()).toBe(nextMember.id);
  });
});
