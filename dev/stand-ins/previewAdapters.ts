import type { DeviceAdapters } from '../../src/types/deviceAdapters';
import { locationProvider } from './locationProvider';
import { networkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewGradient } from './PreviewGradient';
import { PreviewMapView } from './PreviewMapView';
import { tokenStorage } from './tokenStorage';
import { urlHandler } from './urlHandler';

export const previewAdapters: DeviceAdapters = {
  tokenStorage,
  photoPicker,
  urlHandler,
  networkStatus,
  locationProvider,
  pushTokenSource: { getPushToken: () => Promise.resolve(null) },
  DateTimePicker: PreviewDateTimePicker,
  Gradient: PreviewGradient,
  MapView: PreviewMapView,
};
