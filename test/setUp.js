import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ReactNativeVersion } from 'react-native';
import api from './inMemoryApi';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({
  io: require('./fakeSocket').createFakeSocket,
}));

// The preset reports version 1000.0, for which React Navigation uses the deprecated
// InteractionManager.
Platform.constants.reactNativeVersion = {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
  patch: ReactNativeVersion.patch,
};

configure({ asyncUtilTimeout: 10000 });

beforeEach(() => {
  api.reset();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});

afterEach(() => {
  jest.clearAllTimers();
  api.assertNoViolations();
});
