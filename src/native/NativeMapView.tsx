import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '../theme/theme';
import type { GeoPoint, MapRegion, MapViewProps } from '../types/map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: longitude };
}

export function NativeMapView({
  region,
  markers,
  isInteractive,
  onPress,
}: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);

  // `initialRegion` is read once.
  useEffect(() => mapRef.current?.animateToRegion(convertToNativeRegion(region)), [region]);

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
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(convertToGeoPoint(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTER_ANCHOR}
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
