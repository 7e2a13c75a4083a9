import NetInfo from '@react-native-community/netinfo';
import createNetwork from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reachability is tested against our health route', () => {
  createNetwork('https://api.raftan.example');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.raftan.example/health',
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%j gives isOnline=%s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(report => report(state));

  createNetwork('https://api.raftan.example').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
