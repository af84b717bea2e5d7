import { describe, expect, it, vi } from 'vitest';
import { createPaymentProviders } from '../../src/payments/payment-config.js';
import { fetchBooking, fetchNotifications } from '../support/booking-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createOnboardedTeacher,
  createPaidBooking,
  createPaidClass,
  openTestCheckout,
  submitProviderPage,
} from '../support/payment-factories.js';
import { cancelBooking, cancelClass } from '../support/requests.js';
import { server } from '../support/test-server.js';

const { stripe, paypal, webhooks, requests, setFaults, environment } = server.provider;

const isStripeRefund = ({ method, path }) => method === 'POST' && path === '/v1/refunds';

/** The refund job is enqueued and has not run. */
async function createCancelledBooking(paymentMethod, fields = {}) {
  const { teacher, student, booking } = await createPaidBooking(paymentMethod, fields);
  await cancelBooking(student, booking).expect(200);
  const fetchPaymentStatus = async () => (await fetchBooking(student, booking)).paymentStatus;
  return { teacher, student, booking, fetchPaymentStatus };
}

function shortenStripeRefundTimeout() {
  const { card } = createPaymentProviders({ ...environment, STRIPE_TIMEOUT_MS: '1000' });
  vi.spyOn(server.context.paymentProviders.card, 'refundCapture').mockImplementation(
    card.refundCapture,
  );
}

describe.each(['card', 'paypal'])('a %s refund', (paymentMethod) => {
  it('is refund_pending while the provider is unavailable', async () => {
    const { fetchPaymentStatus } = await createCancelledBooking(paymentMethod);
    setFaults(() => 'outage');

    await server.runDueJobs();

    expect(await fetchPaymentStatus()).toBe('refund_pending');
  });

  it('completes after 30 failed attempts', async () => {
    const { fetchPaymentStatus } = await createCancelledBooking(paymentMethod);
    setFaults(() => 'outage');
    for (let attempt = 0; attempt < 30; attempt += 1) await runJobsAfter({ hours: 1 });
    setFaults();

    await runJobsAfter({ hours: 1 });

    expect(await fetchPaymentStatus()).toBe('refunded');
  });

  it("completes in full after the teacher's account is deleted", async () => {
    const { teacher, student, booking } = await createCancelledBooking(paymentMethod);
    await teacher.api.delete('/me').expect(204);
    webhooks.isPaused = true;

    await server.runDueJobs();

    expect(await fetchBooking(student, booking)).toMatchObject({
      paymentStatus: 'refunded',
      refundedAmountMinor: 1800,
    });
  });
});

describe('a Stripe refund', () => {
  it('is made once for each of three bookings when the second call times out', async () => {
    const teacher = await createOnboardedTeacher();
    const yogaClass = await createPaidClass(teacher);
    const checkouts = await Promise.all([1, 2, 3].map(() => openTestCheckout(yogaClass, 'card')));
    await Promise.all(checkouts.map(({ url }) => submitProviderPage(url)));
    webhooks.isPaused = true;
    shortenStripeRefundTimeout();
    setFaults((request) =>
      request === requests.filter(isStripeRefund)[1] ? 'timeout' : undefined,
    );

    await cancelClass(teacher, yogaClass);
    await server.runDueJobs();
    await runJobsAfter({ minutes: 1 });

    const { items } = (await teacher.api.get(`/classes/${yogaClass.id}/bookings`)).body;
    const expectedSession = { accountId: teacher.stripeAccountId, refunds: [{ amount: 1800 }] };
    expect(items).toMatchObject(Array(3).fill({ status: 'cancelled', paymentStatus: 'refunded' }));
    expect(stripe.sessions).toMatchObject(Array(3).fill(expectedSession));
    expect(JSON.stringify(requests)).not.toContain('application_fee');
  });

  it('equals the price and the charge for 2500 JPY', async () => {
    await createCancelledBooking('card', { priceMinor: 2500, currency: 'JPY' });

    await server.runDueJobs();

    expect(stripe.sessions).toMatchObject([
      { currency: 'jpy', amount: 2500, refunds: [{ amount: 2500 }] },
    ]);
  });

  it('is not requested again while it stays pending for days', async () => {
    const { fetchPaymentStatus } = await createCancelledBooking('card');
    stripe.newRefundStatus = 'pending';
    await server.runDueJobs();

    await runJobsAfter({ days: 2 });

    expect(requests.filter(isStripeRefund)).toHaveLength(1);
    expect(await fetchPaymentStatus()).toBe('refund_pending');
  });

  it.each([
    ['succeeded', 'refunded'],
    ['failed', 'manual_refund_required'],
  ])('that was pending and has %s with no webhook is %s', async (status, expectedStatus) => {
    const { fetchPaymentStatus } = await createCancelledBooking('card');
    stripe.newRefundStatus = 'pending';
    await server.runDueJobs();
    stripe.sessions[0].refunds[0].status = status;

    await runJobsAfter({ hours: 1 });

    expect(await fetchPaymentStatus()).toBe(expectedStatus);
  });

  it('becomes manual when the bank fails it later', async () => {
    const { fetchPaymentStatus } = await createCancelledBooking('card');
    await server.runDueJobs();
    const [session] = stripe.sessions;

    await stripe.updateRefund(session, session.refunds[0], 'failed');
    await webhooks.deliver(webhooks.getLatest('refund.created'));

    expect(await fetchPaymentStatus()).toBe('manual_refund_required');
  });

  it('stays returned when its failure event is repeated', async () => {
    const { teacher, booking, fetchPaymentStatus } = await createCancelledBooking('card');
    stripe.newRefundStatus = 'failed';
    await server.runDueJobs();
    await teacher.api.post(`/bookings/${booking.id}/refund-returned`).expect(200);

    await webhooks.deliver(webhooks.getLatest('refund.created'));

    expect(await fetchPaymentStatus()).toBe('refunded');
  });

  it('becomes manual when the teacher has disconnected the account', async () => {
    const { teacher, fetchPaymentStatus } = await createCancelledBooking('card');
    await stripe.deauthorizeAccount(teacher.stripeAccountId);

    await server.runDueJobs();

    expect(await fetchPaymentStatus()).toBe('manual_refund_required');
  });
});

describe('a PayPal refund that is refused', () => {
  const fields = { paypalEmail: 'no-refunds@example.com' };

  it('is shown to both sides as owed by the teacher', async () => {
    const { teacher, student, booking } = await createCancelledBooking('paypal', fields);

    await server.runDueJobs();

    expect((await fetchBooking(student, booking)).refundDueMinor).toBe(1800);
    expect(await fetchNotifications(teacher, 'refund_required')).toHaveLength(1);
    expect(await fetchNotifications(student, 'refund_required')).toHaveLength(1);
  });

  it('becomes refunded when the teacher refunds in PayPal', async () => {
    const { fetchPaymentStatus } = await createCancelledBooking('paypal', fields);
    await server.runDueJobs();

    await paypal.createRefund(paypal.orders[0]);

    expect(await fetchPaymentStatus()).toBe('refunded');
  });
});
