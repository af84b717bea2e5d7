import type { LocationProvider, PositionResult } from '../../src/types/deviceAdapters';
import { isSettingEnabled } from './previewSettings';

/** Lisbon, where most of the demo classes are. */
const PREVIEW_POINT = { lat: 38.7125, lng: -9.1475 };

function readPosition(): Promise<PositionResult> {
  return Promise.resolve(
    isSettingEnabled('locationDenied')
      ? { status: 'denied' }
      : { status: 'located', point: PREVIEW_POINT },
  );
}

export const locationProvider: LocationProvider = {
  requestPosition: readPosition,
  readPosition,
  openSettings() {
    alert('A phone opens its settings here. In the preview, clear “Deny location”.');
    return Promise.resolve();
  },
};
