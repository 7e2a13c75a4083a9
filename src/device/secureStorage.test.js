import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import secureStorage from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/lib/commonjs/enums'),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a stored secret is returned', async () => {
  getGenericPassword.mockResolvedValue({
    username: 'session',
    password: 'secret',
  });

  expect(await secureStorage.getSecret()).toBe('secret');
});

test('a missing secret is null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getSecret()).toBeNull();
});

test('the secret stays on this device', async () => {
  setGenericPassword.mockResolvedValue({ service: 'com.raftan.app.session' });

  await secureStorage.setSecret('secret');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setSecret('secret')).rejects.toMatchObject({
    code: 'failed',
  });
});

test("clearing resets the session's service", async () => {
  await secureStorage.clearSecret();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.raftan.app.session',
  });
});
