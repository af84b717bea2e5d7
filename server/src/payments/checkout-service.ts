import { applyBookingEvent } from '../bookings/apply-booking-event.js';
import { lockBooking, type BookingRow } from '../bookings/booking-repository.js';
import { getBookingAs, getMyBooking } from '../bookings/booking-service.js';
import { getPaymentDeadline, isConfirmedStatus } from '../classes/booking-summary.js';
import { getVisibleClass } from '../classes/class-access.js';
import { assertPaymentMethodAvailable } from '../classes/class-payment-methods.js';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import type { PaymentMethod } from '../money/payment-methods.js';
import { getProvider } from './payment-provider.js';
import {
  getPayment,
  insertPayment,
  runWithLockedPayment,
  savePayment,
  type Payment,
} from './payment-repository.js';
import type { Checkout } from './payment-schemas.js';
import { isAwaitingPayment } from './payment-service.js';

function assertPayable({ id, status, cancellationCause, createdAt }: BookingRow, now: Date): void {
  const deadline = getPaymentDeadline(createdAt);
  if (now >= deadline) {
    throw new ApiError('booking_expired', `paymentDeadline was ${deadline.toISOString()}`);
  }
  if (status === 'cancelled') {
    const message = `Booking ${id} is cancelled (cancellationCause ${String(cancellationCause)})`;
    throw new ApiError('booking_state_conflict', message);
  }
}

/** Returns the payment that the student should complete, or null when the booking needs none. */
function preparePayment(
  { pool, paymentProviders }: AppContext,
  bookingId: string,
  requestedMethod: PaymentMethod | undefined,
): Promise<Payment | null> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date();
    let booking = await lockBooking(transaction, bookingId);
    const paymentMethod = requestedMethod ?? booking.paymentMethod;
    if (isConfirmedStatus(booking.status) || paymentMethod === null) return null;
    assertPayable(booking, now);

    if (paymentMethod !== booking.paymentMethod || booking.paymentId === null) {
      const yogaClass = await getVisibleClass(transaction, booking.studentId, booking.classId);
      assertPaymentMethodAvailable(paymentMethod, yogaClass, paymentProviders);
      const event = { type: 'method_changed', paymentMethod } as const;
      booking = await applyBookingEvent(transaction, booking, event);
    }
    if (paymentMethod === 'cash') return null;

    const payment = booking.paymentId
      ? await getPayment(transaction, booking.paymentId)
      : await insertPayment(transaction, booking, now);
    await applyBookingEvent(transaction, booking, {
      type: 'checkout_opened',
      paymentId: payment.id,
    });
    return payment;
  });
}

/**
 * Returns the URL only once it is stored and the booking still awaits it. So nobody can pay a
 * checkout that `reconcilePayment` cannot close.
 */
async function createCheckoutUrl(context: AppContext, newPayment: Payment): Promise<string | null> {
  const { pool, paymentProviders, publicUrl, logger } = context;
  const paymentId = newPayment.id;
  const checkout = await getProvider(paymentProviders, newPayment.method)
    .createCheckout(newPayment, `${publicUrl}/payments/${paymentId}/return`)
    .catch((error: unknown) => {
      logger.error({ err: error, paymentId }, 'checkout not created');
      return null;
    });

  const result = await runWithLockedPayment(
    pool,
    newPayment,
    async (transaction, payment, booking) => {
      // A concurrent request can have stored the same checkout.
      const { checkoutId, checkoutUrl } = checkout ?? payment;
      if (checkoutUrl) await savePayment(transaction, { ...payment, checkoutId, checkoutUrl });
      else await applyBookingEvent(transaction, booking, { type: 'payment_denied', paymentId });
      return { checkoutUrl, isAwaited: isAwaitingPayment(booking, paymentId, new Date()) };
    },
  );
  if (!result.checkoutUrl) {
    throw new ApiError(
      'payment_failed',
      `The provider created no checkout for payment ${paymentId}`,
    );
  }
  return result.isAwaited ? result.checkoutUrl : null;
}

/** Creates or resumes a pending booking's checkout, after changing its method if one is given. */
export async function openCheckout(
  context: AppContext,
  userId: string,
  bookingId: string,
  paymentMethod: PaymentMethod | undefined,
): Promise<Checkout> {
  await getBookingAs(context.pool, 'student', userId, bookingId);
  const payment = await preparePayment(context, bookingId, paymentMethod);
  const url = payment && (payment.checkoutUrl ?? (await createCheckoutUrl(context, payment)));
  return { url, booking: await getMyBooking(context.pool, userId, bookingId) };
}
