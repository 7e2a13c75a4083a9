import { useCallback } from 'react';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';

const STORAGE_KEY = 'hasRequestedNotificationPermission';

/**
 * Returns a function that shows the system's permission prompt, once per installation. Call it
 * after an action whose outcome the member waits for. It never rejects.
 */
const useRequestNotificationPermission = () => {
  const { notifications, storage } = useDeviceAdapters();

  return useCallback(async () => {
    try {
      if ((await storage.getItem(STORAGE_KEY)) === null) {
        await notifications.requestPermission();
        await storage.setItem(STORAGE_KEY, 'true');
      }
    } catch {
      // The key is still unset, so the next call asks again.
    }
  }, [notifications, storage]);
};

export default useRequestNotificationPermission;
