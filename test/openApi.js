import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import specification from '../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, logger: false })).addSchema(
  specification,
  'api',
);

const escapePointerToken = token =>
  encodeURIComponent(String(token).replace(/\//g, '~1'));

const getJsonSchemaErrors = (pointerTokens, body) => {
  const pointer = [...pointerTokens, 'content', 'application/json', 'schema']
    .map(escapePointerToken)
    .join('/');
  const validate = ajv.getSchema(`api#/${pointer}`);
  return !validate || validate(body) ? null : ajv.errorsText(validate.errors);
};

/** Returns the operation of a request, such as `{ method: 'get', path: '/offers/{offer_id}' }`. */
export const findOperation = (method, url) => {
  const paths = Object.keys(specification.paths).filter(
    path => specification.paths[path][method],
  );
  const path = paths.includes(url)
    ? url
    : paths.find(template =>
        new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(url),
      );
  return path && { method, path };
};

export const getRequestErrors = ({ method, path }, body) =>
  getJsonSchemaErrors(['paths', path, method, 'requestBody'], body);

export const getResponseErrors = ({ method, path }, status, body) => {
  if (status >= 400) {
    return getJsonSchemaErrors(
      ['components', 'responses', 'DEFAULT_ERROR'],
      body,
    );
  }
  if (!specification.paths[path][method].responses[status]) {
    return `status ${status} is not documented`;
  }
  return getJsonSchemaErrors(
    ['paths', path, method, 'responses', status],
    body,
  );
};
