import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import DeviceError, { withDeviceErrors } from './DeviceError';

const service = 'com.raftan.app.session';

const setSecret = async secret => {
  const isStored = await setGenericPassword('session', secret, {
    service,
    // Readable while the phone is locked, and never copied to a backup or another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!isStored) {
    throw new DeviceError('failed');
  }
};

export default {
  // The library resolves to false when nothing is stored.
  getSecret: withDeviceErrors(
    async () => (await getGenericPassword({ service })).password ?? null,
  ),
  setSecret: withDeviceErrors(setSecret),
  clearSecret: withDeviceErrors(() => resetGenericPassword({ service })),
};
