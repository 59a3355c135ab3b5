import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

/** Makes React Query's managers the app's single source of online and foreground state. */
export function monitorConnectivity(apiBaseUrl: string): void {
  // NetInfo's default reachability check calls a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.ok,
    reachabilityLongTimeout: 300_000,
    reachabilityShortTimeout: 10_000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state =>
      setOnline(
        state.isConnected !== false && state.isInternetReachable !== false,
      ),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', appState => {
      setFocused(appState === 'active');
      if (appState === 'active') {
        // iOS does not report network changes to a suspended app.
        NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
}
