import { errorCodes, isKnownType, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { ensureCameraPermission } from './cameraPermission';
import DeviceError, { withDeviceErrors } from './DeviceError';

const JPEG_TYPE = 'image/jpeg';
const JPEG_QUALITY_PERCENT = 80;

// Large enough to read a licence, and far below the upload limit.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: JPEG_QUALITY_PERCENT / 100,
};

const ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'unavailable',
  others: 'failed',
};

const createLocalFile = ({ uri, name, type, size }) => ({
  uri,
  name,
  type,
  size,
  formDataPart: { uri, name, type },
});

/** iOS filters by uniform type identifier, and Android by MIME type. */
const getPickerTypes = mimeTypes =>
  Platform.OS === 'ios'
    ? mimeTypes
        .map(value => isKnownType({ kind: 'mimeType', value }).UTType)
        .filter(Boolean)
    : mimeTypes;

const pickDocument = async mimeTypes => {
  try {
    const [{ uri, name, type, size }] = await pick({
      type: getPickerTypes(mimeTypes),
    });
    return createLocalFile({
      uri,
      name: name ?? 'document',
      type: type ?? 'application/octet-stream',
      size,
    });
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const convertToJpeg = async uri => {
  const image = await Images.loadFromFileAsync(uri.replace('file://', ''));
  return `file://${await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT)}`;
};

const readPhotoResponse = async ({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}) => {
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new DeviceError(ERROR_CODES[errorCode], {
      cause: new Error(errorMessage),
    });
  }
  const [{ uri, type, fileSize }] = assets;
  // iOS reports image/jpg. Screenshots arrive as PNG, and some Android photos as HEIC.
  const photo = /^image\/jpe?g$/.test(type)
    ? { uri, size: fileSize }
    : { uri: await convertToJpeg(uri) };
  return createLocalFile({ ...photo, name: 'photo.jpg', type: JPEG_TYPE });
};

const pickPhoto = async () =>
  readPhotoResponse(await launchImageLibrary(PHOTO_OPTIONS));

const takePhoto = async () => {
  // The picker does not ask, and Android refuses it once the manifest declares CAMERA.
  await ensureCameraPermission();
  return readPhotoResponse(await launchCamera(PHOTO_OPTIONS));
};

export default {
  pickDocument: withDeviceErrors(pickDocument),
  pickPhoto: withDeviceErrors(pickPhoto),
  takePhoto: withDeviceErrors(takePhoto),
};
