import storage from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => {
    const items = new Map();
    return {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: () => Promise.reject(new Error('database is locked')),
    };
  },
}));

test('a stored item is returned', async () => {
  await storage.setItem('language', 'en');

  expect(await storage.getItem('language')).toBe('en');
});

test('a database error is reported', async () => {
  await expect(storage.removeItem('language')).rejects.toMatchObject({
    code: 'failed',
  });
});
