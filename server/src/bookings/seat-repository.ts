import pg from 'pg';
import { buildBlockExistsSql } from '../blocks/block-repository.js';
import { getPaymentDeadline } from '../classes/booking-summary.js';
import {
  executeStatement,
  queryOptionalRow,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { expirePendingBookingJob } from './booking-jobs.js';
import type { BookingRow } from './booking-repository.js';

export function isDuplicateBookingError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'bookings_active_index';
}

/**
 * Takes a seat and stores `booking` with its expiry job or the teacher's notification. Returns null
 * when the class is full, has changed since `booking.classRevision`, or a block forbids the booking.
 * It consumes the student's waitlist offer, if there is one.
 *
 * It is one statement, instead of a transaction around `createNotifications` and `enqueueJob`, so
 * that the class row is never locked while the database waits for this process.
 */
export function reserveSeat(
  database: Database,
  booking: BookingRow,
): Promise<{ enrolledCount: number; freeSeatCount: number } | null> {
  return queryOptionalRow(
    database,
    `WITH seat AS (
       UPDATE classes
       SET enrolled_count = enrolled_count + 1,
           offered_student_ids = array_remove(offered_student_ids, $4)
       WHERE id = $1 AND revision = $2 AND status = 'published'
         AND (enrolled_count + offered_count < capacity OR $4 = ANY(offered_student_ids))
         AND NOT ${buildBlockExistsSql('$4::uuid', 'teacher_id')}
       RETURNING enrolled_count, capacity - enrolled_count - offered_count AS free_count, teacher_id
     ),
     waitlist_entry AS (
       DELETE FROM waitlist_entries USING seat WHERE class_id = $1 AND student_id = $4
     ),
     booking AS (
       INSERT INTO bookings (
         class_id, id, student_id, status, payment_method, payment_status, amount_minor, currency,
         created_at
       )
       SELECT $1, $3, $4, $5, $6, $7, $8, $9, $10
       FROM seat
       RETURNING id, class_id, status, created_at
     ),
     notification AS (
       INSERT INTO notifications (user_id, type, ref_id, class_id, booking_id, details, created_at)
       SELECT teacher_id, 'booking_new', id, class_id, id, '{}', created_at
       FROM seat, booking
       WHERE status = 'confirmed'
       RETURNING id
     ),
     outbox_row AS (
       INSERT INTO notification_outbox (notification_id) SELECT id FROM notification
     ),
     job AS (
       SELECT graphile_worker.add_job($11, json_build_object('bookingId', id), run_at => $12)
       FROM booking
       WHERE status = 'pending_payment'
     )
     -- A SELECT in WITH runs only if its result is read.
     SELECT
       enrolled_count AS "enrolledCount",
       free_count AS "freeSeatCount",
       (SELECT count(add_job) FROM job) AS "jobCount"
     FROM seat`,
    [
      booking.classId,
      booking.classRevision,
      booking.id,
      booking.studentId,
      booking.status,
      booking.paymentMethod,
      booking.paymentStatus,
      booking.amountMinor,
      booking.currency,
      booking.createdAt,
      expirePendingBookingJob.name,
      getPaymentDeadline(booking.createdAt),
    ],
  );
}

export async function releaseSeats(
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<void> {
  if (bookings.length === 0) return;
  await executeStatement(
    transaction,
    `UPDATE classes
     SET enrolled_count = enrolled_count - released.seat_count
     FROM (
       SELECT class_id, count(*) AS seat_count
       FROM unnest($1::uuid[]) AS class_id
       GROUP BY class_id
     ) AS released
     WHERE classes.id = released.class_id`,
    [bookings.map(({ classId }) => classId)],
  );
}
