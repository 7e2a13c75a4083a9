import MockAdapter from 'axios-mock-adapter';
import { transport } from '../src/api/transport';
import { findOperation, getRequestErrors, getResponseErrors } from './openApi';

const handlers = new Map();
const requests = [];
const violations = [];

const recordViolation = (route, errors) =>
  errors && violations.push(`${route}: ${errors}`);

new MockAdapter(transport)
  .onAny()
  .reply(async ({ method, url, params, data, headers }) => {
    const operation = findOperation(method, url);
    if (!operation) {
      recordViolation(`${method} ${url}`, 'not in openapi.json');
      return [404];
    }
    const route = `${method.toUpperCase()} ${operation.path}`;
    const request = {
      route,
      url,
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);
    if (typeof data === 'string') {
      recordViolation(route, getRequestErrors(operation, request.body));
    }
    if (!handlers.has(route)) {
      // Screens that the test does not cover stay in their loading state.
      return new Promise(() => {});
    }
    const [status, body] = await handlers.get(route)(request);
    recordViolation(route, getResponseErrors(operation, status, body));
    return [status, body];
  });

export const createErrorBody = (code, message, extraFields) => ({
  code,
  message,
  field_errors: {},
  details: {},
  ...extraFields,
});

/**
 * The API with canned responses. A route is written as in openapi.json: 'GET /offers/{offer_id}'.
 * A request or response that differs from openapi.json fails the test.
 */
const api = {
  reply: (route, body, status = body === undefined ? 204 : 200) =>
    handlers.set(route, () => [status, body]),
  /** `handler` receives `{ url, params, headers, body }` and returns `[status, body]`. */
  replyWith: (route, handler) => handlers.set(route, handler),
  listRequests: route => requests.filter(request => request.route === route),
  reset: () => {
    handlers.clear();
    requests.length = 0;
    violations.length = 0;
  },
  assertNoViolations: () => expect(violations).toEqual([]),
};

export default api;
