import { describe, expect, it, vi } from 'vitest';
import { createBookedClass, createTestBooking } from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import {
  createPaidBooking,
  createPendingBooking,
  postCheckout,
  submitWithoutCallbacks,
} from '../support/payment-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const { stripe } = server.provider;
const YEAR_RANGE = { firstMonth: '2027-01', lastMonth: '2027-12' };

async function fetchEarnings(teacher, range = YEAR_RANGE) {
  return (await teacher.api.get('/me/earnings').query(range).expect(200)).body.items;
}

async function fetchNonZeroTotals(teacher) {
  const [{ totals }] = await fetchEarnings(teacher);
  return Object.fromEntries(Object.entries(totals).filter(([, amountMinor]) => amountMinor !== 0));
}

function postBookingAction(user, booking, action) {
  return user.api.post(`/bookings/${booking.id}/${action}`).expect(200);
}

async function createCashRefundDue() {
  const { teacher, student, booking } = await createBookedClass();
  await postBookingAction(teacher, booking, 'cash-received');
  await postBookingAction(student, booking, 'cancel');
  return { teacher, booking };
}

async function createPaypalRefundDue() {
  const { teacher, student, booking } = await createPaidBooking('paypal', {
    paypalEmail: 'no-refunds@example.com',
  });
  await postBookingAction(student, booking, 'cancel');
  await server.runDueJobs();
  return { teacher, booking };
}

describe('GET /me/earnings', () => {
  it('groups by month, currency and method', async () => {
    const { teacher, student, yogaClass } = await createPaidBooking('card');
    await createTestBooking(await createTestStudent(), yogaClass);
    for (const fields of [{ currency: 'JPY' }, { startsAt: '2027-07-10T07:00:00Z' }]) {
      await createTestBooking(
        student,
        await createTestClass(teacher, { priceMinor: 2500, ...fields }),
      );
    }

    expect(await fetchEarnings(teacher)).toMatchObject([
      {
        month: '2027-06',
        currency: 'EUR',
        totals: { netMinor: 1800, cashToCollectMinor: 1800 },
        methods: [
          { paymentMethod: 'card', totals: { receivedMinor: 1800, cashToCollectMinor: 0 } },
          { paymentMethod: 'cash', totals: { receivedMinor: 0, cashToCollectMinor: 1800 } },
        ],
      },
      { month: '2027-06', currency: 'JPY', totals: { cashToCollectMinor: 2500 } },
      { month: '2027-07', currency: 'EUR', totals: { cashToCollectMinor: 2500 } },
    ]);
  });

  it.each([
    ['Pacific/Auckland', '2027-06-30T19:00:00Z', ['2027-07']],
    ['Pacific/Honolulu', '2027-08-01T05:00:00Z', ['2027-07']],
    ['Pacific/Auckland', '2027-07-31T19:00:00Z', []],
  ])('uses the month in %s of a class at %s', async (timeZone, startsAt, expectedMonths) => {
    const { teacher } = await createBookedClass({ startsAt, timeZone });

    const items = await fetchEarnings(teacher, { firstMonth: '2027-07', lastMonth: '2027-07' });

    expect(items.map(({ month }) => month)).toEqual(expectedMonths);
  });

  it("omits unpaid checkouts, cancelled cash bookings, free classes and other teachers' money", async () => {
    const { teacher, yogaClass } = await createPendingBooking('card');
    const { student } = await createBookedClass();
    await postBookingAction(student, await createTestBooking(student, yogaClass), 'cancel');
    await createTestBooking(student, await createTestClass(teacher));

    expect(await fetchEarnings(teacher)).toEqual([]);
  });

  it('keeps the payment of a student who deletes the account after the cutoff', async () => {
    const { teacher, student } = await createPaidBooking('card');
    vi.setSystemTime('2027-06-12T06:00:00Z');

    await student.api.delete('/me').expect(204);
    await server.runDueJobs();

    expect(await fetchNonZeroTotals(teacher)).toEqual({ receivedMinor: 1800, netMinor: 1800 });
  });

  it.each([
    [{ lastMonth: 'too_large' }, { lastMonth: '2028-01' }],
    [{ lastMonth: 'too_small' }, { lastMonth: '2026-12' }],
    [{ firstMonth: 'invalid' }, { firstMonth: '2027-13' }],
  ])('returns the field error %j for %j', async (expectedErrors, query) => {
    const teacher = await createTestTeacher();

    const { body } = await teacher.api.get('/me/earnings').query({ ...YEAR_RANGE, ...query });

    expect(body.fieldErrors).toEqual(expectedErrors);
  });
});

describe('the totals of a refund', () => {
  const REFUNDED_TOTALS = { receivedMinor: 1800, refundedMinor: 1800 };
  const MANUAL_TOTALS = { receivedMinor: 1800, refundDueMinor: 1800, manualRefundDueMinor: 1800 };

  it('keep the remainder of a partial refund in netMinor', async () => {
    const { teacher } = await createPaidBooking('card');

    await stripe.createRefund(stripe.sessions[0], { amount: 500 });

    expect(await fetchNonZeroTotals(teacher)).toEqual({
      receivedMinor: 1800,
      refundedMinor: 500,
      netMinor: 1300,
    });
  });

  it('count the remainder as due while the provider has not refunded it', async () => {
    const { teacher, student, booking } = await createPaidBooking('card');
    await stripe.createRefund(stripe.sessions[0], { amount: 500 });

    await postBookingAction(student, booking, 'cancel');

    expect(await fetchNonZeroTotals(teacher)).toEqual({
      receivedMinor: 1800,
      refundedMinor: 500,
      refundDueMinor: 1300,
    });
  });

  describe.each([
    ['received cash', createCashRefundDue],
    ['a payment whose refund PayPal refuses', createPaypalRefundDue],
  ])('of %s', (_description, createRefundDue) => {
    it('count it as a manual refund that is due', async () => {
      const { teacher } = await createRefundDue();

      expect(await fetchNonZeroTotals(teacher)).toEqual(MANUAL_TOTALS);
    });

    it('count it as refunded once the teacher marks it as returned', async () => {
      const { teacher, booking } = await createRefundDue();

      await postBookingAction(teacher, booking, 'refund-returned');

      expect(await fetchNonZeroTotals(teacher)).toEqual(REFUNDED_TOTALS);
    });
  });

  it('count a payment that arrives after the cancellation as received and refunded', async () => {
    const { teacher, student, booking, url } = await createPendingBooking('card');
    await submitWithoutCallbacks(url);
    await postBookingAction(student, booking, 'cancel');

    await server.runDueJobs();

    expect(await fetchNonZeroTotals(teacher)).toEqual(REFUNDED_TOTALS);
  });

  it('keep the cash to collect when a late card payment of the same booking is refunded', async () => {
    const { teacher, student, booking, url } = await createPendingBooking('card');
    await submitWithoutCallbacks(url);
    await postCheckout(student, booking, 'cash');

    await server.runDueJobs();

    expect(await fetchNonZeroTotals(teacher)).toEqual({
      ...REFUNDED_TOTALS,
      cashToCollectMinor: 1800,
    });
  });
});
