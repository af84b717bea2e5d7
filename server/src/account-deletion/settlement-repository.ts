import { BOOKING_COLUMNS, type BookingRow } from '../bookings/booking-repository.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../database/queries.js';

export interface ManualRefund extends BookingRow {
  classTitle: string;
  studentName: string;
}

/** The ids of the bookings that user `$1` made or received. */
export const SELECT_BOOKING_IDS = `
  SELECT id FROM bookings WHERE student_id = $1
  UNION ALL
  SELECT bookings.id FROM bookings JOIN classes ON classes.id = class_id WHERE teacher_id = $1`;

/** Whether a checkout is still open, or an automatic refund is still to be made. */
export async function hasUnsettledPayments(database: Database, userId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT payments.id
     FROM payments
     JOIN bookings ON bookings.id = payments.booking_id
     WHERE bookings.id IN (${SELECT_BOOKING_IDS})
       AND payments.status IN ('open', 'captured')
       AND (bookings.payment_id, bookings.payment_status) IS DISTINCT FROM (payments.id, 'paid')
     LIMIT 1`,
    [userId],
  );
  return row !== null;
}

export function listManualRefunds(database: Database, userId: string): Promise<ManualRefund[]> {
  return queryRows(
    database,
    `SELECT ${BOOKING_COLUMNS}, classes.title AS "classTitle", users.display_name AS "studentName"
     FROM bookings
     JOIN classes ON classes.id = bookings.class_id
     JOIN users ON users.id = bookings.student_id
     WHERE bookings.id IN (${SELECT_BOOKING_IDS})
       AND (payment_status = 'manual_refund_required' OR duplicate_refund_due_minor > 0)
     ORDER BY classes.starts_at, bookings.created_at`,
    [userId],
  );
}

export async function insertContact(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO deleted_account_contacts (user_id, email)
     SELECT id, email FROM users WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );
}

export function findContact(database: Database, userId: string): Promise<{ email: string } | null> {
  return queryOptionalRow(
    database,
    'SELECT email FROM deleted_account_contacts WHERE user_id = $1',
    [userId],
  );
}

export async function eraseContactAndPayees(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM deleted_account_contacts WHERE user_id = $1', [
    userId,
  ]);
  await executeStatement(
    database,
    `UPDATE payments
     SET payee = '', checkout_url = NULL
     FROM bookings
     JOIN classes ON classes.id = bookings.class_id
     WHERE bookings.id = payments.booking_id AND classes.teacher_id = $1`,
    [userId],
  );
}
