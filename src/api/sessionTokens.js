import { sendRequest } from './transport';

// `signedOutTokens` are refresh tokens whose sessions the server has not yet ended.
const EMPTY_SECRET = {
  memberId: null,
  refreshToken: null,
  signedOutTokens: [],
};

// `session` also holds the access token, which is never stored.
let session = null;
let secret = EMPTY_SECRET;
let secureStorage;
let onSessionChange;

const updateSecret = changes => {
  secret = { ...secret, ...changes };
  return secret.refreshToken === null && secret.signedOutTokens.length === 0
    ? secureStorage.clearSecret()
    : secureStorage.setSecret(JSON.stringify(secret));
};

const storeTokens = tokens =>
  updateSecret({
    memberId: tokens.member_id,
    refreshToken: tokens.refresh_token,
  });

const revokeToken = async refreshToken => {
  await sendRequest({
    method: 'post',
    url: '/auth/sign-out',
    data: { refresh_token: refreshToken },
  });
  await updateSecret({
    signedOutTokens: secret.signedOutTokens.filter(
      token => token !== refreshToken,
    ),
  });
};

/** Ends the signed-out sessions on the server. After a failure, the next call tries again. */
export const revokeSignedOutTokens = () =>
  Promise.allSettled(secret.signedOutTokens.map(revokeToken));

/** Loads the stored session without the network. `onChange` receives the member id or null. */
export const restoreSession = async (storage, onChange) => {
  secureStorage = storage;
  onSessionChange = onChange;
  // A secret that cannot be decrypted, as after a restore on another phone, means signing in again.
  const secretJson = await secureStorage.getSecret().catch(() => null);
  secret = { ...EMPTY_SECRET, ...JSON.parse(secretJson) };
  const { memberId, refreshToken } = secret;
  session = memberId && { memberId, refreshToken };
  onSessionChange(memberId);
  revokeSignedOutTokens();
};

/** @param {import('./schema').components['schemas']['SessionTokens']} tokens */
export const startSession = async tokens => {
  await storeTokens(tokens);
  session = {
    memberId: tokens.member_id,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  };
  onSessionChange(session.memberId);
};

/** Erases the session from the phone. Call it when the server has ended the session. */
export const endSession = async () => {
  session = null;
  onSessionChange(null);
  await updateSecret({ memberId: null, refreshToken: null });
};

/** Ends the session on the phone at once, and on the server as soon as it is reachable. */
export const signOut = async () => {
  if (session === null) {
    return;
  }
  const signedOutTokens = [...secret.signedOutTokens, session.refreshToken];
  secret = { ...secret, signedOutTokens };
  await endSession().finally(() => {
    revokeSignedOutTokens();
  });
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
      await storeTokens(tokens);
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
