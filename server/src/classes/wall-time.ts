import { Temporal } from 'temporal-polyfill';

export interface ClassStart {
  startsAt: Date;
  timeZone: string;
}

/** What a clock in the class's zone shows at its start. */
export function getWallTime({ startsAt, timeZone }: ClassStart): Temporal.PlainDateTime {
  return Temporal.Instant.fromEpochMilliseconds(startsAt.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime();
}

export function getClassDate(classStart: ClassStart): Temporal.PlainDate {
  return getWallTime(classStart).toPlainDate();
}

/** Returns null for a time that a clock change skips, and the first occurrence of a repeated one. */
export function convertToInstant(wallTime: Temporal.PlainDateTime, timeZone: string): Date | null {
  const zonedTime = wallTime.toZonedDateTime(timeZone, { disambiguation: 'earlier' });
  return zonedTime.toPlainDateTime().equals(wallTime)
    ? new Date(zonedTime.epochMilliseconds)
    : null;
}
