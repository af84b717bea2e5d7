import { queryRowsUnprepared, type Database } from '../database/queries.js';
import type { PaymentMethod } from '../money/payment-methods.js';
import type { EarningsTotals, MonthRange } from './earnings-schemas.js';

export interface ClassEarningsRow extends EarningsTotals {
  startsAt: Date;
  timeZone: string;
  currency: string;
  paymentMethod: PaymentMethod;
}

export interface BookingEarningsRow extends ClassEarningsRow {
  bookingId: string;
  classTitle: string;
  studentName: string;
}

/**
 * Cash is read from the booking. Card and PayPal are read from `payments`, which also holds the
 * captures that arrived after a cancellation or a change of method.
 * The time range is a day wider than the months on both sides, and the caller trims it: PostgreSQL
 * does not know every zone name that a class can have.
 */
const FROM_ENTRIES = `
  FROM classes
  JOIN bookings ON bookings.class_id = classes.id
  CROSS JOIN LATERAL (
    SELECT
      'cash' AS method,
      CASE payment_status WHEN 'pay_at_class' THEN 0 ELSE amount_minor END AS received_minor,
      refunded_amount_minor AS refunded_minor,
      CASE payment_status WHEN 'pay_at_class' THEN amount_minor ELSE 0 END AS to_collect_minor,
      CASE payment_status WHEN 'manual_refund_required' THEN 'manual' ELSE 'none' END AS refund_kind
    WHERE payment_method = 'cash' AND payment_status <> 'unpaid'
    UNION ALL
    SELECT
      payments.method,
      payments.amount_minor,
      payments.refunded_amount_minor,
      0,
      CASE
        WHEN payments.status = 'manual_refund_required' THEN 'manual'
        WHEN bookings.payment_status = 'paid' AND bookings.payment_id = payments.id THEN 'none'
        ELSE 'automatic'
      END
    FROM payments
    WHERE payments.booking_id = bookings.id AND payments.capture_id IS NOT NULL
  ) AS entries
  WHERE classes.teacher_id = $1
    AND classes.status IN ('published', 'cancelled', 'completed')
    AND classes.starts_at >= ($2 || '-01T00:00Z')::timestamptz - interval '24 hours'
    AND classes.starts_at < ($3 || '-01T00:00Z')::timestamptz + 32 * interval '24 hours'`;

const ENTRY_TOTAL_COLUMNS = `
  classes.starts_at AS "startsAt",
  classes.time_zone AS "timeZone",
  classes.currency,
  entries.method AS "paymentMethod",
  sum(received_minor)::bigint AS "receivedMinor",
  sum(refunded_minor)::bigint AS "refundedMinor",
  coalesce(
    sum(received_minor - refunded_minor) FILTER (WHERE refund_kind <> 'none'), 0
  )::bigint AS "refundDueMinor",
  coalesce(
    sum(received_minor - refunded_minor) FILTER (WHERE refund_kind = 'manual'), 0
  )::bigint AS "manualRefundDueMinor",
  coalesce(
    sum(received_minor - refunded_minor) FILTER (WHERE refund_kind = 'none'), 0
  )::bigint AS "netMinor",
  sum(to_collect_minor)::bigint AS "cashToCollectMinor"`;

/** One row for each class and payment method. */
export function listClassEarnings(
  database: Database,
  teacherId: string,
  { firstMonth, lastMonth }: MonthRange,
): Promise<ClassEarningsRow[]> {
  return queryRowsUnprepared(
    database,
    `SELECT ${ENTRY_TOTAL_COLUMNS} ${FROM_ENTRIES}
     GROUP BY classes.id, entries.method`,
    [teacherId, firstMonth, lastMonth],
  );
}

/** One row for each booking and payment method, in the order of the classes' starts. */
export function listBookingEarnings(
  database: Database,
  teacherId: string,
  { firstMonth, lastMonth }: MonthRange,
): Promise<BookingEarningsRow[]> {
  return queryRowsUnprepared(
    database,
    `SELECT
       bookings.id AS "bookingId",
       classes.title AS "classTitle",
       (SELECT display_name FROM users WHERE id = bookings.student_id) AS "studentName",
       ${ENTRY_TOTAL_COLUMNS} ${FROM_ENTRIES}
     GROUP BY classes.id, bookings.id, entries.method
     ORDER BY classes.starts_at, classes.id, bookings.created_at, bookings.id, entries.method`,
    [teacherId, firstMonth, lastMonth],
  );
}
