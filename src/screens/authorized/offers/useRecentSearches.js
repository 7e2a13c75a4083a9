import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { PERSISTED } from '../../../api/queries';
import { foldText } from '../../../utils/text';

const QUERY_KEY = ['recentSearches'];
const MAX_SEARCH_COUNT = 8;

/** The texts live in the member's persisted query cache, so signing out erases them. */
const useRecentSearches = () => {
  const queryClient = useQueryClient();
  const { data: recentSearches = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: PERSISTED,
  });

  const saveSearch = useCallback(
    text => {
      if (text !== '') {
        queryClient.setQueryData(QUERY_KEY, (texts = []) =>
          [
            text,
            ...texts.filter(other => foldText(other) !== foldText(text)),
          ].slice(0, MAX_SEARCH_COUNT),
        );
      }
    },
    [queryClient],
  );

  const clearSearches = () => queryClient.setQueryData(QUERY_KEY, []);

  return { recentSearches, saveSearch, clearSearches };
};

export default useRecentSearches;
