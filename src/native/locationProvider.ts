import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../types/deviceAdapters';

const ANDROID_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
/** On iOS this includes the time that the permission prompt is open. */
const POSITION_TIMEOUT_MS = 30_000;
const MAX_POSITION_AGE_MS = 120_000;

/** On iOS this call also shows the permission prompt, until the user has answered it. */
function getCurrentPosition(): Promise<PositionResult> {
  Geolocation.setRNConfiguration({
    // The library's Android prompt asks for precise location again after approximate is granted.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', point: { lat: coords.latitude, lng: coords.longitude } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'failed' }),
      { enableHighAccuracy: false, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

async function readPosition(): Promise<PositionResult> {
  if (Platform.OS === 'android' && !(await PermissionsAndroid.check(ANDROID_PERMISSION))) {
    return { status: 'denied' };
  }
  return getCurrentPosition();
}

export const locationProvider: LocationProvider = {
  async requestPosition() {
    if (Platform.OS === 'android') await PermissionsAndroid.request(ANDROID_PERMISSION);
    return readPosition();
  },
  readPosition,
  openSettings: () => Linking.openSettings(),
};
