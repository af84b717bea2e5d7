import { addMinutes } from 'date-fns';
import type { ClassSummary } from '../services/api/generatedApi';
import {
  formatDateAndTime,
  formatInstant,
  getDeviceDate,
  getRelativeDayName,
  getTimeZoneCity,
} from './dateFormat';
import { convertToWallTime } from './wallTime';

type ClassStart = Pick<ClassSummary, 'startsAt' | 'timeZone'>;

export function getClassEnd({ startsAt, durationMin }: ClassSummary): Date {
  return addMinutes(startsAt, durationMin);
}

export function getClassCity({ city, timeZone }: ClassSummary): string {
  return city ?? getTimeZoneCity(timeZone);
}

/** Whether this device's clock differs from the class's when the class starts. */
export function hasOtherLocalTime({ startsAt, timeZone }: ClassStart): boolean {
  return formatDateAndTime(startsAt, timeZone) !== formatDateAndTime(startsAt);
}

/** "08:00", or "08:00 Barcelona" when the device's time differs. */
export function formatClassTime(yogaClass: ClassSummary): string {
  const time = formatInstant(yogaClass.startsAt, 'time', yogaClass.timeZone);
  return hasOtherLocalTime(yogaClass) ? `${time} ${getClassCity(yogaClass)}` : time;
}

/** "Today, 18:30" or "Sat 12 Jun, 08:00 Barcelona" */
export function formatClassStart(yogaClass: ClassSummary): string {
  const { startsAt, timeZone } = yogaClass;
  const dayName = hasOtherLocalTime(yogaClass) ? null : getRelativeDayName(getDeviceDate(startsAt));
  return `${dayName ?? formatInstant(startsAt, 'shortDate', timeZone)}, ${formatClassTime(yogaClass)}`;
}

/** "07:00 your time", with the weekday when that differs too. Null when the times are equal. */
export function formatLocalStart(classStart: ClassStart): string | null {
  if (!hasOtherLocalTime(classStart)) return null;
  const { startsAt, timeZone } = classStart;
  const localTime = `${formatInstant(startsAt, 'time')} your time`;
  const isSameDate = convertToWallTime(startsAt, timeZone).date === getDeviceDate(startsAt);
  return isSameDate ? localTime : `${formatInstant(startsAt, 'shortWeekday')} ${localTime}`;
}

/** A deadline on the device's clock: "Fri 11 Jun, 19:00", then "your time" if the class's differs. */
export function formatLocalDeadline(deadline: string, classStart: ClassStart): string {
  return formatDateAndTime(deadline) + (hasOtherLocalTime(classStart) ? ' your time' : '');
}
