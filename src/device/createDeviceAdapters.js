import BarcodeScanner from './BarcodeScanner';
import clipboard from './clipboard';
import fileCache from './fileCache';
import filePicker from './filePicker';
import HostedPageView from './HostedPageView';
import createNetwork from './network';
import createNotifications from './notifications';
import PdfViewer from './PdfViewer';
import secureStorage from './secureStorage';
import shareSheet from './shareSheet';
import storage from './storage';

/** @returns {import('./DeviceAdaptersContext').DeviceAdapters} */
const createDeviceAdapters = apiUrl => ({
  storage,
  secureStorage,
  network: createNetwork(apiUrl),
  filePicker,
  fileCache,
  shareSheet,
  clipboard,
  notifications: createNotifications(),
  BarcodeScanner,
  HostedPageView,
  PdfViewer,
});

export default createDeviceAdapters;
