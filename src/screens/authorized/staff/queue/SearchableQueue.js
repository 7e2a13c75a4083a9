import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStaffListQuery } from '../../../../api/staff/queues';
import SearchField from '../../../../components/form/SearchField';
import { palette } from '../../../../styles/theme';
import NoMatches from './NoMatches';
import ReviewQueue from './ReviewQueue';

/** A ReviewQueue of pharmacies' requests, below a search field. */
const SearchableQueue = ({ queueName, emptyState, ...queueProps }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useStaffListQuery(queueName, searchText);
  const isSearchable =
    searchText !== '' ||
    query.isPlaceholderData ||
    query.data?.pages.some(page => page.items.length > 0);

  return (
    <ReviewQueue
      query={query}
      searchText={searchText}
      header={
        isSearchable && (
          <SearchField
            placeholder={t('staff.queue.search')}
            onSearch={setSearchText}
            style={styles.search}
          />
        )
      }
      emptyState={searchText ? <NoMatches /> : emptyState}
      {...queueProps}
    />
  );
};

const styles = StyleSheet.create({
  search: { backgroundColor: palette.surface },
});

export default SearchableQueue;
