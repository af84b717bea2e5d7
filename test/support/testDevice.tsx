import { EventEmitter } from 'node:events';
import { Pressable, TextInput, View } from 'react-native';
import type { DeviceAdapters } from '../../src/types/deviceAdapters';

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
export function createTestDevice({ token = null, initialUrl = null } = {}) {
  const events = new EventEmitter();
  const state = { token, isOnline: true, openedUrls: [] };

  function subscribeToEvent(eventName: string, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const adapters: DeviceAdapters = {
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
    pushTokenSource: { getPushToken: jest.fn(async () => null) },
    DateTimePicker: TestDateTimePicker,
    Gradient: () => null,
    MapView: TestMapView,
  };

  return {
    adapters,
    state,
    receiveUrl: (url: string) => events.emit('url', url),
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      events.emit('network', isOnline);
    },
  };
}
