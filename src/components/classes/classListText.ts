import type { ClassSummary } from '../../services/api/generatedApi';
import type { GeoPoint } from '../../types/map';
import {
  formatClassStart,
  formatClassTime,
  formatLocalStart,
  getClassCity,
  hasOtherLocalTime,
} from '../../utils/classTime';
import { formatDuration, formatInstant } from '../../utils/dateFormat';
import { formatDistance, getDistanceKm } from '../../utils/distance';
import { createGeoPoint } from '../../utils/geoPoint';
import { joinDetails } from '../../utils/textFormat';

const MAX_LOCAL_DISTANCE_KM = 100;

/** Where a card appears. It omits what its surroundings show: the day, or the teacher. */
export type ClassListVariant = 'day' | 'teacher' | 'map';

interface ClassListText {
  start: string;
  startDetail: string;
  subtitle: string;
}

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function getClassListText(
  yogaClass: ClassSummary,
  variant: ClassListVariant,
): ClassListText {
  const isRetreat = yogaClass.format === 'retreat';
  const duration = joinDetails(isRetreat && 'Retreat', formatDuration(yogaClass.durationMin));
  const localStart = formatLocalStart(yogaClass);
  if (variant === 'teacher') {
    return {
      start: formatInstant(yogaClass.startsAt, 'shortDate', yogaClass.timeZone),
      startDetail: preventWrapping(duration),
      subtitle: joinDetails(
        formatClassTime(yogaClass),
        localStart ? preventWrapping(localStart) : yogaClass.categoryName,
      ),
    };
  }
  return {
    start: variant === 'day' ? formatClassTime(yogaClass) : formatClassStart(yogaClass),
    startDetail: preventWrapping(localStart ?? duration),
    subtitle: joinDetails(isRetreat && localStart && duration, yogaClass.teacher.displayName),
  };
}

/** The distance from `origin`. A distant class shows its city instead, unless its time names it. */
export function formatClassLocation(yogaClass: ClassSummary, origin: GeoPoint | undefined): string {
  const point = createGeoPoint(yogaClass.lat, yogaClass.lng);
  if (!origin || !point) return getClassCity(yogaClass);
  const distanceKm = getDistanceKm(origin, point);
  const needsCity = distanceKm > MAX_LOCAL_DISTANCE_KM && !hasOtherLocalTime(yogaClass);
  return needsCity && yogaClass.city ? yogaClass.city : formatDistance(distanceKm);
}
