import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { createPage, type Page } from '../http/pagination.js';
import type { MyBookingsQuery } from './booking-schemas.js';
import type { BookingState } from './booking-transitions.js';

/** A booking, with the fields of its class that the rules read. */
export interface BookingRow extends BookingState {
  id: string;
  classId: string;
  studentId: string;
  currency: string;
  createdAt: Date;
  teacherId: string;
  startsAt: Date;
  meetingUrl: string | null;
  classRevision: number;
}

export const BOOKING_COLUMNS = `
  bookings.id,
  bookings.class_id AS "classId",
  bookings.student_id AS "studentId",
  bookings.status,
  bookings.payment_method AS "paymentMethod",
  bookings.payment_status AS "paymentStatus",
  bookings.payment_id AS "paymentId",
  bookings.amount_minor AS "amountMinor",
  bookings.currency,
  bookings.refunded_amount_minor AS "refundedAmountMinor",
  bookings.duplicate_refund_due_minor AS "duplicateRefundDueMinor",
  bookings.cancellation_cause AS "cancellationCause",
  bookings.cancel_reason AS "cancelReason",
  bookings.created_at AS "createdAt",
  classes.teacher_id AS "teacherId",
  classes.starts_at AS "startsAt",
  classes.meeting_url AS "meetingUrl",
  classes.revision AS "classRevision"`;

const SELECT_BOOKINGS = `
  SELECT ${BOOKING_COLUMNS}
  FROM bookings
  JOIN classes ON classes.id = bookings.class_id`;

/** The query needs `bookings`, `classes` and the current time as `$2`. */
export const IS_UPCOMING_CONDITION = `(
  bookings.status <> 'cancelled'
  AND classes.starts_at + classes.duration_min * interval '1 minute' > $2
)`;

const SELECTION_BY_PERIOD = {
  upcoming: { isUpcoming: true, direction: 'ASC', cursorOperator: '>' },
  past: { isUpcoming: false, direction: 'DESC', cursorOperator: '<' },
};

export function findBooking(database: Database, bookingId: string): Promise<BookingRow | null> {
  return queryOptionalRow(database, `${SELECT_BOOKINGS} WHERE bookings.id = $1`, [bookingId]);
}

export function getBooking(database: Database, bookingId: string): Promise<BookingRow> {
  return queryRow(database, `${SELECT_BOOKINGS} WHERE bookings.id = $1`, [bookingId]);
}

/** Takes the lock of the booking's class, which guards the booking and its payments. */
export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingRow> {
  await executeStatement(
    transaction,
    `SELECT
     FROM classes
     WHERE id = (SELECT class_id FROM bookings WHERE id = $1)
     FOR NO KEY UPDATE`,
    [bookingId],
  );
  return getBooking(transaction, bookingId);
}

export function listClassBookings(database: Database, classId: string): Promise<BookingRow[]> {
  return queryRows(database, `${SELECT_BOOKINGS} WHERE bookings.class_id = $1`, [classId]);
}

export async function listStudentBookings(
  database: Database,
  studentId: string,
  { period, cursor, limit }: MyBookingsQuery,
  now: Date,
): Promise<Page<BookingRow>> {
  const { isUpcoming, direction, cursorOperator } = SELECTION_BY_PERIOD[period];
  const rows = await queryRows<BookingRow>(
    database,
    `${SELECT_BOOKINGS}
     WHERE bookings.student_id = $1
       AND ${IS_UPCOMING_CONDITION} = $3
       AND ($4::timestamptz IS NULL OR (classes.starts_at, bookings.id) ${cursorOperator} ($4, $5))
     ORDER BY classes.starts_at ${direction}, bookings.id ${direction}
     LIMIT $6`,
    [studentId, now, isUpcoming, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}

export async function saveBookingStates(
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE bookings
     SET status = state.status,
         payment_method = state."paymentMethod",
         payment_status = state."paymentStatus",
         payment_id = state."paymentId",
         refunded_amount_minor = state."refundedAmountMinor",
         duplicate_refund_due_minor = state."duplicateRefundDueMinor",
         cancellation_cause = state."cancellationCause",
         cancel_reason = state."cancelReason"
     FROM json_to_recordset($1) AS state (
       id uuid, status text, "paymentMethod" text, "paymentStatus" text, "paymentId" uuid,
       "refundedAmountMinor" bigint, "duplicateRefundDueMinor" bigint, "cancellationCause" text,
       "cancelReason" text
     )
     WHERE bookings.id = state.id`,
    [JSON.stringify(bookings)],
  );
}
