import axios from 'axios';
import i18n from '../i18n';
import RequestError from './RequestError';

const REQUEST_TIMEOUT_MS = 15000;

export const transport = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export const setApiUrl = apiUrl => {
  transport.defaults.baseURL = apiUrl;
};

export const getApiUrl = () => transport.defaults.baseURL;

/** Resolves to the response body, or rejects with a RequestError. */
export const sendRequest = async ({ headers, ...config }) => {
  try {
    const response = await transport.request({
      ...config,
      headers: { 'Accept-Language': i18n.language, ...headers },
    });
    return response.data;
  } catch (error) {
    throw new RequestError(error);
  }
};
