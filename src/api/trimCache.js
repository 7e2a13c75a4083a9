/**
 * Keeps the `maxCount` most recently fetched queries under `queryKey` that no screen shows, and
 * only the first page of each paged one.
 */
const trimCache = (queryClient, queryKey, maxCount) => {
  const cache = queryClient.getQueryCache();
  const queries = cache
    .findAll({ queryKey, type: 'inactive' })
    .sort(
      (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );

  queries.slice(maxCount).forEach(query => cache.remove(query));
  queries
    .slice(0, maxCount)
    .filter(query => query.state.data?.pages?.length > 1)
    .forEach(query => {
      const { pages, pageParams } = query.state.data;
      // Unlike setQueryData, this keeps the query's age and its invalidation.
      query.setState({
        data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
      });
    });
};

export default trimCache;
