import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { ensureCameraPermission } from './cameraPermission';
import DeviceError, { withDeviceErrors } from './DeviceError';
import useScannerOutput from './useScannerOutput';

const ScanningCamera = ({ onScan, onError, style }) => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsActive(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  // A package can show both codes. The DataMatrix is the longer, and includes batch and expiry.
  const handleTexts = texts => {
    const [longestText] = texts
      .filter(Boolean)
      .sort((left, right) => right.length - left.length);
    if (longestText) {
      onScan(longestText);
    }
  };
  const handleError = cause =>
    onError(new DeviceError('unavailable', { cause }));
  const output = useScannerOutput({
    onTexts: handleTexts,
    onError: handleError,
  });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[output]}
      onError={handleError}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={style}
    />
  );
};

/** Calls `onScan` for every frame that shows a code. */
const BarcodeScanner = props => {
  const [hasPermission, setHasPermission] = useState(false);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    withDeviceErrors(ensureCameraPermission)().then(
      () => setHasPermission(true),
      error => reportError(error),
    );
  }, []);

  return hasPermission ? <ScanningCamera {...props} /> : null;
};

export default BarcodeScanner;
