import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import useIsOnline from '../hooks/useIsOnline';
import httpClient from './httpClient';

/** The `meta` of a query whose data is stored for offline use. */
export const PERSISTED = { isPersisted: true };

/** The `meta` of a mutation whose screen shows the error, in place of the default toast. */
export const INLINE_ERROR = { showsErrorInline: true };

/**
 * Pages through a keyset-paginated route. Pass the result to PagedList. With `keepsPreviousData`,
 * the previous key's items stay until the next ones arrive, except offline, when none will.
 */
export const usePagedQuery = ({
  queryKey,
  url,
  params,
  keepsPreviousData,
  ...options
}) => {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      httpClient.get(url, { ...params, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
    placeholderData:
      keepsPreviousData && isOnline ? keepPreviousData : undefined,
    ...options,
  });
};

/**
 * A mutation that fetches the queries under the key roots in `invalidates` again. It does so after
 * a failure too, since a conflict or a timeout can mean that the data changed.
 */
export const useApiMutation = ({ invalidates = [], ...options }) => {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => {
      invalidates.forEach(resource =>
        queryClient.invalidateQueries({ queryKey: [resource] }),
      );
    },
  });
};

/** An edit whose response is the whole data of `queryKey`. Edits of one key run in call order. */
export const useResourceEdit = (queryKey, mutationFn, meta) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKey,
    scope: { id: hashKey(queryKey) },
    mutationFn,
    onSuccess: async data => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, data);
    },
    onError: () => queryClient.invalidateQueries({ queryKey }),
    meta,
  });
};
