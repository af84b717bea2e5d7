import { useCurrentUser } from '../contexts/CurrentUserContext';
import { useAppSelector } from '../store/hooks';
import type { GeoPoint } from '../types/map';
import { createGeoPoint } from '../utils/geoPoint';

export interface SearchOrigin {
  source: 'city' | 'device' | 'home';
  point: GeoPoint;
  cityName?: string;
}

/** The point that distances are measured from: a chosen city, else the device, else the home city. */
export function useSearchOrigin(): SearchOrigin | null {
  const { homeCity, homeLat, homeLng } = useCurrentUser();
  const city = useAppSelector((state) => state.search.city);
  const devicePoint = useAppSelector((state) => state.location.point);

  if (city) return { source: 'city', point: { lat: city.lat, lng: city.lng }, cityName: city.name };
  if (devicePoint) return { source: 'device', point: devicePoint };
  const homePoint = createGeoPoint(homeLat, homeLng);
  return homePoint && { source: 'home', point: homePoint, cityName: homeCity?.split(',')[0] };
}

/** Whether applying a radius asks for the device's position, which then becomes the origin. */
export function useIsLocationPromptDue(): boolean {
  return useAppSelector(
    ({ search, searchPreferences }) => !search.city && !searchPreferences.hasRequestedLocation,
  );
}
