import type { Pool } from 'pg';
import type { Temporal } from 'temporal-polyfill';
import { getClassDate } from '../classes/wall-time.js';
import { listAttendedClasses, type AttendedClass } from './practice-repository.js';
import type { PracticeSummary } from './practice-schemas.js';

function getWeekStart(instant: Date, timeZone: string): Temporal.PlainDate {
  const date = getClassDate({ startsAt: instant, timeZone });
  return date.subtract({ days: date.dayOfWeek - 1 });
}

/** `classes` are sorted latest first. The current week can be empty, since it is not over. */
function countConsecutiveWeeks(classes: AttendedClass[], timeZone: string, now: Date): number {
  const weekStarts = new Set<string>();
  let laterWeekStart = getWeekStart(now, timeZone);
  for (const { startsAt } of classes) {
    const weekStart = getWeekStart(startsAt, timeZone);
    if (weekStart.until(laterWeekStart).days > weekStart.daysInWeek) break;
    weekStarts.add(weekStart.toString());
    laterWeekStart = weekStart;
  }
  return weekStarts.size;
}

export async function getPracticeSummary(
  pool: Pool,
  userId: string,
  timeZone: string,
): Promise<PracticeSummary> {
  const now = new Date();
  const classes = await listAttendedClasses(pool, userId, now);
  return {
    classCount: classes.length,
    totalMinutes: classes.reduce((sum, { durationMin }) => sum + durationMin, 0),
    consecutiveWeekCount: countConsecutiveWeeks(classes, timeZone, now),
  };
}
