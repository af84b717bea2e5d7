import { EventEmitter } from 'node:events';
import { useEffect } from 'react';
import { AppState, Pressable, TextInput, View } from 'react-native';
import { createMemoryCalendar } from '../../dev/stand-ins/memoryCalendar';
import type { DeviceAdapters } from '../../src/types/deviceAdapters';

export const LISBON_POSITION = { status: 'located', point: { lat: 38.7223, lng: -9.1393 } };

function TestDateTimePicker({ isVisible, title, value, onChange, onClose }) {
  function confirmValue(text: string) {
    onClose();
    onChange(text);
  }
  return (
    isVisible && (
      <TextInput aria-label={`${title} picker`} value={value} onChangeText={confirmValue} />
    )
  );
}

function TestMapView({ markers, ...mapProps }) {
  const { region, onRegionChange } = mapProps;
  useEffect(() => onRegionChange?.(region), [region, onRegionChange]);
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, accessibilityLabel, element, onPress, onDragEnd }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          onDragEnd={onDragEnd}
        >
          {element}
        </Pressable>
      ))}
    </View>
  );
}

/** A phone in memory. Passing the same one to `renderApp` again is a restart. */
export function createTestDevice({
  token = null,
  initialUrl = null,
  position = LISBON_POSITION,
} = {}) {
  const events = new EventEmitter();
  const state = {
    token,
    position,
    isOnline: true,
    hasCalendarAccess: true,
    openedUrls: [],
    sharedFiles: [],
    sharedLinks: [],
  };

  function subscribeToEvent(eventName: string, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const adapters: Omit<DeviceAdapters, 'stateStorage'> = {
    tokenStorage: {
      readToken: async () => state.token,
      writeToken: async (newToken) => void (state.token = newToken),
      deleteToken: async () => void (state.token = null),
    },
    photoPicker: { pickPhoto: jest.fn(async () => ({ status: 'cancelled' })) },
    urlHandler: {
      openUrl: async (url) => void state.openedUrls.push(url),
      getInitialUrl: async () => initialUrl,
      subscribeToUrls: (listener) => subscribeToEvent('url', listener),
    },
    networkStatus: {
      subscribeToStatus(listener) {
        listener(state.isOnline);
        return subscribeToEvent('network', listener);
      },
    },
    locationProvider: {
      requestPosition: jest.fn(async () => state.position),
      readPosition: jest.fn(async () => state.position),
      openSettings: jest.fn(),
    },
    pushTokenSource: { getPushToken: jest.fn(async () => null) },
    calendar: createMemoryCalendar(() => state.hasCalendarAccess),
    fileSharing: { shareFile: async (file) => void state.sharedFiles.push(file) },
    linkSharing: { shareLink: async (link) => void state.sharedLinks.push(link) },
    crashReporter: { reportError: jest.fn() },
    DateTimePicker: TestDateTimePicker,
    Gradient: () => null,
    MapView: TestMapView,
  };

  return {
    adapters,
    state,
    receiveUrl: (url: string) => events.emit('url', url),
    setAppState(appState: string) {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
    },
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      events.emit('network', isOnline);
    },
  };
}
