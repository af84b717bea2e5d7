import type { GeoPoint, MapRegion } from '../types/map';

const STREET_SPAN_DEGREES = 0.012;

export const WORLD_REGION: MapRegion = { lat: 20, lng: 0, latDelta: 120, lngDelta: 170 };

export function createGeoPoint(lat: number | null, lng: number | null): GeoPoint | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** A region of a few streets around `point`. */
export function createStreetRegion({ lat, lng }: GeoPoint): MapRegion {
  return { lat, lng, latDelta: STREET_SPAN_DEGREES, lngDelta: STREET_SPAN_DEGREES };
}
