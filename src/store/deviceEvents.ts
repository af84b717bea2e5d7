import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../types/deviceAdapters';
import { refreshDeviceLocale } from '../utils/deviceLocale';
import type { AppDispatch } from './createAppStore';

/** Tells RTK Query about foreground and network changes. Returns the function that unsubscribes. */
export function subscribeToDeviceEvents(
  dispatch: AppDispatch,
  networkStatus: NetworkStatus,
): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // A traveller's time zone changes while the app is in the background.
      refreshDeviceLocale();
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    const unsubscribeFromNetwork = networkStatus.subscribeToStatus((isOnline) => {
      dispatch(isOnline ? onOnline() : onOffline());
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  });
}
