import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import useRefreshControl from '../../hooks/useRefreshControl';
import { palette, spacing } from '../../styles/theme';
import Column from './Column';
import QueryFallback from './QueryFallback';
import RefetchErrorNotice from './RefetchErrorNotice';

const getItemId = item => item.id;

/**
 * A virtualized list over `usePagedQuery`, with every state. `header` and `emptyState` are
 * elements. Put it in a ScreenLayout with `isScrollable={false}`.
 */
const PagedList = ({
  query,
  header,
  emptyState,
  placeholderShape,
  ...listProps
}) => {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  // Cancelling a refetch would leave the loaded pages stale. Without that, a call during a refetch
  // only waits for it, so a second call loads the page.
  const handleEndReached = async () => {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      const result = await query.fetchNextPage({ cancelRefetch: false });
      if (
        result.isSuccess &&
        result.data.pages.length === query.data.pages.length
      ) {
        query.fetchNextPage({ cancelRefetch: false });
      }
    }
  };

  const listHeader = (header || query.isRefetchError) && (
    <Column gap="md">
      {query.isRefetchError && (
        <RefetchErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      {header}
    </Column>
  );
  const listFooter = query.isFetchNextPageError ? (
    <RefetchErrorNotice error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    query.isFetchingNextPage && (
      <ActivityIndicator
        color={palette.accent}
        aria-label={t('common.loading')}
      />
    )
  );

  return (
    <FlatList
      data={items}
      keyExtractor={getItemId}
      ListHeaderComponent={listHeader || null}
      ListEmptyComponent={
        // Placeholder data belongs to the previous search, so it cannot show that this one is empty.
        query.data && !query.isPlaceholderData ? (
          emptyState
        ) : (
          <QueryFallback query={query} placeholderShape={placeholderShape} />
        )
      }
      ListFooterComponent={listFooter || null}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default PagedList;
