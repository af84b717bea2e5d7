import type { ReactElement } from 'react';

export interface GeoPoint {
  lat: number;
  lng: number;
}

/** A centre and the visible span around it, in degrees. */
export interface MapRegion extends GeoPoint {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends GeoPoint {
  id: string;
  accessibilityLabel: string;
  /** Centred on the point. */
  element: ReactElement;
  /** A marker with a higher value covers one with a lower value. */
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: GeoPoint) => void;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The camera moves here whenever this is a new object. */
  region: MapRegion;
  markers: MapMarker[];
  isInteractive: boolean;
  onPress?: (point: GeoPoint) => void;
  /** Reports the visible region whenever the camera stops, whoever moved it. */
  onRegionChange?: (region: MapRegion) => void;
}
