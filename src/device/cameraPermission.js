import { VisionCamera } from 'react-native-vision-camera';
import DeviceError from './DeviceError';

/** Asks for the camera unless it is already allowed, and rejects if the member refuses. */
export const ensureCameraPermission = async () => {
  const isGranted =
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission());
  if (!isGranted) {
    throw new DeviceError('permission_denied');
  }
};
