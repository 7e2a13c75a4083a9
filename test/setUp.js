import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import api from './inMemoryApi';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({
  io: require('./fakeSocket').createFakeSocket,
}));

configure({ asyncUtilTimeout: 10000 });

beforeEach(() => {
  api.reset();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});

afterEach(() => api.assertNoViolations());
