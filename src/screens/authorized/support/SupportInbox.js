import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInboxThreadsQuery } from '../../../api/support';
import SearchField from '../../../components/form/SearchField';
import Column from '../../../components/view/Column';
import EmptyState from '../../../components/view/EmptyState';
import FilterChip from '../../../components/view/FilterChip';
import FilterChipGroup from '../../../components/view/FilterChipGroup';
import PagedList from '../../../components/view/PagedList';
import { palette } from '../../../styles/theme';
import ThreadCard from './ThreadCard';

const QUEUES = ['waiting', 'answered', 'closed'];

const renderThread = ({ item }) => <ThreadCard isStaffView thread={item} />;

/** The staff's list of threads. Put it in a ScreenLayout with `isScrollable={false}`. */
const SupportInbox = () => {
  const { t } = useTranslation();
  const [queue, setQueue] = useState(QUEUES[0]);
  const [searchText, setSearchText] = useState('');
  const query = useInboxThreadsQuery(queue, searchText);

  const header = (
    <Column gap="xs">
      <SearchField
        placeholder={t('support.inbox.search')}
        onSearch={setSearchText}
        style={styles.search}
      />
      <FilterChipGroup>
        {QUEUES.map(name => (
          <FilterChip
            key={name}
            role="radio"
            label={t(`support.inbox.queues.${name}`)}
            isSelected={name === queue}
            onPress={() => setQueue(name)}
          />
        ))}
      </FilterChipGroup>
    </Column>
  );
  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      message={t('support.inbox.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="check"
      tone="success"
      title={t(`support.inbox.empty.${queue}`)}
    />
  );

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderThread}
      emptyState={emptyState}
    />
  );
};

const styles = StyleSheet.create({
  search: { backgroundColor: palette.surface },
});

export default SupportInbox;
