import type { Pool } from 'pg';
import { lockBooking, type BookingRow } from '../bookings/booking-repository.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  runInTransaction,
  type Database,
  type Transaction,
} from '../database/queries.js';
import type { PaymentReference, ProviderMethod, ProviderPayment } from './payment-provider.js';

export interface Payment extends ProviderPayment {
  bookingId: string;
  method: ProviderMethod;
  status:
    'open' | 'closed' | 'captured' | 'refunded' | 'manual_refund_required' | 'refunded_manually';
  checkoutId: string | null;
  checkoutUrl: string | null;
  captureId: string | null;
  refundedAmountMinor: number;
  appliedEventIds: string[];
}

export const PAYMENT_COLUMNS = `
  id,
  booking_id AS "bookingId",
  method,
  payee,
  amount_minor AS "amountMinor",
  currency,
  description,
  status,
  checkout_id AS "checkoutId",
  checkout_url AS "checkoutUrl",
  capture_id AS "captureId",
  refunded_amount_minor AS "refundedAmountMinor",
  applied_event_ids AS "appliedEventIds",
  created_at AS "createdAt"`;

export function getPayment(database: Database, paymentId: string): Promise<Payment> {
  return queryRow(database, `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`, [paymentId]);
}

/** Account deletion empties `payee`, and a refund can still fail or be made after that. */
export function findPayment(
  database: Database,
  { paymentId, checkoutId, captureId, payee }: PaymentReference,
): Promise<Payment | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PAYMENT_COLUMNS}
     FROM payments
     WHERE (id = $1 OR checkout_id = $2 OR capture_id = $3)
       AND (payee = coalesce($4, payee) OR payee = '')`,
    [paymentId, checkoutId, captureId, payee],
  );
}

/** Copies the teacher's current payee for the booking's method, and the class's title. */
export function insertPayment(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<Payment> {
  return queryRow(
    transaction,
    `INSERT INTO payments (
       booking_id, method, amount_minor, currency, created_at, status, description, payee
     )
     SELECT
       $1, $2, $3, $4, $5, 'open', classes.title,
       CASE $2 WHEN 'card' THEN stripe_account_id ELSE paypal_email END
     FROM classes
     JOIN teacher_profiles ON teacher_profiles.user_id = classes.teacher_id
     WHERE classes.id = $6
     RETURNING ${PAYMENT_COLUMNS}`,
    [
      booking.id,
      booking.paymentMethod,
      booking.amountMinor,
      booking.currency,
      now,
      booking.classId,
    ],
  );
}

export async function savePayment(transaction: Transaction, payment: Payment): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE payments
     SET status = $2, checkout_id = $3, checkout_url = $4, capture_id = $5, refunded_amount_minor = $6
     WHERE id = $1`,
    [
      payment.id,
      payment.status,
      payment.checkoutId,
      payment.checkoutUrl,
      payment.captureId,
      payment.refundedAmountMinor,
    ],
  );
}

export async function addAppliedEventId(
  database: Database,
  paymentId: string,
  eventId: string,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE payments SET applied_event_ids = array_append(applied_event_ids, $2) WHERE id = $1',
    [paymentId, eventId],
  );
}

/** Passes `operation` the payment and its booking as they are under the class's lock. */
export function runWithLockedPayment<Result>(
  pool: Pool,
  { id, bookingId }: Payment,
  operation: (transaction: Transaction, payment: Payment, booking: BookingRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    return operation(transaction, await getPayment(transaction, id), booking);
  });
}

/** Sums the manual refunds of the checkouts other than the booking's current one. */
export async function sumDuplicateRefundsDue(
  database: Database,
  booking: BookingRow,
): Promise<number> {
  const { dueMinor } = await queryRow<{ dueMinor: number }>(
    database,
    `SELECT coalesce(sum(amount_minor - refunded_amount_minor), 0)::bigint AS "dueMinor"
     FROM payments
     WHERE booking_id = $1 AND id IS DISTINCT FROM $2 AND status = 'manual_refund_required'`,
    [booking.id, booking.paymentId],
  );
  return dueMinor;
}

export async function settleManualRefunds(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE payments
     SET status = 'refunded_manually', refunded_amount_minor = amount_minor
     WHERE booking_id = $1 AND status = 'manual_refund_required'`,
    [bookingId],
  );
}
