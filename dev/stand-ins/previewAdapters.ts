import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '../../src/types/deviceAdapters';
import { fileSharing } from './fileSharing';
import { linkSharing } from './linkSharing';
import { locationProvider } from './locationProvider';
import { createMemoryCalendar } from './memoryCalendar';
import { networkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewGradient } from './PreviewGradient';
import { PreviewMapView } from './PreviewMapView';
import { isSettingEnabled } from './previewSettings';
import { tokenStorage } from './tokenStorage';
import { urlHandler } from './urlHandler';

export const previewAdapters: DeviceAdapters = {
  tokenStorage,
  stateStorage: AsyncStorage,
  photoPicker,
  urlHandler,
  networkStatus,
  locationProvider,
  pushTokenSource: { getPushToken: () => Promise.resolve(null) },
  calendar: createMemoryCalendar(() => !isSettingEnabled('calendarDenied')),
  fileSharing,
  linkSharing,
  crashReporter: { reportError: console.error },
  DateTimePicker: PreviewDateTimePicker,
  Gradient: PreviewGradient,
  MapView: PreviewMapView,
};
