import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchNotification } from '../../../api/notifications';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import navigationRef from '../../../navigation/navigationRef';
import useDeviceRegistration from './useDeviceRegistration';
import useNotificationPress from './useNotificationPress';

const isThreadOnScreen = threadId =>
  focusManager.isFocused() &&
  navigationRef.isReady() &&
  navigationRef.getCurrentRoute().params?.threadId === threadId;

/** System notification data may hold only strings. */
const toSystemNotification = ({
  id,
  title,
  body,
  target,
  target_id: targetId,
}) => ({
  id,
  title,
  body,
  data: { notification_id: id, target, target_id: targetId ?? '' },
});

/** Raises a system notification for each `notification` event of `socket`, and handles presses. */
const useSystemNotifications = socket => {
  const { notifications } = useDeviceAdapters();
  useDeviceRegistration(socket);
  useNotificationPress();

  useEffect(() => {
    let isSignedIn = true;

    const showNotification = async notificationId => {
      const notification = await fetchNotification(notificationId);
      if (
        isSignedIn &&
        notification.read_at === null &&
        !isThreadOnScreen(notification.target_id)
      ) {
        await notifications.showNotification(
          toSystemNotification(notification),
        );
      }
    };
    // After a failure the notification is still in the inbox.
    const handleEvent = event =>
      showNotification(event.notification_id).catch(() => {});

    socket.on('notification', handleEvent);
    return () => {
      isSignedIn = false;
      socket.off('notification', handleEvent);
    };
  }, [socket, notifications]);
};

export default useSystemNotifications;
