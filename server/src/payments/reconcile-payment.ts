import { reconcilePaymentJob, type Reconciliation } from '../bookings/booking-jobs.js';
import { getBooking } from '../bookings/booking-repository.js';
import { isPaymentNeeded } from '../bookings/booking-transitions.js';
import type { AppContext } from '../context.js';
import { enqueueJob } from '../jobs/job.js';
import { getRetryTime } from '../jobs/retry-time.js';
import { getProvider, type CheckoutState } from './payment-provider.js';
import {
  getPayment,
  runWithLockedPayment,
  savePayment,
  type Payment,
} from './payment-repository.js';
import { applyCheckoutState } from './payment-service.js';
import { applyRefundState } from './refund-service.js';

/** Returns the payment if its booking does not need it and it is still open or still holds money. */
async function findUnsettledPayment(
  { pool }: AppContext,
  paymentId: string,
): Promise<Payment | null> {
  const payment = await getPayment(pool, paymentId);
  if (payment.status !== 'open' && payment.status !== 'captured') return null;
  // Read after the payment: a capture commits together with the booking that it confirms.
  const booking = await getBooking(pool, payment.bookingId);
  return isPaymentNeeded(booking, paymentId) ? null : payment;
}

async function closeCheckout(context: AppContext, openPayment: Payment): Promise<void> {
  const { method, checkoutId } = openPayment;
  const state: CheckoutState = checkoutId
    ? await getProvider(context.paymentProviders, method).closeCheckout(openPayment, checkoutId)
    : { status: 'closed' };
  await applyCheckoutState(context, openPayment, state);
  if (state.status !== 'closed' && state.status !== 'denied') return;

  await runWithLockedPayment(context.pool, openPayment, async (transaction, payment) => {
    if (payment.status === 'open') await savePayment(transaction, { ...payment, status: 'closed' });
  });
}

async function settlePayment(context: AppContext, payment: Payment): Promise<void> {
  if (payment.captureId === null) return closeCheckout(context, payment);
  const provider = getProvider(context.paymentProviders, payment.method);
  const state = await provider.refundCapture(payment, payment.captureId);
  await applyRefundState(context.pool, payment, state);
}

/** Enqueues its own retries: the job runner stops after 25 attempts, and a refund must not. */
export async function reconcilePayment(
  context: AppContext,
  { paymentId, retryCount = 0 }: Reconciliation,
): Promise<void> {
  const payment = await findUnsettledPayment(context, paymentId);
  if (!payment) return;
  try {
    await settlePayment(context, payment);
  } catch (error) {
    context.logger.error({ err: error, paymentId, retryCount }, 'payment not reconciled');
  }
  if (!(await findUnsettledPayment(context, paymentId))) return;

  await enqueueJob(
    context.pool,
    reconcilePaymentJob,
    { paymentId, retryCount: retryCount + 1 },
    { runAt: getRetryTime(retryCount), key: paymentId },
  );
}
