import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WORLD_REGION } from '../utils/geoPoint';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MockMapView, Marker: View };
});

function createMap(props = {}) {
  return <NativeMapView region={WORLD_REGION} markers={[]} isInteractive {...props} />;
}

beforeEach(() => {
  mockAnimateToRegion.mockClear();
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = 'test-key';
});

describe('NativeMapView', () => {
  it('explains a missing maps key on Android only', () => {
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = '';

    render(createMap());

    expect({
      hasMap: screen.queryByTestId('map') !== null,
      hasExplanation: screen.queryByText('The map isn’t available') !== null,
    }).toEqual({ hasMap: Platform.OS === 'ios', hasExplanation: Platform.OS === 'android' });
  });

  it('reports a positive lngDelta across the antimeridian', () => {
    const onRegionChange = jest.fn();
    render(createMap({ onRegionChange }));

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
      latitude: -17,
      longitude: 179,
      latitudeDelta: 8,
      longitudeDelta: -356,
    });

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 179, latDelta: 8, lngDelta: 4 });
  });

  it('moves to a region that arrived before the map was ready', () => {
    render(createMap());
    screen.rerender(createMap({ region: { lat: 38, lng: -9, latDelta: 1, lngDelta: 2 } }));

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockAnimateToRegion.mock.calls).toEqual([
      [{ latitude: 38, longitude: -9, latitudeDelta: 1, longitudeDelta: 2 }],
    ]);
  });
});
