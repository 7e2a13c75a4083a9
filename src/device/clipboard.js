import Clipboard from '@react-native-clipboard/clipboard';
import { withDeviceErrors } from './DeviceError';

export default {
  setText: text => Clipboard.setString(text),
  getText: withDeviceErrors(() => Clipboard.getString()),
};
