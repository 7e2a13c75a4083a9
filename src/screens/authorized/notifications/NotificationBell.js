import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../../api/notifications';
import IconButton from '../../../components/view/IconButton';
import UnreadBadge from './UnreadBadge';

/** A header button that opens the inbox and shows its unread count. */
const NotificationBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  const label =
    unreadCount > 0
      ? t('notifications.titleWithUnread', { unreadCount })
      : t('notifications.title');

  return (
    <IconButton
      icon="bell-outline"
      label={label}
      onPress={() => navigation.navigate('Notifications')}
    >
      <UnreadBadge count={unreadCount} isOverlay />
    </IconButton>
  );
};

export default NotificationBell;
