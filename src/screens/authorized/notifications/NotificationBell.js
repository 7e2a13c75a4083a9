import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadNotificationCount } from '../../../api/notifications';
import CountBadge from '../../../components/view/CountBadge';
import IconButton from '../../../components/view/IconButton';
import { spacing } from '../../../styles/theme';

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
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
};

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.xs, right: 2 },
});

export default NotificationBell;
