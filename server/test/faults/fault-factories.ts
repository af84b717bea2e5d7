import { addHours } from 'date-fns';
import { beforeEach, expect, vi } from 'vitest';
import {
  createOnboardedTeacher,
  createPaidClass,
  openTestCheckout,
  submitProviderPage,
} from '../support/payment-factories.js';
import { server } from '../support/test-server.js';

const RECOVERY_TIMEOUT_MS = 40_000;

// A child process reads the system clock, so these tests do too. Their dates are relative to it.
beforeEach(() => {
  vi.useRealTimers();
});

export function createMany<Item>(count: number, createItem: () => Promise<Item>) {
  return Promise.all(Array.from({ length: count }, () => createItem()));
}

export async function createUpcomingClass(capacity: number) {
  const teacher = await createOnboardedTeacher();
  const yogaClass = await createPaidClass(teacher, {
    capacity,
    startsAt: addHours(new Date(), 72),
  });
  const cancelClass = () =>
    teacher.api
      .post(`/classes/${yogaClass.id}/cancel`)
      .send({ reason: 'Storm warning' })
      .expect(200);
  return { teacher, yogaClass, cancelClass };
}

export async function createSoldOutClass(capacity: number, paymentMethod: string) {
  const fixture = await createUpcomingClass(capacity);
  await createMany(capacity, async () =>
    submitProviderPage((await openTestCheckout(fixture.yogaClass, paymentMethod)).url),
  );
  return fixture;
}

/** `source` is a FROM clause with its condition. */
export async function countRows(source: string) {
  return (await server.pool.query(`SELECT count(*) FROM ${source}`)).rows[0].count;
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
