import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { MapUnavailable } from '../components/map/MapUnavailable';
import { useTheme } from '../theme/theme';
import type { GeoPoint, MapRegion, MapViewProps } from '../types/map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: longitude };
}

function convertToRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...convertToGeoPoint(region),
    latDelta: latitudeDelta,
    // Android's span is negative across the antimeridian.
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

export function NativeMapView({
  region,
  markers,
  isInteractive,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // `initialRegion` is read once, and a map ignores camera commands until it is ready.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertToNativeRegion(region));
  }, [isReady, region]);

  // Google's map crashes the app when it mounts without a key.
  if (Platform.OS === 'android' && !process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY) {
    return <MapUnavailable />;
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={convertToNativeRegion(region)}
      userInterfaceStyle={scheme}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(visibleRegion) => onRegionChange?.(convertToRegion(visibleRegion))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(convertToGeoPoint(nativeEvent.coordinate));
        }
      }}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTER_ANCHOR}
          zIndex={marker.zIndex}
          draggable={marker.onDragEnd !== undefined}
          onPress={marker.onPress}
          onDragEnd={({ nativeEvent }) =>
            marker.onDragEnd?.(convertToGeoPoint(nativeEvent.coordinate))
          }
        >
          {marker.element}
        </Marker>
      ))}
    </MapView>
  );
}
