import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fetchBooking } from '../support/booking-factories.js';
import {
  createPendingBooking,
  postCheckout,
  runJobsAfter,
  submitProviderPage,
} from '../support/payment-factories.js';
import { server } from '../support/test-server.js';

const { stripe, paypal, webhooks } = server.provider;

async function changeMethodAndPay({ student, booking }, paymentMethod) {
  const { url } = (await postCheckout(student, booking, paymentMethod)).body;
  if (url) await submitProviderPage(url);
}

const ACTIONS = {
  payFirstCheckout: ({ url }) => fetch(url, { method: 'POST', redirect: 'manual' }),
  payByCard: (fixture) => changeMethodAndPay(fixture, 'card'),
  payByPaypal: (fixture) => changeMethodAndPay(fixture, 'paypal'),
  changeToCash: ({ student, booking }) => postCheckout(student, booking, 'cash'),
  cancelBooking: ({ student, booking }) => student.api.post(`/bookings/${booking.id}/cancel`),
  cancelClass: ({ teacher, yogaClass }) =>
    teacher.api.post(`/classes/${yogaClass.id}/cancel`).send({ reason: 'Storm warning' }),
  expireBooking: () => runJobsAfter({ minutes: 15 }),
};

/** What the providers hold for the teacher, read from their records instead of the server's. */
function getRetainedAmountMinor() {
  const paidSessions = stripe.sessions.filter(({ status }) => status === 'complete');
  const paidOrders = paypal.orders.filter(({ capture }) => capture);
  return [
    ...paidSessions.map(({ amount }) => amount),
    ...paidSessions.flatMap(({ refunds }) => refunds.map(({ amount }) => -amount)),
    ...paidOrders.map(({ amountMinor, refundedAmountMinor }) => amountMinor - refundedAmountMinor),
  ].reduce((sum, amountMinor) => sum + amountMinor, 0);
}

describe('random concurrent actions on a pending booking', () => {
  it('leave a seat only for an active booking, and money only for one paid online', async () => {
    const batchArbitrary = fc.shuffledSubarray(Object.keys(ACTIONS), {
      minLength: 1,
      maxLength: 3,
    });
    const scenarioArbitrary = fc.record({
      paymentMethod: fc.constantFrom('card', 'paypal'),
      areWebhooksLost: fc.boolean(),
      batches: fc.array(batchArbitrary, { minLength: 1, maxLength: 3 }),
    });

    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      await server.resetState();
      const fixture = await createPendingBooking(scenario.paymentMethod, {
        startsAt: '2027-12-01T07:00:00Z',
      });
      webhooks.isPaused = scenario.areWebhooksLost;

      for (const batch of scenario.batches) {
        await Promise.all(batch.map((actionName) => ACTIONS[actionName](fixture)));
      }
      await runJobsAfter({ hours: 1 });

      const booking = await fetchBooking(fixture.student, fixture.booking);
      const isActive = booking.status !== 'cancelled';
      expect(booking.class.enrolledCount).toBe(isActive ? 1 : 0);
      expect(getRetainedAmountMinor()).toBe(
        isActive && booking.paymentMethod !== 'cash' ? 1800 : 0,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
