import { useEffect } from 'react';
import { Platform } from 'react-native';
import { registerDevice } from '../../../api/notifications';
import { useDeviceAdapters } from '../../../device/DeviceAdaptersContext';
import { createIdempotencyKey } from '../../../utils/text';

const STORAGE_KEY = 'installationToken';

/** The token outlives sign-out, so that the server can move it to the phone's next member. */
const loadInstallationToken = async storage => {
  const token = (await storage.getItem(STORAGE_KEY)) ?? createIdempotencyKey();
  await storage.setItem(STORAGE_KEY, token);
  return token;
};

/** Registers the installation when `socket` connects, and so again after a failure. */
const useDeviceRegistration = socket => {
  const { storage } = useDeviceAdapters();

  useEffect(() => {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const handleConnect = () =>
      loadInstallationToken(storage)
        .then(token => registerDevice({ token, platform }))
        // The next connection registers again.
        .catch(() => {});

    socket.on('connect', handleConnect);
    return () => socket.off('connect', handleConnect);
  }, [socket, storage]);
};

export default useDeviceRegistration;
