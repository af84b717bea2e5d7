import { executeStatement } from '../../src/database/queries.js';
import type { DemoContext } from './insert-demo-users.js';

/**
 * Gives each teacher a Stripe account, and each card or PayPal booking its capture.
 * The dev entry point loads both into the fake payment provider.
 */
export async function insertDemoPayments({ transaction }: DemoContext): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE teacher_profiles
     SET stripe_account_id = 'acct_' || md5(user_id::text), stripe_ready = true
     WHERE user_id IN (SELECT id FROM users WHERE is_teacher)`,
  );
  await executeStatement(
    transaction,
    `WITH inserted_payments AS (
       INSERT INTO payments (
         booking_id, method, payee, amount_minor, currency, description, status, checkout_id,
         capture_id, refunded_amount_minor, created_at
       )
       SELECT
         bookings.id,
         payment_method,
         CASE payment_method WHEN 'card' THEN stripe_account_id ELSE paypal_email END,
         amount_minor,
         bookings.currency,
         classes.title,
         CASE payment_status WHEN 'refunded' THEN 'refunded' ELSE 'captured' END,
         'checkout_' || md5(bookings.id::text),
         'capture_' || md5(bookings.id::text),
         refunded_amount_minor,
         bookings.created_at
       FROM bookings
       JOIN classes ON classes.id = bookings.class_id
       JOIN teacher_profiles ON teacher_profiles.user_id = classes.teacher_id
       WHERE payment_method IN ('card', 'paypal')
       RETURNING id, booking_id
     )
     UPDATE bookings
     SET payment_id = inserted_payments.id
     FROM inserted_payments
     WHERE bookings.id = inserted_payments.booking_id`,
  );
}
