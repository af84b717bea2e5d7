import { getBooking, type BookingRow } from '../bookings/booking-repository.js';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { renderStatusPage, type PageStatus } from '../pages/render-status-page.js';
import { findPayment } from './payment-repository.js';
import { trySyncCheckout } from './payment-service.js';
import { syncStripeAccount } from './payout-service.js';

const PAYOUTS_APP_PATH = 'payouts';

const PAGE_STATUSES = {
  booked: {
    tone: 'success',
    title: 'You’re booked',
    message: 'Your spot is confirmed. You’ll find the details in the app.',
  },
  waiting: {
    tone: 'warning',
    title: 'Waiting for payment',
    message: 'We haven’t received your payment yet. You can follow or finish it in the app.',
  },
  failed: {
    tone: 'danger',
    title: 'Payment failed',
    message: 'Your payment didn’t go through. Try again or choose another way to pay in the app.',
  },
  expired: {
    tone: 'warning',
    title: 'This booking expired',
    message: 'The time to pay ran out. If you were charged, you’ll be refunded in full.',
  },
  cancelled: {
    tone: 'danger',
    title: 'This booking was cancelled',
    message: 'If you were charged, you’ll be refunded in full.',
  },
  payoutsReady: {
    tone: 'success',
    title: 'Card payments are ready',
    message: 'Students can now pay you by card.',
  },
  payoutsIncomplete: {
    tone: 'warning',
    title: 'Card payments aren’t ready yet',
    message: 'Stripe needs more details, or is still checking them. You can continue in the app.',
  },
  linkExpired: {
    tone: 'warning',
    title: 'This link has expired',
    message: 'Continue your card setup in the app to get a new one.',
  },
} satisfies Record<string, PageStatus>;

function getBookingPageStatus({
  status,
  paymentStatus,
  cancellationCause,
}: BookingRow): PageStatus {
  if (cancellationCause === 'expired') return PAGE_STATUSES.expired;
  if (cancellationCause === 'payment_failed') return PAGE_STATUSES.failed;
  if (status === 'cancelled') return PAGE_STATUSES.cancelled;
  if (paymentStatus === 'failed') return PAGE_STATUSES.failed;
  return status === 'pending_payment' ? PAGE_STATUSES.waiting : PAGE_STATUSES.booked;
}

/** Reaching this page proves nothing, so it asks the provider. It is public and names nobody. */
export async function renderCheckoutReturnPage(
  context: AppContext,
  paymentId: string,
): Promise<string> {
  const payment = await findPayment(context.pool, { paymentId });
  if (!payment) throw new ApiError('not_found', `Payment ${paymentId} does not exist`);
  if (payment.status === 'open') await trySyncCheckout(context, payment);
  const booking = await getBooking(context.pool, payment.bookingId);
  return renderStatusPage(getBookingPageStatus(booking), `bookings/${booking.id}`);
}

export async function renderOnboardingReturnPage(
  context: AppContext,
  accountId: string,
): Promise<string> {
  const stripeReady = await syncStripeAccount(context, accountId).catch((error: unknown) => {
    // The teacher must still get back to the app, which asks Stripe again.
    if (error instanceof ApiError && error.code === 'provider_unavailable') return false;
    throw error;
  });
  const status = stripeReady ? PAGE_STATUSES.payoutsReady : PAGE_STATUSES.payoutsIncomplete;
  return renderStatusPage(status, PAYOUTS_APP_PATH);
}

/** A new link goes only to the signed-in teacher, so this page does not issue one. */
export function renderOnboardingExpiredPage(): string {
  return renderStatusPage(PAGE_STATUSES.linkExpired, PAYOUTS_APP_PATH);
}
