import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listCaptures } from '../faults/booking-invariants.js';
import { fetchBooking } from '../support/booking-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createPendingBooking,
  postCheckout,
  submitProviderPage,
  submitWithoutRedirect,
} from '../support/payment-factories.js';
import { cancelBooking, cancelClass } from '../support/requests.js';
import { server } from '../support/test-server.js';

const { webhooks } = server.provider;

async function changeMethodAndPay({ student, booking }, paymentMethod) {
  const { url } = (await postCheckout(student, booking, paymentMethod)).body;
  if (url) await submitProviderPage(url);
}

const ACTIONS = {
  payFirstCheckout: ({ url }) => submitWithoutRedirect(url),
  payByCard: (fixture) => changeMethodAndPay(fixture, 'card'),
  payByPaypal: (fixture) => changeMethodAndPay(fixture, 'paypal'),
  changeToCash: ({ student, booking }) => postCheckout(student, booking, 'cash'),
  cancelBooking: ({ student, booking }) => cancelBooking(student, booking),
  cancelClass: ({ teacher, yogaClass }) => cancelClass(teacher, yogaClass),
  expireBooking: () => runJobsAfter({ minutes: 15 }),
};

function getRetainedAmountMinor() {
  return listCaptures().reduce(
    (sum, { amountMinor, refundedAmountMinor }) => sum + amountMinor - refundedAmountMinor,
    0,
  );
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
