import { daysInWeek } from 'date-fns/constants';
import { Temporal } from 'temporal-polyfill';
import { convertToInstant, getWallTime, type ClassStart } from '../classes/wall-time.js';
import { createValidationError } from '../http/api-error.js';
import type { NewSeries, Occurrence } from './series-schemas.js';

const MAX_RANGE_WEEKS = 26;

/** Dates are `yyyy-MM-dd` in `timeZone`. */
export interface Recurrence {
  weekdays: number[];
  intervalWeeks: number;
  /** The date from which weeks are counted. */
  anchorDate: string;
  endDate: string;
  startTime: string;
  timeZone: string;
}

/** How an edit moved a class. An unchanged part is undefined. */
export interface ScheduleShift {
  dayCount: number;
  startTime?: string;
  timeZone?: string;
}

function addDays(date: string, dayCount: number): string {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}

/** Weeks are counted from the Monday on or before the start. */
export function createRecurrence(
  start: ClassStart,
  { weekdays, intervalWeeks, endDate }: Omit<NewSeries, 'excludedDates'>,
): Recurrence {
  const wallTime = getWallTime(start);
  return {
    weekdays: [...new Set(weekdays)].sort(),
    intervalWeeks,
    anchorDate: addDays(wallTime.toPlainDate().toString(), 1 - wallTime.dayOfWeek),
    endDate,
    startTime: wallTime.toPlainTime().toString(),
    timeZone: start.timeZone,
  };
}

function isOccurrenceDate(recurrence: Recurrence, date: Temporal.PlainDate): boolean {
  if (!recurrence.weekdays.includes(date.dayOfWeek)) return false;
  const weekIndex = Math.floor(date.since(recurrence.anchorDate).days / daysInWeek);
  return weekIndex % recurrence.intervalWeeks === 0;
}

/** Lists the occurrences from `firstDate` to `recurrence.endDate`, both inclusive. */
export function listOccurrences(
  recurrence: Recurrence,
  firstDate: Temporal.PlainDate,
): Occurrence[] {
  const rangeDays = firstDate.until(recurrence.endDate).days;
  if (rangeDays > MAX_RANGE_WEEKS * daysInWeek) {
    throw createValidationError({ endDate: 'series_too_long' });
  }
  return Array.from({ length: rangeDays + 1 }, (_, days) => firstDate.add({ days }))
    .filter((date) => isOccurrenceDate(recurrence, date))
    .map((date) => ({
      date: date.toString(),
      startsAt: convertToInstant(date.toPlainDateTime(recurrence.startTime), recurrence.timeZone),
    }));
}

/** Returns null when the class has not moved. */
export function findScheduleShift(before: ClassStart, after: ClassStart): ScheduleShift | null {
  const oldWallTime = getWallTime(before);
  const newWallTime = getWallTime(after);
  const isSameZone = before.timeZone === after.timeZone;
  if (isSameZone && oldWallTime.equals(newWallTime)) return null;
  const newTime = newWallTime.toPlainTime();
  return {
    dayCount: oldWallTime.toPlainDate().until(newWallTime.toPlainDate()).days,
    startTime: newTime.equals(oldWallTime.toPlainTime()) ? undefined : newTime.toString(),
    timeZone: isSameZone ? undefined : after.timeZone,
  };
}

export function shiftClassStart(start: ClassStart, shift: ScheduleShift): ClassStart {
  const wallTime = getWallTime(start).add({ days: shift.dayCount });
  const { startTime = wallTime.toPlainTime(), timeZone = start.timeZone } = shift;
  const startsAt = convertToInstant(wallTime.withPlainTime(startTime), timeZone);
  if (!startsAt) throw createValidationError({ startsAt: 'time_skipped' });
  return { startsAt, timeZone };
}

export function shiftRecurrence(recurrence: Recurrence, shift: ScheduleShift): Recurrence {
  const { dayCount, startTime = recurrence.startTime, timeZone = recurrence.timeZone } = shift;
  const positiveDayOffset = (dayCount % daysInWeek) + daysInWeek;
  return {
    weekdays: recurrence.weekdays
      .map((weekday) => ((weekday - 1 + positiveDayOffset) % daysInWeek) + 1)
      .sort(),
    intervalWeeks: recurrence.intervalWeeks,
    anchorDate: addDays(recurrence.anchorDate, dayCount),
    endDate: addDays(recurrence.endDate, dayCount),
    startTime,
    timeZone,
  };
}
