import NotificationInboxScreen from './NotificationInboxScreen';

export default { Notifications: NotificationInboxScreen };
