import { runOnce } from 'graphile-worker';
import { describe, expect, it, vi } from 'vitest';
import { jobHandlers } from '../../src/job-handlers.js';
import { createRunnerOptions } from '../../src/jobs/job-runner.js';
import { createPaymentProviders } from '../../src/payments/payment-config.js';
import {
  createTestBooking,
  fetchBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { ONLINE_CLASS_FIELDS } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createPendingBooking,
  postCheckout,
  submitProviderPage,
  submitWithoutCallbacks,
} from '../support/payment-factories.js';
import { cancelBooking } from '../support/requests.js';
import { advanceTime, server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

const { stripe, paypal, webhooks, setFaults, environment } = server.provider;

/** New adapters stand for a restarted server, which keeps only what PostgreSQL holds. */
function runJobsAfterRestart() {
  const context = { ...server.context, paymentProviders: createPaymentProviders(environment) };
  return runOnce(createRunnerOptions(context, jobHandlers));
}

describe('the payment timeout', () => {
  it.each([
    [899, { status: 'pending_payment', class: { enrolledCount: 1 } }],
    [900, { status: 'cancelled', paymentStatus: 'unpaid', class: { enrolledCount: 0 } }],
  ])('after %i seconds leaves an abandoned booking as %j', async (seconds, expectedBooking) => {
    const { student, booking } = await createPendingBooking('card');

    await runJobsAfter({ seconds });

    expect(await fetchBooking(student, booking)).toMatchObject(expectedBooking);
  });

  it('closes the checkout, so that Pay after 20 minutes charges nothing', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    await runJobsAfter({ minutes: 15 });
    advanceTime({ minutes: 5 });

    await submitProviderPage(url);

    expect(stripe.sessions[0].status).toBe('expired');
    expect((await fetchBooking(student, booking)).cancellationCause).toBe('expired');
  });

  it('prevents the capture of a PayPal order even before the job has run', async () => {
    const { url } = await createPendingBooking('paypal');
    advanceTime({ minutes: 20 });

    await submitProviderPage(url);

    expect(paypal.orders[0].status).toBe('APPROVED');
  });

  it('stops polling an approved PayPal order once PayPal has deleted it', async () => {
    const { url } = await createPendingBooking('paypal');
    await submitWithoutCallbacks(url);
    await runJobsAfter({ minutes: 15 });

    await runJobsAfter({ hours: 6 });

    const { rows } = await server.pool.query('SELECT status FROM payments');
    expect(rows).toEqual([{ status: 'closed' }]);
  });

  it('makes resuming the checkout return booking_expired', async () => {
    const { student, booking } = await createPendingBooking('card');
    advanceTime({ minutes: 15 });

    expect((await postCheckout(student, booking)).body.code).toBe('booking_expired');
  });

  it('confirms a booking whose webhook was lost, also after a restart', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    advanceTime({ minutes: 5 });
    await submitWithoutCallbacks(url);
    advanceTime({ minutes: 10 });

    await runJobsAfterRestart();

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
    });
  });

  it.each([
    [14, 'pending_payment'],
    [15, 'cancelled'],
  ])('after %i minutes leaves a PENDING capture %s with no link', async (minutes, status) => {
    const { student, booking, url } = await createPendingBooking('paypal', ONLINE_CLASS_FIELDS);
    await submitProviderPage(url, { outcome: 'PENDING' });

    await runJobsAfter({ minutes });

    expect(await fetchBooking(student, booking)).toMatchObject({ status, meetingUrl: null });
  });
});

describe('a payment that succeeds after its booking was cancelled', () => {
  it('is refunded once and notified, while the next student keeps the last seat', async () => {
    const { student, yogaClass, booking, url } = await createPendingBooking('card', {
      capacity: 1,
    });
    await submitWithoutCallbacks(url);
    setFaults(() => 'outage');
    await runJobsAfter({ minutes: 15 });
    setFaults();
    advanceTime({ minutes: 1 });
    const nextStudent = await createTestStudent();
    const nextBooking = await createTestBooking(nextStudent, yogaClass);
    advanceTime({ minutes: 1 });

    await webhooks.deliver(webhooks.getLatest('checkout.session.completed'));
    await server.runDueJobs();

    expect(await fetchBooking(nextStudent, nextBooking)).toMatchObject({
      status: 'confirmed',
      class: { enrolledCount: 1 },
    });
    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
    });
    expect(stripe.sessions[0].refunds).toMatchObject([{ amount: 1800 }]);
    expect(await fetchNotifications(student, 'booking_cancelled')).toMatchObject([
      { details: { cancellationCause: 'late_payment' } },
      { details: { cancellationCause: 'payment_expired' } },
    ]);
  });

  it('is found by polling when a PENDING capture completes days later with no webhook', async () => {
    const { student, booking, url } = await createPendingBooking('paypal');
    await submitProviderPage(url, { outcome: 'PENDING' });
    await runJobsAfter({ minutes: 15 });
    await runJobsAfter({ days: 2 });
    webhooks.isPaused = true;
    await paypal.setCaptureStatus(paypal.orders[0], 'COMPLETED');

    await runJobsAfter({ hours: 1 });

    expect(paypal.orders[0].refundedAmountMinor).toBe(1800);
    expect((await fetchBooking(student, booking)).paymentStatus).toBe('refunded');
  });
});

describe('cancelling a pending booking', () => {
  it('is allowed after the cutoff and closes the checkout', async () => {
    vi.setSystemTime('2027-06-12T05:00:00Z');
    const { student, booking } = await createPendingBooking('card');

    await cancelBooking(student, booking).expect(200);
    await server.runDueJobs();

    expect(stripe.sessions[0].status).toBe('expired');
  });

  it('refunds a payment whose webhook was lost', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    await submitWithoutCallbacks(url);

    await cancelBooking(student, booking);
    await server.runDueJobs();

    expect((await fetchBooking(student, booking)).paymentStatus).toBe('refunded');
  });
});
