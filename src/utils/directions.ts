import { Platform } from 'react-native';
import type { GeoPoint } from '../types/map';

/** The URL that opens the phone's map app at `point`. */
export function createDirectionsUrl({ lat, lng }: GeoPoint, label: string): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${coordinates}`;
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:0,0?q=${coordinates}(${encodedLabel})`;
}
