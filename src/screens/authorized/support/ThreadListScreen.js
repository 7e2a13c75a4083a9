import { useTranslation } from 'react-i18next';
import { useThreadsQuery } from '../../../api/support';
import ActionButton from '../../../components/view/ActionButton';
import EmptyState from '../../../components/view/EmptyState';
import PagedList from '../../../components/view/PagedList';
import ScreenLayout from '../../../components/view/ScreenLayout';
import ThreadCard from './ThreadCard';

const renderThread = ({ item }) => <ThreadCard thread={item} />;

const ThreadListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useThreadsQuery();
  const handleCreate = () => navigation.navigate('NewThread');

  return (
    <ScreenLayout
      title={t('common.tabs.support')}
      headerAction={
        <ActionButton
          isCompact
          icon="plus"
          label={t('support.newThread.title')}
          onPress={handleCreate}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={renderThread}
        emptyState={
          <EmptyState
            icon="chat"
            title={t('support.empty.title')}
            message={t('support.empty.message')}
            actionLabel={t('support.empty.action')}
            onAction={handleCreate}
          />
        }
      />
    </ScreenLayout>
  );
};

export default ThreadListScreen;
