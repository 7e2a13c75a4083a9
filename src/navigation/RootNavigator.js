import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import MemberQueryProvider from '../api/MemberQueryProvider';
import { useDeviceAdapters } from '../device/DeviceAdaptersContext';
import { selectSession } from '../redux/sessionSlice';
import AudienceStack from './AudienceStack';
import SignedInNavigator from './SignedInNavigator';

const RootNavigator = () => {
  const { fileCache, notifications } = useDeviceAdapters();
  const { isRestored, memberId } = useSelector(selectSession);
  const isSignedOut = isRestored && memberId === null;

  useEffect(() => {
    if (isSignedOut) {
      fileCache.clearFiles();
      notifications.clearNotifications();
    }
  }, [isSignedOut, fileCache, notifications]);

  if (!isRestored) {
    return null;
  }
  return (
    <MemberQueryProvider key={memberId} memberId={memberId}>
      {isSignedOut ? (
        <AudienceStack audience="anonymous" />
      ) : (
        <SignedInNavigator />
      )}
    </MemberQueryProvider>
  );
};

export default RootNavigator;
