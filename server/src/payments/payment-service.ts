import { applyBookingEvent } from '../bookings/apply-booking-event.js';
import { getBooking, lockBooking, type BookingRow } from '../bookings/booking-repository.js';
import { isPaymentNeeded, type BookingEvent } from '../bookings/booking-transitions.js';
import { reconcilePaymentJob } from '../bookings/booking-jobs.js';
import { getPaymentDeadline } from '../classes/booking-summary.js';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { enqueueJob } from '../jobs/job.js';
import { getProvider, type Capture, type CheckoutState } from './payment-provider.js';
import {
  getPayment,
  runWithLockedPayment,
  savePayment,
  type Payment,
} from './payment-repository.js';

export function isAwaitingPayment(booking: BookingRow, paymentId: string, now: Date): boolean {
  return (
    booking.status === 'pending_payment' &&
    booking.paymentId === paymentId &&
    now < getPaymentDeadline(booking.createdAt)
  );
}

async function commitBookingEvent(
  { pool }: AppContext,
  bookingId: string,
  event: BookingEvent,
): Promise<void> {
  await runInTransaction(pool, async (transaction) =>
    applyBookingEvent(transaction, await lockBooking(transaction, bookingId), event),
  );
}

/** Records a capture once, whoever reports it: a webhook, the return page or a job. */
async function confirmPayment(
  { pool, logger }: AppContext,
  reportedPayment: Payment,
  capture: Capture,
): Promise<void> {
  const { id: paymentId, amountMinor, currency } = reportedPayment;
  if (capture.amountMinor !== amountMinor || capture.currency !== currency) {
    logger.error({ paymentId, capture }, 'capture differs from the payment in amount or currency');
    return;
  }
  await runWithLockedPayment(pool, reportedPayment, async (transaction, payment, booking) => {
    if (payment.captureId !== null) return;
    await savePayment(transaction, {
      ...payment,
      status: 'captured',
      captureId: capture.captureId,
    });
    const updatedBooking = await applyBookingEvent(transaction, booking, {
      type: 'payment_succeeded',
      paymentId,
      paymentMethod: payment.method,
    });
    if (isPaymentNeeded(updatedBooking, paymentId)) return;
    await enqueueJob(transaction, reconcilePaymentJob, { paymentId });
  });
}

async function captureApprovedPayment(context: AppContext, payment: Payment): Promise<void> {
  const booking = await getBooking(context.pool, payment.bookingId);
  if (!payment.checkoutId || !isAwaitingPayment(booking, payment.id, new Date())) return;
  const provider = getProvider(context.paymentProviders, payment.method);
  const state = await provider.captureCheckout?.(payment, payment.checkoutId);
  if (state && state.status !== 'approved') await applyCheckoutState(context, payment, state);
}

/** Safe to call with the same state twice, and with states out of order. */
export async function applyCheckoutState(
  context: AppContext,
  payment: Payment,
  state: CheckoutState,
): Promise<void> {
  const { id: paymentId, bookingId } = payment;
  switch (state.status) {
    case 'paid':
      return confirmPayment(context, payment, state.capture);
    case 'approved':
      return captureApprovedPayment(context, payment);
    case 'declined':
      return commitBookingEvent(context, bookingId, { type: 'payment_declined', paymentId });
    case 'denied':
      return commitBookingEvent(context, bookingId, { type: 'payment_denied', paymentId });
    default:
      return;
  }
}

/** Asks the provider for the state of an uncaptured checkout, and applies it. */
export async function syncCheckout(context: AppContext, payment: Payment): Promise<void> {
  if (payment.checkoutId === null || payment.captureId !== null) return;
  const provider = getProvider(context.paymentProviders, payment.method);
  const state = await provider.getCheckoutState(payment, payment.checkoutId);
  await applyCheckoutState(context, payment, state);
}

/** For callers that continue without an answer: `reconcilePayment` finds any capture they miss. */
export async function trySyncCheckout(context: AppContext, payment: Payment): Promise<void> {
  try {
    await syncCheckout(context, payment);
  } catch (error) {
    context.logger.warn({ err: error, paymentId: payment.id }, 'checkout state unavailable');
  }
}

export async function expirePendingBooking(context: AppContext, bookingId: string): Promise<void> {
  const { status, paymentId } = await getBooking(context.pool, bookingId);
  if (status !== 'pending_payment') return;
  // The success webhook can be lost. Once this confirms the booking, expiry no longer applies.
  if (paymentId) await trySyncCheckout(context, await getPayment(context.pool, paymentId));
  await commitBookingEvent(context, bookingId, { type: 'payment_expired' });
}
