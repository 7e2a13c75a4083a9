import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';

const STORAGE_KEY = 'hasRequestedNotificationPermission';

/**
 * Returns a function that shows the system's permission prompt, once per installation. Call it
 * after an action whose outcome the member waits for. It never rejects.
 */
const useRequestNotificationPermission = () => {
  const { notifications, storage } = useDeviceAdapters();

  const requestOnce = async () => {
    if ((await storage.getItem(STORAGE_KEY)) === null) {
      await notifications.requestPermission();
      await storage.setItem(STORAGE_KEY, 'true');
    }
  };

  // After a failure the key is still unset, so the next call asks again.
  return () => requestOnce().catch(() => {});
};

export default useRequestNotificationPermission;
