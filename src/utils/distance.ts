import type { GeoPoint } from '../types/map';
import { getDeviceLocale } from './deviceLocale';
import { getNumberFormatter } from './intlFormatters';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_FRACTIONAL_DISTANCE_KM = 10;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** "1.2 km" or "1,008 km" */
export function formatDistance(distanceKm: number): string {
  const maximumFractionDigits = distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0;
  return `${getNumberFormatter(getDeviceLocale(), { maximumFractionDigits }).format(distanceKm)} km`;
}
