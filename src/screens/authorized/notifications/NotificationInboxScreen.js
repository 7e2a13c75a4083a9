import { useTranslation } from 'react-i18next';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '../../../api/notifications';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import PagedList from '../../../components/view/PagedList';
import ScreenLayout from '../../../components/view/ScreenLayout';
import NotificationCard from './NotificationCard';
import { getTargetRoute } from './targets';

const NotificationInboxScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  const handleOpen = notification => {
    if (notification.read_at === null) {
      markRead.mutate(notification.id);
    }
    const route = getTargetRoute(
      notification,
      navigation.getState().routeNames,
    );
    if (route) {
      navigation.navigate(route.name, route.params);
    }
  };

  const markAllButton = unreadCount > 0 && (
    <LinkButton
      requiresNetwork
      label={t('notifications.markAllRead')}
      disabled={markAllRead.isPending}
      onPress={markAllRead.mutate}
    />
  );

  return (
    <ScreenLayout
      title={t('notifications.title')}
      headerAction={markAllButton}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            onPress={() => handleOpen(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            actionLabel={t('common.back')}
            onAction={navigation.goBack}
          />
        }
      />
    </ScreenLayout>
  );
};

export default NotificationInboxScreen;
