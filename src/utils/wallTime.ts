import { addHours, subHours } from 'date-fns';
import { getTimezoneOffset } from 'date-fns-tz';
import { getDateFormatter } from './intlFormatters';

/** What a clock in some zone shows: `yyyy-MM-dd` and `HH:mm`. */
export interface WallTime {
  date: string;
  time: string;
}

/** Far enough from a wall time to lie outside any clock change that affects it. */
const OFFSET_PROBE_HOURS = 48;

/** Uses Intl, because date-fns-tz is an hour late when the result is in the device's own DST gap. */
export function convertToWallTime(instant: Date | string, timeZone: string): WallTime {
  const date = new Date(instant);
  const monthDayYear = getDateFormatter('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(date);
  return {
    date: monthDayYear.replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2'),
    // Not a 24-hour locale: iOS rewrites those when the user has chosen a 12-hour clock.
    time: getDateFormatter('en-US', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }).format(date),
  };
}

/** Returns null for a time that a clock change skips, and the first occurrence of a repeated one. */
export function convertToInstant({ date, time }: WallTime, timeZone: string): Date | null {
  const wallTimeAsUtc = new Date(`${date}T${time}:00Z`);
  const candidates = [
    subHours(wallTimeAsUtc, OFFSET_PROBE_HOURS),
    addHours(wallTimeAsUtc, OFFSET_PROBE_HOURS),
  ].map((probe) => new Date(wallTimeAsUtc.getTime() - getTimezoneOffset(timeZone, probe)));
  return candidates.find((instant) => convertToWallTime(instant, timeZone).time === time) ?? null;
}

/** Adds days to a `yyyy-MM-dd` date. */
export function addCalendarDays(date: string, dayCount: number): string {
  return convertToWallTime(addHours(`${date}T00:00:00Z`, dayCount * 24), 'UTC').date;
}
