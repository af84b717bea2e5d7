import { addHours } from 'date-fns';
import { beforeEach, expect, vi } from 'vitest';
import { repeatConcurrently } from '../support/concurrency.js';
import {
  createOnboardedTeacher,
  createPaidClass,
  openTestCheckout,
  submitProviderPage,
} from '../support/payment-factories.js';
import { countRows } from '../support/row-factories.js';
import { server } from '../support/test-server.js';

const RECOVERY_TIMEOUT_MS = 40_000;

// A child process reads the system clock, so these tests do too. Their dates are relative to it.
beforeEach(() => {
  vi.useRealTimers();
});

export async function createUpcomingClass(capacity: number) {
  const teacher = await createOnboardedTeacher();
  const yogaClass = await createPaidClass(teacher, {
    capacity,
    startsAt: addHours(new Date(), 72),
  });
  return { teacher, yogaClass };
}

export async function createSoldOutClass(capacity: number, paymentMethod: string) {
  const fixture = await createUpcomingClass(capacity);
  await repeatConcurrently(capacity, async () =>
    submitProviderPage((await openTestCheckout(fixture.yogaClass, paymentMethod)).url),
  );
  return fixture;
}

export function countRefundedBookings() {
  return countRows("bookings WHERE payment_status = 'refunded'");
}

export function waitForValue(getValue: () => number | Promise<number>, expectedValue: number) {
  return expect.poll(getValue, { timeout: RECOVERY_TIMEOUT_MS }).toBe(expectedValue);
}

/** The amounts that the provider has refunded, for each card payment. */
export function listCardRefunds() {
  return server.provider.stripe.sessions.map(({ refunds }) => refunds.map(({ amount }) => amount));
}
