const pressListeners = new Set();

/** Shown notifications; call `press()` on one to open it. */
window.systemNotifications = [];

export default {
  requestPermission: async () => true,
  showNotification: async notification => {
    const press = () =>
      pressListeners.forEach(listener => listener(notification.data));
    window.systemNotifications.push({ ...notification, press });
    console.info('System notification:', notification.title, notification.body);
  },
  clearNotifications: async () => {
    window.systemNotifications = [];
  },
  subscribeToPress: listener => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
