import { IS_UPCOMING_CONDITION } from '../bookings/booking-repository.js';
import { queryRows, type Database } from '../database/queries.js';

export interface AttendedClass {
  startsAt: Date;
  durationMin: number;
}

/** Latest first. A confirmed booking counts, because recording attendance is optional. */
export function listAttendedClasses(
  database: Database,
  studentId: string,
  now: Date,
): Promise<AttendedClass[]> {
  return queryRows(
    database,
    `SELECT classes.starts_at AS "startsAt", classes.duration_min AS "durationMin"
     FROM bookings
     JOIN classes ON classes.id = bookings.class_id
     WHERE bookings.student_id = $1
       AND bookings.status IN ('confirmed', 'attended')
       AND NOT ${IS_UPCOMING_CONDITION}
     ORDER BY classes.starts_at DESC`,
    [studentId, now],
  );
}
