import { getISODay, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { formatCalendarDate } from '../../utils/dateFormat';
import { addCalendarDays } from '../../utils/wallTime';

/** ISO 8601 numbers: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_LENGTH_WEEKS = 12;
const REFERENCE_SUNDAY = '2023-12-31';

export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

export function formatWeekday(weekday: number, style: 'shortWeekday' | 'weekday'): string {
  return formatCalendarDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style);
}

export function getDefaultEndDate(firstDate: string): string {
  return addCalendarDays(firstDate, DEFAULT_LENGTH_WEEKS * daysInWeek - 1);
}
