import { View } from 'react-native';

const createFakeView = testID => props => <View testID={testID} {...props} />;

/** Device adapters in memory. Reach a component's callbacks through its test id. */
export const createFakeAdapters = () => {
  const items = new Map();
  let secret = null;
  let isOnline = true;
  let networkListener;

  return {
    storage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async key => items.delete(key),
    },
    secureStorage: {
      getSecret: async () => secret,
      setSecret: async value => {
        secret = value;
      },
      clearSecret: async () => {
        secret = null;
      },
    },
    network: {
      subscribe: listener => {
        networkListener = listener;
        listener(isOnline);
        return () => {};
      },
      setOnline: value => {
        isOnline = value;
        networkListener?.(value);
      },
    },
    filePicker: {
      pickDocument: jest.fn(),
      pickPhoto: jest.fn(),
      takePhoto: jest.fn(),
    },
    fileCache: {
      downloadFile: jest.fn(async ({ name, type }) => ({
        uri: `file:///cache/${name}`,
        name,
        type,
      })),
      clearFiles: jest.fn(),
    },
    shareSheet: { shareFile: jest.fn() },
    clipboard: { setText: jest.fn(), getText: jest.fn() },
    notifications: {
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(),
      clearNotifications: jest.fn(),
      subscribeToPress: jest.fn(() => () => {}),
    },
    BarcodeScanner: createFakeView('barcode-scanner'),
    HostedPageView: createFakeView('hosted-page'),
    PdfViewer: createFakeView('pdf-viewer'),
  };
};
