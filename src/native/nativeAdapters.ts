import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../types/deviceAdapters';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { fileSharing } from './fileSharing';
import { linkSharing } from './linkSharing';
import { locationProvider } from './locationProvider';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeGradient } from './NativeGradient';
import { NativeMapView } from './NativeMapView';
import { networkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { pushTokenSource } from './pushTokenSource';
import { tokenStorage } from './tokenStorage';
import { urlHandler } from './urlHandler';

export const nativeAdapters: DeviceAdapters = {
  tokenStorage,
  stateStorage: AsyncStorage,
  photoPicker,
  urlHandler,
  networkStatus,
  locationProvider,
  pushTokenSource,
  calendar,
  fileSharing,
  linkSharing,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  DateTimePicker: NativeDateTimePicker,
  Gradient: NativeGradient,
  MapView: NativeMapView,
};
