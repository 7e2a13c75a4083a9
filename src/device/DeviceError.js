export default class DeviceError extends Error {
  /**
   * @param {'permission_denied' | 'unavailable' | 'failed'} code
   * @param {{ cause?: Error, status?: number }} [options] `status` is a download's HTTP status.
   */
  constructor(code, { cause, status } = {}) {
    super(`device operation failed: code=${code}`, { cause });
    this.name = 'DeviceError';
    this.code = code;
    this.status = status;
  }
}

/** Wraps an async function so that it rejects only with a DeviceError. */
export const withDeviceErrors =
  operation =>
  async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      throw error instanceof DeviceError
        ? error
        : new DeviceError('failed', { cause: error });
    }
  };
