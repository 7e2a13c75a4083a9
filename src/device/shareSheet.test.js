import Share from 'react-native-share';
import shareSheet from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  uri: 'file:///cache/label.pdf',
  name: 'label.pdf',
  type: 'application/pdf',
};

test('the file is shared with its type', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: FILE.uri,
    type: 'application/pdf',
  });
});

test('cancelling is not an error', async () => {
  Share.open.mockImplementation(({ failOnCancel = true }) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({ dismissedAction: true }),
  );

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test('a failure is reported', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile(FILE)).rejects.toMatchObject({
    code: 'failed',
  });
});
