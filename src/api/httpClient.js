import { callWithAccessToken } from './sessionTokens';
import { sendRequest } from './transport';

const sendAuthorizedRequest = ({ headers, ...config }) =>
  callWithAccessToken(accessToken =>
    sendRequest({
      ...config,
      headers: { Authorization: `Bearer ${accessToken}`, ...headers },
    }),
  );

/** Requests as the signed-in member. Each method resolves to the response body. */
const httpClient = {
  get: (url, params, config) =>
    sendAuthorizedRequest({ method: 'get', url, params, ...config }),
  post: (url, data, config) =>
    sendAuthorizedRequest({ method: 'post', url, data, ...config }),
  put: (url, data) => sendAuthorizedRequest({ method: 'put', url, data }),
  patch: (url, data) => sendAuthorizedRequest({ method: 'patch', url, data }),
  delete: (url, data) => sendAuthorizedRequest({ method: 'delete', url, data }),
};

export default httpClient;
