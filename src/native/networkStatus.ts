import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../types/deviceAdapters';

export const networkStatus: NetworkStatus = {
  subscribeToStatus(listener) {
    // The default reachability probe calls Google. A failed request reports an unreachable API.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `null` means unknown, which must not disable anything.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS sends no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
