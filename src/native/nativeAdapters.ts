import type { DeviceAdapters } from '../types/deviceAdapters';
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
  photoPicker,
  urlHandler,
  networkStatus,
  locationProvider,
  pushTokenSource,
  DateTimePicker: NativeDateTimePicker,
  Gradient: NativeGradient,
  MapView: NativeMapView,
};
