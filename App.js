import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { restoreSession, revokeSignedOutTokens } from './src/api/sessionTokens';
import { setApiUrl } from './src/api/transport';
import ToastHost from './src/components/view/ToastHost';
import { DeviceAdaptersContext } from './src/device/DeviceAdaptersContext';
import { ReducedMotionProvider } from './src/hooks/useReducedMotion';
import RootNavigator from './src/navigation/RootNavigator';
import { sessionChanged } from './src/redux/sessionSlice';
import { createStore, restoreLanguage } from './src/redux/store';
import RecoveryScreen from './src/screens/RecoveryScreen';
import { palette } from './src/styles/theme';

const subscribeToForeground = onChange => {
  const subscription = AppState.addEventListener('change', state =>
    onChange(state === 'active'),
  );
  return () => subscription.remove();
};

const App = ({ deviceAdapters, apiUrl }) => {
  const [store] = useState(() => createStore(deviceAdapters.storage));

  useEffect(() => {
    const { network, secureStorage, storage } = deviceAdapters;
    setApiUrl(apiUrl);
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(subscribeToForeground);
    store
      .dispatch(restoreLanguage(storage))
      .finally(() =>
        restoreSession(secureStorage, memberId =>
          store.dispatch(sessionChanged(memberId)),
        ),
      );
  }, [apiUrl, deviceAdapters, store]);

  useEffect(() => {
    const subscriptions = [onlineManager, focusManager].map(manager =>
      manager.subscribe(isActive => isActive && revokeSignedOutTokens()),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <DeviceAdaptersContext value={deviceAdapters}>
        <Provider store={store}>
          <SafeAreaProvider>
            <ReducedMotionProvider>
              <StatusBar barStyle="dark-content" />
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </ReducedMotionProvider>
          </SafeAreaProvider>
        </Provider>
      </DeviceAdaptersContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.surface },
});

export default App;
