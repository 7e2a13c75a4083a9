import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import i18n from '../i18n';
import { palette } from '../styles/theme';
import { withDeviceErrors } from './DeviceError';

const requestPermission = async () => {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
};

/** Android renders a notification's title and body as HTML. */
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

const showNotification = async ({ id, title, body, data }) => {
  const channel = {
    id: 'default',
    name: i18n.t('common.notificationChannel'),
    importance: AndroidImportance.HIGH,
  };
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: palette.accent,
      pressAction: { id: 'default' },
    },
  });
};

/** Call once, before the app renders: the library needs its background handler that early. */
const createNotifications = () => {
  let pressListener = null;
  // A press that starts the app arrives before any listener.
  let pendingPressData = null;

  const handlePress = notification => {
    if (pressListener) {
      pressListener(notification.data);
    } else {
      pendingPressData = notification.data;
    }
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  const subscribeToPress = listener => {
    pressListener = listener;
    if (pendingPressData) {
      listener(pendingPressData);
      pendingPressData = null;
    }
    return () => {
      pressListener = null;
    };
  };

  const clearNotifications = () => {
    pendingPressData = null;
    return notifee.cancelAllNotifications();
  };

  return {
    requestPermission: withDeviceErrors(requestPermission),
    showNotification: withDeviceErrors(showNotification),
    clearNotifications: withDeviceErrors(clearNotifications),
    subscribeToPress,
  };
};

export default createNotifications;
