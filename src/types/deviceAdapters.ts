import type { ComponentType } from 'react';
import type { GeoPoint, MapViewProps } from './map';

type Unsubscribe = () => void;

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

interface StateStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

type PhotoPickerResult =
  | { status: 'picked'; /** Holds the file in its `photo` field. */ formData: FormData }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickerResult>;
}

export interface UrlHandler {
  /** Rejects when no app can open `url`. */
  openUrl: (url: string) => Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
}

export interface NetworkStatus {
  /** Reports the current status, then each change. */
  subscribeToStatus: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface PushTokenSource {
  /** Resolves with null when the device cannot receive push. */
  getPushToken: () => Promise<{ token: string; platform: 'ios' | 'android' } | null>;
}

export type PositionResult =
  { status: 'located'; point: GeoPoint } | { status: 'denied' | 'failed' };

export interface LocationProvider {
  /** Asks for the permission if the system still allows that. The point may be approximate. */
  requestPosition: () => Promise<PositionResult>;
  /** For use after the user has answered the prompt: it does not ask again. */
  readPosition: () => Promise<PositionResult>;
  openSettings: () => Promise<void>;
}

export interface CalendarEvent {
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
  notes: string;
}

/** The event functions reject without access, and when no calendar is writable. */
export interface DeviceCalendar {
  hasAccess: () => Promise<boolean>;
  requestAccess: () => Promise<boolean>;
  hasEvent: (eventId: string) => Promise<boolean>;
  /** Creates an event, or updates the one with `eventId`. Returns its id. */
  saveEvent: (event: CalendarEvent, eventId?: string) => Promise<string>;
  removeEvent: (eventId: string) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface LinkSharing {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareLink: (link: { title: string; url: string }) => Promise<void>;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  title: string;
  mode: 'date' | 'time';
  /** Wall time with no zone: `yyyy-MM-dd` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The gradient fills its parent. */
export interface GradientProps {
  colors: string[];
  locations: number[];
  /** Clockwise degrees; 180 runs from top to bottom. */
  angle: number;
}

/** Everything that needs a phone. The preview and the tests pass stand-ins. */
export interface DeviceAdapters {
  tokenStorage: TokenStorage;
  stateStorage: StateStorage;
  photoPicker: PhotoPicker;
  urlHandler: UrlHandler;
  networkStatus: NetworkStatus;
  locationProvider: LocationProvider;
  pushTokenSource: PushTokenSource;
  calendar: DeviceCalendar;
  fileSharing: FileSharing;
  linkSharing: LinkSharing;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
}
