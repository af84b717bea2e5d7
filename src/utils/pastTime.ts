import { formatInstant, getDeviceDate, getRelativeDayName } from './dateFormat';
import { addCalendarDays } from './wallTime';

/** Further back, a weekday alone could mean either of two dates. */
const MAX_WEEKDAY_AGE_DAYS = 6;

function isInLastWeek(date: string): boolean {
  return date >= addCalendarDays(getDeviceDate(), -MAX_WEEKDAY_AGE_DAYS);
}

/** "Today", "Yesterday", "Sunday" or "Sat 22 May" */
export function formatPastDay(instant: string): string {
  const date = getDeviceDate(instant);
  return (
    getRelativeDayName(date) ??
    formatInstant(instant, isInLastWeek(date) ? 'weekday' : 'mediumDate')
  );
}

/** "09:32", "Yesterday", "Sun" or "22 May" */
export function formatPastTime(instant: string): string {
  const date = getDeviceDate(instant);
  if (date >= getDeviceDate()) return formatInstant(instant, 'time');
  return (
    getRelativeDayName(date) ??
    formatInstant(instant, isInLastWeek(date) ? 'shortWeekday' : 'dayAndMonth')
  );
}
