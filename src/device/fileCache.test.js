import BlobUtil from 'react-native-blob-util';
import fileCache from './fileCache';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async () => true,
    unlink: jest.fn(),
  },
}));

const REQUEST = {
  url: 'https://api.raftan.example/uploads/1',
  headers: {},
  name: 'Ruhsat.pdf',
  type: 'application/pdf',
};

const mockResponse = status =>
  BlobUtil.config.mockReturnValue({
    fetch: async () => ({ info: () => ({ status }) }),
  });

test('a download returns the local file', async () => {
  mockResponse(200);

  expect((await fileCache.downloadFile(REQUEST)).uri).toMatch(
    /^file:\/\/\/cache\/downloads\/[\w-]+\/ruhsat\.pdf$/,
  );
});

test('a file name cannot leave the download directory', async () => {
  mockResponse(200);

  const { uri } = await fileCache.downloadFile({
    ...REQUEST,
    name: '../../Ağız %.pdf',
  });

  expect(uri).toMatch(
    /^file:\/\/\/cache\/downloads\/[\w-]+\/_\._\.\._agiz__\.pdf$/,
  );
});

test('an error response rejects with its status', async () => {
  mockResponse(401);

  await expect(fileCache.downloadFile(REQUEST)).rejects.toMatchObject({
    code: 'failed',
    status: 401,
  });
});

test('a dropped connection rejects', async () => {
  BlobUtil.config.mockReturnValue({
    fetch: () => Promise.reject(new Error('connection reset')),
  });

  await expect(fileCache.downloadFile(REQUEST)).rejects.toMatchObject({
    code: 'failed',
  });
});

test('clearing deletes every download', async () => {
  await fileCache.clearFiles();

  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith('/cache/downloads');
});
