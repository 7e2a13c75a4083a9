import NetInfo from '@react-native-community/netinfo';

const createNetwork = apiUrl => {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });

  return {
    // null means that the check has not finished, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
};

export default createNetwork;
