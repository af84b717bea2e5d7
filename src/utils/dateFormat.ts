import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getDeviceLocale, getDeviceTimeZone } from './deviceLocale';
import { getDateFormatter } from './intlFormatters';
import { formatCount } from './textFormat';
import { addCalendarDays, convertToWallTime } from './wallTime';

/** Longer durations are shown in hours. */
const MAX_DURATION_IN_MINUTES = 120;

const OPTIONS_BY_STYLE = {
  time: { timeStyle: 'short' },
  dayOfMonth: { day: 'numeric' },
  shortWeekday: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  mediumDate: { weekday: 'short', day: 'numeric', month: 'long' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof OPTIONS_BY_STYLE;

/** Formats in the device's locale. A date outside the current year includes its year. */
export function formatInstant(
  instant: Date | string,
  style: DateStyle,
  timeZone = getDeviceTimeZone(),
): string {
  const date = new Date(instant);
  const options: Intl.DateTimeFormatOptions = { ...OPTIONS_BY_STYLE[style], timeZone };
  if (options.month && date.getUTCFullYear() !== new Date().getUTCFullYear()) {
    options.year = 'numeric';
  }
  return getDateFormatter(getDeviceLocale(), options).format(date);
}

/** Formats a `yyyy-MM-dd` date. */
export function formatCalendarDate(date: string, style: DateStyle): string {
  return formatInstant(`${date}T00:00:00Z`, style, 'UTC');
}

/** Formats the month of a `yyyy-MM` or `yyyy-MM-dd` date: "June 2027" by default. */
export function formatMonth(
  date: string,
  options: Intl.DateTimeFormatOptions = { month: 'long', year: 'numeric' },
): string {
  return getDateFormatter(getDeviceLocale(), { ...options, timeZone: 'UTC' }).format(
    new Date(date),
  );
}

/** "Sat 12 Jun, 08:00" */
export function formatDateAndTime(instant: Date | string, timeZone = getDeviceTimeZone()): string {
  return `${formatInstant(instant, 'shortDate', timeZone)}, ${formatInstant(instant, 'time', timeZone)}`;
}

/** The `yyyy-MM-dd` date of `instant` on this device. */
export function getDeviceDate(instant: Date | string = new Date()): string {
  return convertToWallTime(instant, getDeviceTimeZone()).date;
}

export function getRelativeDayName(date: string): 'Yesterday' | 'Today' | 'Tomorrow' | null {
  const today = getDeviceDate();
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, 1)) return 'Tomorrow';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return null;
}

/** "75 min", "2 h 30 min" or "3 days" */
export function formatDuration(durationMin: number): string {
  if (durationMin <= MAX_DURATION_IN_MINUTES) return `${durationMin} min`;
  const dayCount = Math.floor(durationMin / minutesInDay);
  const hourCount = Math.floor((durationMin % minutesInDay) / minutesInHour);
  const minuteCount = durationMin % minutesInHour;
  return [
    dayCount > 0 && formatCount(dayCount, 'day'),
    hourCount > 0 && `${hourCount} h`,
    minuteCount > 0 && `${minuteCount} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "America/New_York" gives "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
