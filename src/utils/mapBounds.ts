import type { Bounds } from '../services/api/generatedApi';
import type { GeoPoint, MapRegion } from '../types/map';

const CITY_SPAN_DEGREES = 0.05;
const MIN_SPAN_DEGREES = 0.001;
const MAX_LAT_SPAN_DEGREES = 90;
/** Leaves the outermost markers clear of the screen's edges and of the controls over the map. */
const FIT_SPAN_RATIO = 1.7;

function wrapLongitude(lng: number): number {
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** `west` is greater than `east` when the region crosses the antimeridian. */
export function convertToBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Bounds {
  const spansWorld = lngDelta >= 360;
  return {
    south: Math.max(-90, lat - latDelta / 2),
    north: Math.min(90, lat + latDelta / 2),
    west: spansWorld ? -180 : wrapLongitude(lng - lngDelta / 2),
    east: spansWorld ? 180 : wrapLongitude(lng + lngDelta / 2),
  };
}

export function createCityRegion({ lat, lng }: GeoPoint): MapRegion {
  return { lat, lng, latDelta: CITY_SPAN_DEGREES, lngDelta: CITY_SPAN_DEGREES };
}

/** For a marker's bounds, which never cross the antimeridian. */
export function createEnclosingRegion({ south, west, north, east }: Bounds): MapRegion {
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.min(
      MAX_LAT_SPAN_DEGREES,
      Math.max(MIN_SPAN_DEGREES, (north - south) * FIT_SPAN_RATIO),
    ),
    lngDelta: Math.max(MIN_SPAN_DEGREES, (east - west) * FIT_SPAN_RATIO),
  };
}
