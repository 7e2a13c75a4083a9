import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useMarkThreadRead } from '../../../api/support';
import useIsOnline from '../../../hooks/useIsOnline';

const getIsAppActive = () => focusManager.isFocused();

/** Marks the thread as read up to `lastMessageId`, but only while the reader can see it. */
const useReadReceipt = (threadId, unreadCount, lastMessageId) => {
  const { mutate: markRead } = useMarkThreadRead(threadId);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(
    focusManager.subscribe,
    getIsAppActive,
  );
  const isOnline = useIsOnline();
  const shouldMarkRead =
    unreadCount > 0 && isScreenFocused && isAppActive && isOnline;

  useEffect(() => {
    if (shouldMarkRead && lastMessageId) {
      markRead(lastMessageId);
    }
  }, [shouldMarkRead, lastMessageId, markRead]);
};

export default useReadReceipt;
