import { describe, expect, it, vi } from 'vitest';
import {
  createBookedClass,
  createTestBooking,
  fetchBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { fetchClass } from '../support/class-factories.js';
import { repeatConcurrently } from '../support/concurrency.js';
import { cancelBooking, markCashReceived } from '../support/requests.js';
import { createTestStudent } from '../support/user-factories.js';

const CANCELLATION_DEADLINE = '2027-06-11T19:00:00.000Z';
const AFTER_DEADLINE = '2027-06-11T19:00:00.001Z';

describe('POST /bookings/{bookingId}/cancel', () => {
  it('cancels exactly 12 hours before the start and releases the seat', async () => {
    const { student, booking } = await createBookedClass();
    vi.setSystemTime(CANCELLATION_DEADLINE);

    expect((await cancelBooking(student, booking)).body).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'unpaid',
      cancellationCause: 'student',
      class: { enrolledCount: 0 },
    });
  });

  it('returns cancellation_deadline_passed after the deadline', async () => {
    const { student, booking } = await createBookedClass();
    vi.setSystemTime(AFTER_DEADLINE);

    const response = await cancelBooking(student, booking);

    expect(response.body.code).toBe('cancellation_deadline_passed');
  });

  it('releases one seat when the request is sent 10 times concurrently', async () => {
    const { student, yogaClass, booking } = await createBookedClass();
    await createTestBooking(await createTestStudent(), yogaClass);

    await repeatConcurrently(10, () => cancelBooking(student, booking).expect(200));

    expect((await fetchClass(student, yogaClass)).enrolledCount).toBe(1);
  });

  it('notifies the teacher', async () => {
    const { teacher, student, booking } = await createBookedClass();

    await cancelBooking(student, booking);

    expect(await fetchNotifications(teacher, 'booking_cancelled')).toHaveLength(1);
  });

  it('starts no refund for a free booking', async () => {
    const { student, booking } = await createBookedClass({ priceMinor: 0 });

    expect((await cancelBooking(student, booking)).body.paymentStatus).toBe('paid');
  });

  it('requires a manual refund of cash that was received', async () => {
    const { teacher, student, booking } = await createBookedClass();
    await markCashReceived(teacher, booking);

    const { body } = await cancelBooking(student, booking);

    expect(body).toMatchObject({ paymentStatus: 'manual_refund_required', refundDueMinor: 1800 });
  });

  it('notifies the teacher of a manual refund', async () => {
    const { teacher, student, booking } = await createBookedClass();
    await markCashReceived(teacher, booking);

    await cancelBooking(student, booking);

    expect(await fetchNotifications(teacher, 'refund_required')).toHaveLength(1);
  });

  it("returns 404 for another student's booking", async () => {
    const { booking } = await createBookedClass();

    expect((await cancelBooking(await createTestStudent(), booking)).status).toBe(404);
  });
});

describe('GET /bookings/{bookingId}', () => {
  it.each([
    [CANCELLATION_DEADLINE, true],
    [AFTER_DEADLINE, false],
  ])('at %s returns canCancel %s', async (time, canCancel) => {
    const { student, booking } = await createBookedClass();
    vi.setSystemTime(time);

    expect(await fetchBooking(student, booking)).toMatchObject({
      canCancel,
      cancellationDeadline: CANCELLATION_DEADLINE,
    });
  });

  it("returns 404 for another student's booking", async () => {
    const { booking } = await createBookedClass();
    const otherStudent = await createTestStudent();

    expect((await otherStudent.api.get(`/bookings/${booking.id}`)).status).toBe(404);
  });
});
