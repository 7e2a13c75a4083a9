import { QueryClient } from '@tanstack/react-query';
import trimCache from './trimCache';

const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

test('the least recently fetched queries are removed', () => {
  const queryClient = createQueryClient();
  [2, 1, 3].forEach(updatedAt =>
    queryClient.setQueryData(['offers', updatedAt], updatedAt, { updatedAt }),
  );

  trimCache(queryClient, ['offers'], 2);

  expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual([
    2, 3,
  ]);
});

test('a paged query keeps its first page', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['offers'], {
    pages: ['first', 'second'],
    pageParams: [null, 'cursor'],
  });

  trimCache(queryClient, ['offers'], 1);

  expect(queryClient.getQueryData(['offers'])).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});
