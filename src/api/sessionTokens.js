import { sendRequest } from './transport';

// The access token stays in memory; only the refresh token and the member id are stored.
let session = null;
let secureStorage;
let onSessionChange;

const storeRefreshToken = ({ memberId, refreshToken }) =>
  secureStorage.setSecret(JSON.stringify({ memberId, refreshToken }));

/** Loads the stored session without the network. `onChange` receives the member id or null. */
export const restoreSession = async (storage, onChange) => {
  secureStorage = storage;
  onSessionChange = onChange;
  // A secret that cannot be decrypted, as after a restore on another phone, means signing in again.
  session = JSON.parse(await secureStorage.getSecret().catch(() => null));
  onSessionChange(session?.memberId ?? null);
};

/** @param {import('./schema').components['schemas']['SessionTokens']} tokens */
export const startSession = async tokens => {
  session = {
    memberId: tokens.member_id,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  };
  await storeRefreshToken(session);
  onSessionChange(session.memberId);
};

export const endSession = async () => {
  session = null;
  onSessionChange(null);
  await secureStorage.clearSecret();
};

export const getSessionMemberId = () => session?.memberId ?? null;

const refreshTokens = async refreshedSession => {
  try {
    const tokens = await sendRequest({
      method: 'post',
      url: '/auth/refresh',
      data: { refresh_token: refreshedSession.refreshToken },
    });
    if (session === refreshedSession) {
      await storeRefreshToken({
        memberId: tokens.member_id,
        refreshToken: tokens.refresh_token,
      });
    }
    refreshedSession.accessToken = tokens.access_token;
    refreshedSession.refreshToken = tokens.refresh_token;
  } catch (error) {
    if (error.status === 401 && session === refreshedSession) {
      await endSession();
    }
    throw error;
  }
};

const getAccessToken = async (requestSession, refusedToken) => {
  if (requestSession.accessToken === refusedToken) {
    requestSession.pendingRefresh ??= refreshTokens(requestSession).finally(
      () => {
        requestSession.pendingRefresh = null;
      },
    );
    await requestSession.pendingRefresh;
  }
  return requestSession.accessToken;
};

/**
 * Calls `send` with an access token, and once more with a new one if it rejects with status 401.
 * Concurrent calls share one refresh.
 */
export const callWithAccessToken = async send => {
  const requestSession = session;
  if (requestSession === null) {
    throw new Error('callWithAccessToken requires a session');
  }
  const accessToken = await getAccessToken(requestSession, undefined);
  try {
    return await send(accessToken);
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
    return send(await getAccessToken(requestSession, accessToken));
  }
};
