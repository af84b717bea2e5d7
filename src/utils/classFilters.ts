import type { ListClassesApiArg } from '../services/api/generatedApi';
import type { ClassFilters, DateRange } from '../types/classFilters';
import { getDeviceTimeZone } from './deviceLocale';
import { addCalendarDays, convertToInstant } from './wallTime';

export const EMPTY_FILTERS: ClassFilters = {
  categories: [],
  format: null,
  level: null,
  dates: { from: '', to: '' },
  price: null,
  radiusKm: null,
  following: false,
};

/** The query parameters that the list and the map share. */
export type FilterArgs = Omit<ListClassesApiArg, 'lat' | 'lng' | 'radiusKm' | 'cursor' | 'limit'>;

export function isSameDateRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** The online format disables `radiusKm` but keeps its value. */
export function getActiveRadiusKm({
  format,
  radiusKm,
}: Pick<ClassFilters, 'format' | 'radiusKm'>): number | null {
  return format === 'online' ? null : radiusKm;
}

/** Where a clock change skips midnight, the day starts at 01:00. */
function getDayStart(date: string): string | undefined {
  const timeZone = getDeviceTimeZone();
  const instant =
    convertToInstant({ date, time: '00:00' }, timeZone) ??
    convertToInstant({ date, time: '01:00' }, timeZone);
  return instant?.toISOString();
}

export function convertToFilterArgs(
  { categories, format, level, dates, price, following }: ClassFilters,
  searchText: string,
): FilterArgs {
  return {
    searchText: searchText || undefined,
    categoryIds: categories.map(({ id }) => id),
    format: format ?? undefined,
    level: level ?? undefined,
    following: following || undefined,
    startsAfter: dates.from ? getDayStart(dates.from) : undefined,
    startsBefore: dates.to ? getDayStart(addCalendarDays(dates.to, 1)) : undefined,
    currency: price?.currency,
    minPriceMinor: price?.minMinor,
    maxPriceMinor: price?.maxMinor ?? undefined,
  };
}
