import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import filePicker from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: () => ({ UTType: 'com.adobe.pdf' }),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({
      saveToTemporaryFileAsync: async format => `/cache/converted.${format}`,
    }),
  },
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const DOCUMENT = {
  uri: 'file:///cache/ruhsat.pdf',
  name: 'ruhsat.pdf',
  type: 'application/pdf',
};
const PHOTO = { uri: 'file:///cache/1.jpg', type: 'image/jpg', fileSize: 2048 };

describe('pickDocument', () => {
  test('returns a file that FormData accepts', async () => {
    pick.mockResolvedValue([{ ...DOCUMENT, size: 1024 }]);

    expect(await filePicker.pickDocument(['application/pdf'])).toEqual({
      ...DOCUMENT,
      size: 1024,
      formDataPart: DOCUMENT,
    });
  });

  test("filters by the platform's kind of type", async () => {
    pick.mockResolvedValue([DOCUMENT]);

    await filePicker.pickDocument(['application/pdf']);

    expect(pick).toHaveBeenLastCalledWith({
      type: [
        Platform.select({ ios: 'com.adobe.pdf', android: 'application/pdf' }),
      ],
    });
  });

  test('returns null when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickDocument(['application/pdf'])).toBeNull();
  });

  test('reports a failure', async () => {
    pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(
      filePicker.pickDocument(['application/pdf']),
    ).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('pickPhoto', () => {
  test('returns a JPEG with the standard MIME type', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });

    expect(await filePicker.pickPhoto()).toMatchObject({
      uri: PHOTO.uri,
      type: 'image/jpeg',
      size: 2048,
    });
  });

  test('converts a PNG', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///cache/1.png', type: 'image/png' }],
    });

    expect(await filePicker.pickPhoto()).toMatchObject({
      uri: 'file:///cache/converted.jpg',
      type: 'image/jpeg',
    });
  });

  test('returns null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await filePicker.pickPhoto()).toBeNull();
  });

  test.each([
    ['permission', 'permission_denied'],
    ['others', 'failed'],
  ])('reports errorCode=%s as %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValue({ errorCode });

    await expect(filePicker.pickPhoto()).rejects.toMatchObject({ code });
  });
});

describe('takePhoto', () => {
  beforeEach(() =>
    VisionCamera.requestCameraPermission.mockResolvedValue(true),
  );

  test('returns the photo', async () => {
    launchCamera.mockResolvedValue({ assets: [PHOTO] });

    expect(await filePicker.takePhoto()).toMatchObject({ uri: PHOTO.uri });
  });

  test('returns null when cancelled', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await filePicker.takePhoto()).toBeNull();
  });

  test('reports a denied permission', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    await expect(filePicker.takePhoto()).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('reports a missing camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(filePicker.takePhoto()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
