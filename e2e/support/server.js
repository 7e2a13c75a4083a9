const { API_URL } = require('./environment');

const sendRequest = async (method, path, body, headers) => {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
};

/** Calls a route of server/dev/, such as callControl('/offers', { qty_available: 5 }). */
const callControl = (path, body = {}) =>
  sendRequest('POST', `/dev${path}`, body);

const listMail = email =>
  sendRequest('GET', `/dev/mail.json?to=${encodeURIComponent(email)}`);

const readLatestCode = async email =>
  (await listMail(email))[0].body.match(/\d{6}/)[0];

const signInThroughApi = async (email, language = 'tr') => {
  await sendRequest('POST', '/auth/request-code', { email });
  return sendRequest(
    'POST',
    '/auth/verify',
    { email, code: await readLatestCode(email) },
    { 'Accept-Language': language },
  );
};

/** Returns `(method, path, body, headers) => responseBody`, signed in as `email`. */
const createApiClient = async (email, language) => {
  const tokens = await signInThroughApi(email, language);
  return (method, path, body, headers) =>
    sendRequest(method, path, body, {
      Authorization: `Bearer ${tokens.access_token}`,
      ...headers,
    });
};

module.exports = {
  callControl,
  createApiClient,
  listMail,
  readLatestCode,
  signInThroughApi,
};
