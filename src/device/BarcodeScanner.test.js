import { render, screen, waitFor } from '@testing-library/react-native';
import { VisionCamera } from 'react-native-vision-camera';
import BarcodeScanner from './BarcodeScanner';

// Each output is replaced by a function that reports the texts of one frame.
jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: props => <View testID="camera" {...props} />,
    VisionCamera: { requestCameraPermission: jest.fn() },
    useObjectOutput: options => texts =>
      options.onObjectsScanned(texts.map(value => ({ value }))),
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => texts =>
    options.onBarcodeScanned(texts.map(rawValue => ({ rawValue }))),
}));

const DATA_MATRIX = '01086999990000101728063010B5542';

const renderScanner = isPermissionGranted => {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  VisionCamera.requestCameraPermission.mockResolvedValue(isPermissionGranted);
  render(<BarcodeScanner {...handlers} />);
  return handlers;
};

const findCameraProps = async () => (await screen.findByTestId('camera')).props;

test('a frame with both codes reports the DataMatrix', async () => {
  const { onScan } = renderScanner(true);

  (await findCameraProps()).outputs[0](['8699999000010', DATA_MATRIX]);

  expect(onScan.mock.calls).toEqual([[DATA_MATRIX]]);
});

test('an undecodable code is ignored', async () => {
  const { onScan } = renderScanner(true);

  (await findCameraProps()).outputs[0]([undefined]);

  expect(onScan).not.toHaveBeenCalled();
});

test('a denied permission is reported', async () => {
  const { onError } = renderScanner(false);

  await waitFor(() =>
    expect(onError.mock.lastCall[0].code).toBe('permission_denied'),
  );
});

test('a camera failure is reported', async () => {
  const { onError } = renderScanner(true);

  (await findCameraProps()).onError(new Error('camera is in use'));

  expect(onError.mock.lastCall[0].code).toBe('unavailable');
});
