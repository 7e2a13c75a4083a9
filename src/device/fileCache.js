import BlobUtil from 'react-native-blob-util';
import { createIdempotencyKey, foldText } from '../utils/text';
import DeviceError, { withDeviceErrors } from './DeviceError';

const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;
const DOWNLOAD_TIMEOUT_MS = 60 * 1000;
const MAX_FILE_NAME_LENGTH = 100;

/** Another member may have chosen `name`, so only characters that are safe in a path remain. */
const sanitizeFileName = name =>
  foldText(name)
    .replace(/[^a-z0-9.-]|^\./g, '_')
    .slice(-MAX_FILE_NAME_LENGTH);

const downloadFile = async ({ url, headers, name, type }) => {
  const path = `${DOWNLOAD_DIRECTORY}/${createIdempotencyKey()}/${sanitizeFileName(name)}`;
  const response = await BlobUtil.config({
    path,
    timeout: DOWNLOAD_TIMEOUT_MS,
  }).fetch('GET', url, headers);
  const { status } = response.info();
  // The library stores the body of an error response like any other.
  if (status !== 200) {
    await BlobUtil.fs.unlink(path);
    throw new DeviceError('failed', { status });
  }
  return { uri: `file://${path}`, name, type };
};

const clearFiles = async () => {
  if (await BlobUtil.fs.exists(DOWNLOAD_DIRECTORY)) {
    await BlobUtil.fs.unlink(DOWNLOAD_DIRECTORY);
  }
};

export default {
  downloadFile: withDeviceErrors(downloadFile),
  clearFiles: withDeviceErrors(clearFiles),
};
