import { describe, expect, it, vi } from 'vitest';
import { fetchBooking } from '../support/booking-factories.js';
import {
  createPaidBooking,
  createPendingBooking,
  submitWithoutCallbacks,
} from '../support/payment-factories.js';
import { cancelBooking } from '../support/requests.js';
import { server } from '../support/test-server.js';

const { stripe, paypal, webhooks } = server.provider;

const REFUNDED_BOOKING = {
  status: 'cancelled',
  paymentStatus: 'refunded',
  refundedAmountMinor: 1800,
  class: { enrolledCount: 0 },
};

describe.each([
  ['card', 'charge.refunded', (amount?) => stripe.createRefund(stripe.sessions[0], { amount })],
  [
    'paypal',
    'PAYMENT.CAPTURE.REFUNDED',
    (amount?) => paypal.createRefund(paypal.orders[0], amount),
  ],
])('a %s refund made in the dashboard', (paymentMethod, eventType, createRefund) => {
  it('cancels the booking when it is full and the class has not started', async () => {
    const { student, booking } = await createPaidBooking(paymentMethod);

    await createRefund();

    expect(await fetchBooking(student, booking)).toMatchObject({
      ...REFUNDED_BOOKING,
      cancellationCause: 'refunded',
    });
  });

  it('keeps the booking once the class has started', async () => {
    const { student, yogaClass, booking } = await createPaidBooking(paymentMethod);
    vi.setSystemTime(yogaClass.startsAt);

    await createRefund();

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'refunded',
    });
  });

  it('sets only refundedAmountMinor when partial, whatever the order of events', async () => {
    const { student, booking } = await createPaidBooking(paymentMethod);
    await createRefund(500);
    const firstWebhook = webhooks.getLatest(eventType);
    await createRefund(300);

    await webhooks.deliver(firstWebhook);

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
      refundedAmountMinor: 800,
    });
  });

  it.each([500, 1800])(
    'of %i with a lost webhook is completed by a cancellation',
    async (amount) => {
      const { student, booking } = await createPaidBooking(paymentMethod);
      webhooks.isPaused = true;
      await createRefund(amount);

      await cancelBooking(student, booking);
      await server.runDueJobs();

      expect(await fetchBooking(student, booking)).toMatchObject(REFUNDED_BOOKING);
    },
  );
});

describe('a Stripe payment', () => {
  it('ends refunded when the refund event arrives before the success event', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    await submitWithoutCallbacks(url);
    await stripe.createRefund(stripe.sessions[0]);

    await webhooks.deliver(webhooks.getLatest('charge.refunded'));
    await webhooks.deliver(webhooks.getLatest('checkout.session.completed'));

    expect(await fetchBooking(student, booking)).toMatchObject(REFUNDED_BOOKING);
  });

  it('is paid in full again when a partial refund fails', async () => {
    const { student, booking } = await createPaidBooking('card');
    const refund = await stripe.createRefund(stripe.sessions[0], { amount: 500 });

    await stripe.updateRefund(stripe.sessions[0], refund, 'failed');

    expect(await fetchBooking(student, booking)).toMatchObject({
      paymentStatus: 'paid',
      refundedAmountMinor: 0,
    });
  });

  it('counts as refunded when its dispute is lost', async () => {
    const { student, booking } = await createPaidBooking('card');
    const [{ accountId, paymentIntentId }] = stripe.sessions;

    await stripe.emitEvent('charge.dispute.closed', accountId, {
      object: 'dispute',
      status: 'lost',
      payment_intent: paymentIntentId,
      amount: 1800,
      currency: 'eur',
    });

    expect(await fetchBooking(student, booking)).toMatchObject(REFUNDED_BOOKING);
  });
});
