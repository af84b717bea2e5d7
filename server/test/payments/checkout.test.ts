import { describe, expect, it } from 'vitest';
import { createTestBooking, fetchBooking } from '../support/booking-factories.js';
import { fetchClass, ONLINE_CLASS_FIELDS } from '../support/class-factories.js';
import {
  createOnboardedTeacher,
  createPaidBooking,
  createPaidClass,
  createPendingBooking,
  DECLINED_CARD,
  postCheckout,
  submitProviderPage,
  submitWithoutRedirect,
} from '../support/payment-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

const { stripe, paypal, webhooks, setFaults } = server.provider;

const FAILED_BOOKING = {
  status: 'cancelled',
  paymentStatus: 'failed',
  cancellationCause: 'payment_failed',
  class: { enrolledCount: 0 },
};

async function createBookingWithoutCheckout(paymentMethod, paypalEmail?) {
  const yogaClass = await createPaidClass(await createOnboardedTeacher(paypalEmail));
  const student = await createTestStudent();
  return { student, booking: await createTestBooking(student, yogaClass, paymentMethod) };
}

describe.each([
  ['card', DECLINED_CARD],
  ['paypal', { outcome: 'INSTRUMENT_DECLINED' }],
])('a %s checkout', (paymentMethod, declineFields) => {
  it('holds the seat for 15 minutes without showing the meeting link', async () => {
    const { booking } = await createPendingBooking(paymentMethod, ONLINE_CLASS_FIELDS);

    expect(booking).toMatchObject({
      status: 'pending_payment',
      paymentStatus: 'unpaid',
      paymentDeadline: '2027-06-08T08:56:00.000Z',
      meetingUrl: null,
      class: { enrolledCount: 1 },
    });
    expect(booking.class).not.toHaveProperty('meetingUrl');
  });

  it('confirms the booking by webhook alone', async () => {
    const { student, booking, url } = await createPendingBooking(paymentMethod);

    await submitWithoutRedirect(url);

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
      paymentDeadline: null,
    });
  });

  it('confirms the booking by the return page alone, which links to the app', async () => {
    const { student, booking, url } = await createPendingBooking(paymentMethod);
    webhooks.isPaused = true;

    const page = await submitProviderPage(url);

    expect((await fetchBooking(student, booking)).status).toBe('confirmed');
    expect(page.text).toContain(`href="tadasa://bookings/${booking.id}"`);
  });

  it('stays pending when the return page is opened without paying', async () => {
    const { student, booking } = await createPendingBooking(paymentMethod);
    const [{ returnUrl }] = [...stripe.sessions, ...paypal.orders];

    const response = await fetch(returnUrl);

    expect(await response.text()).toContain('Waiting for payment');
    expect((await fetchBooking(student, booking)).status).toBe('pending_payment');
  });

  it('pushes payment_received to the teacher', async () => {
    const { teacher, booking } = await createPaidBooking(paymentMethod);

    await server.runDueJobs();

    expect(server.sentPushes).toContainEqual({
      userId: teacher.id,
      type: 'payment_received',
      refId: booking.id,
    });
  });

  it('returns one URL to concurrent requests', async () => {
    const { student, booking } = await createBookingWithoutCheckout(paymentMethod);

    const responses = await Promise.all([1, 2, 3].map(() => postCheckout(student, booking)));

    expect([...new Set(responses.map(({ body }) => body.url))]).toEqual([expect.any(String)]);
  });

  it('keeps the seat after a decline', async () => {
    const { student, booking, url } = await createPendingBooking(paymentMethod);

    await submitProviderPage(url, declineFields);

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'pending_payment',
      paymentStatus: 'failed',
      class: { enrolledCount: 1 },
    });
  });

  it('resumes as unpaid at the same URL after a decline', async () => {
    const { student, booking, url } = await createPendingBooking(paymentMethod);
    await submitProviderPage(url, declineFields);

    const response = await postCheckout(student, booking);

    expect(response.body).toMatchObject({ url, booking: { paymentStatus: 'unpaid' } });
  });

  it('accepts a second attempt after a decline', async () => {
    const { student, booking, url } = await createPendingBooking(paymentMethod);
    await submitProviderPage(url, declineFields);

    await submitProviderPage(url);

    expect((await fetchBooking(student, booking)).paymentStatus).toBe('paid');
  });

  it('returns payment_failed and releases the seat during an outage', async () => {
    const { student, booking } = await createBookingWithoutCheckout(paymentMethod);
    setFaults(() => 'outage');

    const response = await postCheckout(student, booking);

    expect(response.body.code).toBe('payment_failed');
    expect(await fetchBooking(student, booking)).toMatchObject(FAILED_BOOKING);
  });
});

describe('POST /bookings/{bookingId}/checkout', () => {
  it('returns no URL for a booking that is already paid', async () => {
    const { student, booking } = await createPaidBooking('card');

    const response = await postCheckout(student, booking, 'paypal');

    expect(response.body).toMatchObject({ url: null, booking: { paymentMethod: 'card' } });
  });

  it("returns 404 for another student's booking", async () => {
    const { booking } = await createPendingBooking('card');

    expect((await postCheckout(await createTestStudent(), booking)).status).toBe(404);
  });

  it("makes the method the student's default for the next class", async () => {
    const { teacher, student } = await createPaidBooking('paypal');

    const nextClass = await fetchClass(student, await createPaidClass(teacher));

    expect(nextClass.defaultPaymentMethod).toBe('paypal');
  });
});

describe('a PayPal order', () => {
  it('pays exactly priceMinor to paypalEmail', async () => {
    const { teacher } = await createPaidBooking('paypal', { priceMinor: 1999 });

    expect(paypal.orders).toMatchObject([
      { payeeEmail: teacher.paypalEmail, amountMinor: 1999, currency: 'EUR' },
    ]);
  });

  it('cancels the booking when PayPal refuses the payee', async () => {
    const { student, booking } = await createBookingWithoutCheckout(
      'paypal',
      'restricted@example.com',
    );

    await postCheckout(student, booking);

    expect(await fetchBooking(student, booking)).toMatchObject(FAILED_BOOKING);
  });

  it('cancels the booking when the capture is denied', async () => {
    const { student, booking, url } = await createPendingBooking('paypal');

    await submitProviderPage(url, { outcome: 'DECLINED' });

    expect(await fetchBooking(student, booking)).toMatchObject(FAILED_BOOKING);
  });

  it('is captured after PayPal revokes the access token', async () => {
    const { student, booking, url } = await createPendingBooking('paypal');
    paypal.accessTokens.clear();

    await submitProviderPage(url);

    expect((await fetchBooking(student, booking)).paymentStatus).toBe('paid');
  });
});
