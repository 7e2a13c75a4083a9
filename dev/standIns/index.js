import BarcodeScanner from './BarcodeScanner';
import { fileCache, filePicker, shareSheet } from './files';
import { HostedPageView, PdfViewer } from './frames';
import notifications from './notifications';

const SECRET_KEY = 'secret';

const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const secureStorage = {
  getSecret: () => storage.getItem(SECRET_KEY),
  setSecret: secret => storage.setItem(SECRET_KEY, secret),
  clearSecret: () => storage.removeItem(SECRET_KEY),
};

const network = {
  subscribe: listener => {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportStatus, {
      signal: controller.signal,
    });
    reportStatus();
    return () => controller.abort();
  },
};

const clipboard = {
  setText: text => navigator.clipboard.writeText(text),
  getText: () => navigator.clipboard.readText(),
};

export default {
  storage,
  secureStorage,
  network,
  filePicker,
  fileCache,
  shareSheet,
  clipboard,
  notifications,
  BarcodeScanner,
  HostedPageView,
  PdfViewer,
};
