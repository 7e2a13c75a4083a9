import Config from 'react-native-config';
import { readApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('a trailing slash is removed', () => {
  Config.API_URL = 'https://api.raftan.example/';

  expect(readApiUrl()).toBe('https://api.raftan.example');
});

test('a release build refuses HTTP', () => {
  Config.API_URL = 'http://api.raftan.example';
  jest.replaceProperty(global, '__DEV__', false);

  expect(readApiUrl).toThrow('API_URL=http://api.raftan.example');
});
