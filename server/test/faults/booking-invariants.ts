import { expect } from 'vitest';
import { server } from '../support/test-server.js';
import { buildSeatCounts, countSeats, listOfferHolderIds } from '../waitlist/waitlist-factories.js';

/** The counters equal their rows and fit the capacity, and the first entries hold the free seats. */
export async function assertSeatInvariants() {
  const { rows: classes } = await server.pool.query(
    `SELECT
       id,
       capacity,
       ARRAY(
         SELECT student_id FROM waitlist_entries WHERE class_id = classes.id ORDER BY sequence_number
       ) AS "waitingIds"
     FROM classes`,
  );
  for (const { id, capacity, waitingIds } of classes) {
    const seats = await countSeats({ id });
    expect(seats).toEqual(buildSeatCounts(seats));
    expect(seats.enrolledCount + seats.offeredCount).toBeLessThanOrEqual(capacity);
    expect(await listOfferHolderIds({ id })).toEqual(
      waitingIds.slice(0, capacity - seats.enrolledCount),
    );
  }
}

/** Read from the providers' records instead of the server's. */
export function listCaptures() {
  const { stripe, paypal } = server.provider;
  const cardCaptures = stripe.sessions
    .filter(({ status }) => status === 'complete')
    .map(({ id, amount, refunds }) => ({
      id,
      amountMinor: amount,
      refundedAmountMinor: refunds.reduce((sum, refund) => sum + refund.amount, 0),
    }));
  return [...cardCaptures, ...paypal.orders.filter(({ capture }) => capture)];
}

/**
 * A capture is kept for an active booking, or when its student deleted the account after the
 * cutoff of a class that was not cancelled. Every other capture is refunded, in full and once.
 */
export async function assertMoneyInvariants() {
  const { rows: paidBookings } = await server.pool.query(
    `SELECT
       payments.checkout_id AS "checkoutId",
       bookings.status <> 'cancelled' AND students.deleted_at IS NULL AS "isActive",
       bookings.cancellation_cause = 'student'
         AND students.deleted_at > classes.starts_at - interval '12 hours' AS "isForfeited",
       classes.status AS "classStatus"
     FROM bookings
     JOIN payments ON payments.id = bookings.payment_id
     JOIN classes ON classes.id = bookings.class_id
     JOIN users AS students ON students.id = bookings.student_id
     WHERE bookings.status <> 'cancelled' OR bookings.payment_status = 'paid'`,
  );
  const captures = listCaptures();
  for (const { checkoutId, isActive, isForfeited, classStatus } of paidBookings) {
    expect(isActive || isForfeited).toBe(true);
    expect(classStatus).toBe('published');
    expect(captures.map(({ id }) => id)).toContain(checkoutId);
  }
  for (const { id, amountMinor, refundedAmountMinor } of captures) {
    const isKept = paidBookings.some(({ checkoutId }) => checkoutId === id);
    expect(refundedAmountMinor).toBe(isKept ? 0 : amountMinor);
  }
}
