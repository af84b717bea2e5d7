import { BOOKING_COLUMNS, type BookingRow } from '../bookings/booking-repository.js';
import {
  executeStatement,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';

/** Locks the published classes that the user teaches, has booked or waits for, in one order. */
export async function lockAffectedClasses(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const classes = await queryRows<{ id: string }>(
    transaction,
    `SELECT id
     FROM classes
     WHERE status = 'published'
       AND id IN (
         SELECT id FROM classes WHERE teacher_id = $1 AND status = 'published'
         UNION ALL
         SELECT class_id FROM bookings WHERE student_id = $1 AND status <> 'cancelled'
         UNION ALL
         SELECT class_id FROM waitlist_entries WHERE student_id = $1
       )
     ORDER BY id
     FOR NO KEY UPDATE`,
    [userId],
  );
  return classes.map(({ id }) => id);
}

export function listUpcomingBookings(
  database: Database,
  studentId: string,
  now: Date,
): Promise<BookingRow[]> {
  return queryRows(
    database,
    `SELECT ${BOOKING_COLUMNS}
     FROM bookings
     JOIN classes ON classes.id = bookings.class_id
     WHERE bookings.student_id = $1
       AND bookings.status <> 'cancelled'
       AND (classes.starts_at > $2 OR bookings.status = 'pending_payment')`,
    [studentId, now],
  );
}

export function listUpcomingClasses(
  database: Database,
  teacherId: string,
  now: Date,
): Promise<{ id: string; enrolledCount: number }[]> {
  return queryRows(
    database,
    `SELECT id, enrolled_count AS "enrolledCount"
     FROM classes
     WHERE teacher_id = $1
       AND status = 'published'
       AND starts_at + duration_min * interval '1 minute' > $2
     ORDER BY starts_at`,
    [teacherId, now],
  );
}

export async function deleteUnbookedClasses(
  transaction: Transaction,
  teacherId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `DELETE FROM classes
     WHERE teacher_id = $1 AND NOT EXISTS (SELECT FROM bookings WHERE class_id = classes.id)`,
    [teacherId],
  );
}
