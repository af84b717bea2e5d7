import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from '../../src/theme/theme';
import type { GeoPoint, MapMarker, MapRegion, MapViewProps } from '../../src/types/map';
import { createBaseMapLayer, MAP_COLORS } from './baseMapLayer';

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 1000;

function convertToGeoPoint(latLng: Leaflet.LatLng): GeoPoint {
  const { lat, lng } = latLng.wrap();
  return { lat, lng };
}

function convertToRegion(bounds: Leaflet.LatLngBounds): MapRegion {
  return {
    ...convertToGeoPoint(bounds.getCenter()),
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

function PreviewMarker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent((point: GeoPoint) => marker.onDragEnd?.(point));
  const { lat, lng, zIndex = 0 } = marker;
  const draggable = marker.onDragEnd !== undefined;

  useEffect(() => {
    const icon = Leaflet.divIcon({ html: container, className: '', iconSize: [0, 0] });
    const zIndexOffset = zIndex * Z_INDEX_STEP;
    const layer = Leaflet.marker([lat, lng], {
      icon,
      draggable,
      zIndexOffset,
      keyboard: false,
    }).addTo(map);
    layer.on('click', () => handlePress());
    layer.on('dragend', () => handleDragEnd(convertToGeoPoint(layer.getLatLng())));
    return () => void layer.remove();
  }, [map, container, lat, lng, draggable, zIndex]);

  return createPortal(
    <div
      role="button"
      aria-label={marker.accessibilityLabel}
      style={{ width: 'max-content', transform: 'translate(-50%, -50%)' }}
    >
      {marker.element}
    </div>,
    container,
  );
}

export function PreviewMapView({
  region,
  markers,
  isInteractive,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const handlePress = useEffectEvent((point: GeoPoint) => onPress?.(point));
  const handleMoveEnd = useEffectEvent((visibleRegion: MapRegion) =>
    onRegionChange?.(visibleRegion),
  );

  const attachMap = useCallback((element: HTMLDivElement) => {
    const leafletMap = Leaflet.map(element, {
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      zoomSnap: 0.25,
      minZoom: 1,
      maxZoom: 18,
    }).fitWorld();
    const resizeObserver = new ResizeObserver(() => {
      // A covered screen has no size, and its map keeps its region.
      if (element.clientWidth > 0) leafletMap.invalidateSize();
    });
    resizeObserver.observe(element);
    setMap(leafletMap);
    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.on('click', (event) => handlePress(convertToGeoPoint(event.latlng)));
    map?.on('moveend', () => handleMoveEnd(convertToRegion(map.getBounds())));
  }, [map]);

  useEffect(() => {
    const layer = map && createBaseMapLayer(scheme).addTo(map);
    return () => void layer?.remove();
  }, [map, scheme]);

  useEffect(() => {
    const { lat, lng, latDelta, lngDelta } = region;
    map?.fitBounds(
      [
        [lat - latDelta / 2, lng - lngDelta / 2],
        [lat + latDelta / 2, lng + lngDelta / 2],
      ],
      { animate: false },
    );
  }, [map, region]);

  return (
    <>
      <div
        ref={attachMap}
        inert={!isInteractive}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: MAP_COLORS[scheme].water }}
      />
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}
