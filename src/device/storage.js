import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { withDeviceErrors } from './DeviceError';

const database = createAsyncStorage('raftan');

export default {
  getItem: withDeviceErrors(key => database.getItem(key)),
  setItem: withDeviceErrors((key, value) => database.setItem(key, value)),
  removeItem: withDeviceErrors(key => database.removeItem(key)),
};
