import { queryRow, queryRows, type Database } from '../database/queries.js';
import { createPage, type Page } from '../http/pagination.js';
import type { UserSummary } from '../users/user-schemas.js';
import { buildUserSummarySql } from '../users/user-summary-sql.js';
import { BOOKING_COLUMNS, type BookingRow } from './booking-repository.js';
import type { EnrollmentsQuery, EnrollmentTotals } from './booking-schemas.js';

export interface EnrollmentRow extends BookingRow {
  student: UserSummary;
  isFirstTime: boolean;
  sortRank: number;
}

/** Rows that need the teacher's action sort first. */
const SELECT_ENROLLMENTS = `
  SELECT
    ${BOOKING_COLUMNS},
    ${buildUserSummarySql('students')} AS student,
    bookings.status <> 'cancelled' AND NOT EXISTS (
      SELECT
      FROM bookings AS earlier_bookings
      JOIN classes AS earlier_classes ON earlier_classes.id = earlier_bookings.class_id
      WHERE earlier_bookings.student_id = bookings.student_id
        AND earlier_bookings.status IN ('confirmed', 'attended')
        AND earlier_classes.teacher_id = classes.teacher_id
        AND earlier_classes.starts_at < classes.starts_at
    ) AS "isFirstTime",
    sort_rank AS "sortRank"
  FROM bookings
  JOIN classes ON classes.id = bookings.class_id
  JOIN users AS students ON students.id = bookings.student_id
  CROSS JOIN LATERAL (
    SELECT CASE
      WHEN payment_status = 'manual_refund_required' OR duplicate_refund_due_minor > 0 THEN 0
      WHEN payment_status = 'pay_at_class' THEN 1
      WHEN bookings.status = 'pending_payment' THEN 2
      WHEN bookings.status <> 'cancelled' THEN 3
      ELSE 4
    END AS sort_rank
  ) AS sort_ranks`;

export function getEnrollment(database: Database, bookingId: string): Promise<EnrollmentRow> {
  return queryRow(database, `${SELECT_ENROLLMENTS} WHERE bookings.id = $1`, [bookingId]);
}

/** A cancelled booking is listed when it involves money or was cancelled with the class. */
export async function listEnrollments(
  database: Database,
  classId: string,
  { cursor, limit }: EnrollmentsQuery,
): Promise<Page<EnrollmentRow>> {
  const rows = await queryRows<EnrollmentRow>(
    database,
    `${SELECT_ENROLLMENTS}
     WHERE bookings.class_id = $1
       AND (
         bookings.status <> 'cancelled'
         OR cancellation_cause = 'class_cancelled'
         OR payment_status IN ('refund_pending', 'manual_refund_required', 'refunded')
         OR (payment_status = 'paid' AND amount_minor > 0)
         OR duplicate_refund_due_minor > 0
       )
       AND ($2::integer IS NULL OR (sort_rank, bookings.created_at, bookings.id) > ($2, $3, $4))
     ORDER BY sort_rank, bookings.created_at, bookings.id
     LIMIT $5`,
    [classId, cursor?.sortRank, cursor?.createdAt, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ sortRank, createdAt, id }) => [sortRank, createdAt, id]);
}

export function getEnrollmentTotals(
  database: Database,
  classId: string,
): Promise<EnrollmentTotals> {
  return queryRow(
    database,
    `SELECT
       count(*) FILTER (WHERE status <> 'cancelled') AS "enrolledCount",
       (SELECT count(*) FROM waitlist_entries WHERE class_id = $1) AS "waitlistCount",
       coalesce(
         sum(amount_minor - refunded_amount_minor) FILTER (WHERE payment_status = 'paid'), 0
       )::bigint AS "receivedMinor",
       coalesce(
         sum(amount_minor) FILTER (WHERE payment_status IN ('unpaid', 'failed', 'pay_at_class')), 0
       )::bigint AS "stillToPayMinor"
     FROM bookings
     WHERE class_id = $1 AND (status <> 'cancelled' OR payment_status = 'paid')`,
    [classId],
  );
}
