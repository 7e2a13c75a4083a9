import { useEffect } from 'react';
import { View } from 'react-native';
import DeviceError from '../../src/device/DeviceError';

const INPUT_STYLE = {
  position: 'relative',
  zIndex: 1,
  margin: '120px 24px 0',
  padding: 12,
};

/** A text input in place of the camera: Enter reports its text as a scan. */
const BarcodeScanner = ({ onScan, onError, style }) => {
  useEffect(() => {
    if (window.isCameraDenied) {
      onError(new DeviceError('permission_denied'));
    }
  }, [onError]);

  const handleKeyDown = ({ key, target }) => {
    if (key === 'Enter') {
      onScan(target.value);
      target.value = '';
    }
  };

  return (
    <View style={style}>
      <input
        aria-label="Simulated scan"
        placeholder="Simulated scan"
        onKeyDown={handleKeyDown}
        style={INPUT_STYLE}
      />
    </View>
  );
};

export default BarcodeScanner;
