import Share from 'react-native-share';
import { withDeviceErrors } from './DeviceError';

const shareFile = async ({ uri, type }) => {
  await Share.open({ url: uri, type, failOnCancel: false });
};

export default { shareFile: withDeviceErrors(shareFile) };
