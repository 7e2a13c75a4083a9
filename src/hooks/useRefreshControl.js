import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { palette } from '../styles/theme';
import useIsOnline from './useIsOnline';

/** Returns a pull-to-refresh control. Its spinner shows for a pull, not for a background fetch. */
const useRefreshControl = onRefresh => {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        colors={[palette.accent]}
        tintColor={palette.accent}
      />
    )
  );
};

export default useRefreshControl;
