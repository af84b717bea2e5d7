import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDeviceDate } from '../utils/dateFormat';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The device's `yyyy-MM-dd` date, read again on each AppState change. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getDeviceDate);
}
