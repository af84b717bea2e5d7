import { describe, expect, it } from 'vitest';
import { fetchBooking, fetchNotifications } from '../support/booking-factories.js';
import {
  createPendingBooking,
  postCheckout,
  submitProviderPage,
  submitWithoutCallbacks,
} from '../support/payment-factories.js';
import { advanceTime, server } from '../support/test-server.js';

const { stripe, paypal } = server.provider;

/** PayPal holds a payment, the student pays by card instead, and PayPal then completes it. */
async function createDuplicatePayment(paypalEmail?) {
  const fixture = await createPendingBooking('paypal', { paypalEmail });
  await submitProviderPage(fixture.url, { outcome: 'PENDING' });
  await submitProviderPage((await postCheckout(fixture.student, fixture.booking, 'card')).body.url);
  await paypal.setCaptureStatus(paypal.orders[0], 'COMPLETED');
  await server.runDueJobs();
  return fixture;
}

describe('changing the method of a pending booking', () => {
  it('keeps the payment deadline', async () => {
    const { student, booking } = await createPendingBooking('card');
    advanceTime({ minutes: 5 });

    const response = await postCheckout(student, booking, 'paypal');

    expect(response.body).toMatchObject({
      url: expect.stringContaining('/paypal/'),
      booking: { paymentMethod: 'paypal', paymentDeadline: booking.paymentDeadline },
    });
  });

  it('closes the previous checkout', async () => {
    const { student, booking } = await createPendingBooking('card');

    await postCheckout(student, booking, 'paypal');
    await server.runDueJobs();

    expect(stripe.sessions[0].status).toBe('expired');
    expect((await fetchBooking(student, booking)).status).toBe('pending_payment');
  });

  it('confirms the booking when the new method is cash', async () => {
    const { student, booking } = await createPendingBooking('card');

    expect((await postCheckout(student, booking, 'cash')).body).toMatchObject({
      url: null,
      booking: { status: 'confirmed', paymentStatus: 'pay_at_class' },
    });
  });

  it('refuses a method that the class does not accept', async () => {
    const { student, booking } = await createPendingBooking('card', { paymentMethods: ['card'] });

    const response = await postCheckout(student, booking, 'cash');

    expect(response.body.code).toBe('payment_method_unavailable');
  });

  it('uses a payment of the previous checkout and does not capture the new one', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    const paypalUrl = (await postCheckout(student, booking, 'paypal')).body.url;

    await submitProviderPage(url);
    await submitProviderPage(paypalUrl);
    await server.runDueJobs();

    expect(await fetchBooking(student, booking)).toMatchObject({
      paymentMethod: 'card',
      paymentStatus: 'paid',
    });
    expect(stripe.sessions[0].refunds).toEqual([]);
    expect(paypal.orders[0].capture).toBeUndefined();
  });

  it('refunds an unreported card payment after a change to cash', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    await submitWithoutCallbacks(url);

    await postCheckout(student, booking, 'cash');
    await server.runDueJobs();

    expect(stripe.sessions[0].refunds).toMatchObject([{ amount: 1800 }]);
    expect((await fetchBooking(student, booking)).paymentStatus).toBe('pay_at_class');
  });

  it('ignores a denial of the previous checkout', async () => {
    const { student, booking, url } = await createPendingBooking('paypal');
    await submitProviderPage(url, { outcome: 'PENDING' });
    await postCheckout(student, booking, 'card');

    await paypal.setCaptureStatus(paypal.orders[0], 'DECLINED');

    expect((await fetchBooking(student, booking)).status).toBe('pending_payment');
  });
});

describe('a duplicate payment', () => {
  const PAID_BOOKING = { status: 'confirmed', paymentMethod: 'card', paymentStatus: 'paid' };

  it('is refunded while the booking stays paid', async () => {
    const { student, booking } = await createDuplicatePayment();

    expect(paypal.orders[0].refundedAmountMinor).toBe(1800);
    expect(await fetchBooking(student, booking)).toMatchObject(PAID_BOOKING);
  });

  it('is owed by the teacher when its refund is refused', async () => {
    const { teacher, student, booking } = await createDuplicatePayment('no-refunds@example.com');

    expect(await fetchBooking(student, booking)).toMatchObject({
      ...PAID_BOOKING,
      refundDueMinor: 1800,
    });
    expect(await fetchNotifications(teacher, 'refund_required')).toHaveLength(1);
  });

  it('leaves the booking paid when the teacher marks it returned', async () => {
    const { teacher, booking } = await createDuplicatePayment('no-refunds@example.com');

    const response = await teacher.api.post(`/bookings/${booking.id}/refund-returned`);

    expect(response.body).toMatchObject({ ...PAID_BOOKING, refundDueMinor: 0 });
  });
});
