import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import type { PaymentMethod } from '../money/payment-methods.js';
import type { BookingSummaryRow } from './booking-summary.js';

type ActiveBooking = BookingSummaryRow & { studentId: string };

const SELECT_ACTIVE_BOOKINGS = `
  SELECT
    id,
    student_id AS "studentId",
    status,
    payment_method AS "paymentMethod",
    payment_status AS "paymentStatus",
    created_at AS "createdAt"
  FROM bookings
  WHERE class_id = $1 AND status <> 'cancelled'`;

export function listActiveBookings(database: Database, classId: string): Promise<ActiveBooking[]> {
  return queryRows(database, SELECT_ACTIVE_BOOKINGS, [classId]);
}

export function findActiveBooking(
  database: Database,
  classId: string,
  studentId: string,
): Promise<ActiveBooking | null> {
  return queryOptionalRow(database, `${SELECT_ACTIVE_BOOKINGS} AND student_id = $2`, [
    classId,
    studentId,
  ]);
}

/** Cancelled bookings count. */
export async function hasBookings(database: Database, classId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    'SELECT id FROM bookings WHERE class_id = $1 LIMIT 1',
    [classId],
  );
  return row !== null;
}

export async function findLastPaymentMethod(
  database: Database,
  studentId: string,
): Promise<PaymentMethod | null> {
  const row = await queryOptionalRow<{ paymentMethod: PaymentMethod }>(
    database,
    `SELECT payment_method AS "paymentMethod"
     FROM bookings
     WHERE student_id = $1 AND payment_method IS NOT NULL
     ORDER BY created_at DESC
     LIMIT 1`,
    [studentId],
  );
  return row?.paymentMethod ?? null;
}

/** Attendance opens before the start, so a class can be postponed after it was recorded. */
export async function clearAttendance(transaction: Transaction, classId: string): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE bookings
     SET status = 'confirmed'
     WHERE class_id = $1 AND status IN ('attended', 'no_show')`,
    [classId],
  );
}
