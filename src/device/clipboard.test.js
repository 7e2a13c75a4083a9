import Clipboard from '@react-native-clipboard/clipboard';
import clipboard from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
  getString: jest.fn(),
}));

test('text is copied', () => {
  clipboard.setText('734002185561');

  expect(Clipboard.setString).toHaveBeenCalledWith('734002185561');
});

test('text is pasted', async () => {
  Clipboard.getString.mockResolvedValue('8699999000010 12');

  expect(await clipboard.getText()).toBe('8699999000010 12');
});

test('a failed read is reported', async () => {
  Clipboard.getString.mockRejectedValue(new Error('no clipboard service'));

  await expect(clipboard.getText()).rejects.toMatchObject({ code: 'failed' });
});
