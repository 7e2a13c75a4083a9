import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkNotificationRead } from '../../../api/notifications';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import navigationRef from '../../../navigation/navigationRef';
import { getTargetRoute, isSameRoute } from './targets';

/** Opens the target, or the inbox if the member's audience has no such screen. */
const openTarget = data => {
  const route = getTargetRoute(
    data,
    navigationRef.getRootState().routeNames,
  ) ?? { name: 'Notifications' };
  if (!isSameRoute(route, navigationRef.getCurrentRoute())) {
    // `navigate` would replace the parameters, and so the unsaved input, of a screen of that name.
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
};

/** Opens a pressed system notification. After a cold start, it first waits for the navigator. */
const useNotificationPress = () => {
  const { notifications } = useDeviceAdapters();
  const { mutate: markRead } = useMarkNotificationRead();

  useEffect(() => {
    let pendingData = null;

    const openPendingTarget = () => {
      if (pendingData && navigationRef.isReady()) {
        const data = pendingData;
        pendingData = null;
        markRead(data.notification_id);
        openTarget(data);
      }
    };
    const handlePress = data => {
      pendingData = data;
      openPendingTarget();
    };

    const subscriptions = [
      navigationRef.addListener('ready', openPendingTarget),
      notifications.subscribeToPress(handlePress),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [notifications, markRead]);
};

export default useNotificationPress;
