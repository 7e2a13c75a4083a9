import DeviceError from '../device/DeviceError';
import i18n from '../i18n';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const getErrorCode = ({ response, code }) => {
  if (response) {
    return response.data?.code ?? 'unexpected';
  }
  return TIMEOUT_CODES.includes(code) ? 'timeout' : 'network';
};

/** A failed request. It keeps neither headers nor body, so logging it leaks no token. */
export default class RequestError extends Error {
  constructor(axiosError) {
    const { config, response } = axiosError;
    const code = getErrorCode(axiosError);
    super(`${config?.method} ${config?.url} failed: code=${code}`);
    this.name = 'RequestError';
    this.code = code;
    this.status = response?.status;
    this.serverMessage = response?.data?.message;
    this.fieldErrors = response?.data?.field_errors ?? {};
    this.details = response?.data?.details ?? {};
  }
}

const getDeviceErrorMessage = ({ code, status }) => {
  if (status === undefined) {
    return i18n.t(`common.errors.device.${code}`);
  }
  return status === 404
    ? i18n.t('common.errors.fileNotFound')
    : i18n.t('common.errors.unexpected');
};

/** Returns the text that the member sees for any error. */
export const getErrorMessage = error => {
  if (error instanceof DeviceError) {
    return getDeviceErrorMessage(error);
  }
  if (error.serverMessage) {
    return error.serverMessage;
  }
  if (error.code === 'timeout') {
    return i18n.t('common.errors.timeout');
  }
  return error.code === 'network'
    ? i18n.t('common.errors.network')
    : i18n.t('common.errors.unexpected');
};
