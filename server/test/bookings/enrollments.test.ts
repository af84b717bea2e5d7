import { describe, expect, it, vi } from 'vitest';
import {
  createBookedClass,
  createTestBooking,
  fetchBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import { cancelBooking, markCashReceived, recordAttendance } from '../support/requests.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const ATTENDANCE_OPENING_TIME = '2027-06-12T06:30:00Z';

/** Each student's name is the state of their booking. */
async function createClassWithEachState() {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass(teacher, { priceMinor: 1800 });
  for (const { displayName, isPaid, isCancelled } of [
    { displayName: 'Paid', isPaid: true, isCancelled: false },
    { displayName: 'Cancelled', isPaid: false, isCancelled: true },
    { displayName: 'Unpaid', isPaid: false, isCancelled: false },
    { displayName: 'Refund due', isPaid: true, isCancelled: true },
  ]) {
    const student = await createTestStudent({ displayName });
    const booking = await createTestBooking(student, yogaClass);
    if (isPaid) await markCashReceived(teacher, booking);
    if (isCancelled) await cancelBooking(student, booking);
  }
  const fetchPage = async (query = {}) =>
    (await teacher.api.get(`/classes/${yogaClass.id}/bookings`).query(query)).body;
  return { fetchPage };
}

const listNames = (page) => page.items.map(({ student }) => student.displayName);

describe('GET /classes/{classId}/bookings', () => {
  it('lists refunds due, then unpaid, then paid bookings, without plain cancellations', async () => {
    const { fetchPage } = await createClassWithEachState();

    expect(listNames(await fetchPage())).toEqual(['Refund due', 'Unpaid', 'Paid']);
  });

  it('continues from nextCursor', async () => {
    const { fetchPage } = await createClassWithEachState();
    const { nextCursor } = await fetchPage({ limit: 1 });

    expect(listNames(await fetchPage({ cursor: nextCursor }))).toEqual(['Unpaid', 'Paid']);
  });

  it('returns the totals of the whole class with a partial page', async () => {
    const { fetchPage } = await createClassWithEachState();

    const { totals } = await fetchPage({ limit: 1 });

    expect(totals).toEqual({
      enrolledCount: 2,
      waitlistCount: 0,
      receivedMinor: 1800,
      stillToPayMinor: 1800,
    });
  });

  it('returns the actions that each row allows', async () => {
    const { fetchPage } = await createClassWithEachState();
    vi.setSystemTime(ATTENDANCE_OPENING_TIME);

    expect((await fetchPage()).items).toMatchObject([
      { canMarkRefundReturned: true, canMarkCashReceived: false, canRecordAttendance: false },
      { canMarkRefundReturned: false, canMarkCashReceived: true, canRecordAttendance: true },
      { canMarkRefundReturned: false, canMarkCashReceived: false, canRecordAttendance: true },
    ]);
  });

  it('returns 403 to a booked student', async () => {
    const { student, yogaClass } = await createBookedClass();

    expect((await student.api.get(`/classes/${yogaClass.id}/bookings`)).status).toBe(403);
  });
});

describe("the teacher's actions on a booking", () => {
  it('shows the student that cash was received', async () => {
    const { teacher, student, booking } = await createBookedClass();

    await markCashReceived(teacher, booking);

    expect((await fetchBooking(student, booking)).paymentStatus).toBe('paid');
  });

  it('notifies the student that cash was received', async () => {
    const { teacher, student, booking } = await createBookedClass();

    await markCashReceived(teacher, booking);

    expect(await fetchNotifications(student, 'payment_received')).toHaveLength(1);
  });

  it('returns booking_state_conflict for cash of a cancelled booking', async () => {
    const { teacher, student, booking } = await createBookedClass();
    await cancelBooking(student, booking);

    const response = await markCashReceived(teacher, booking);

    expect(response.body.code).toBe('booking_state_conflict');
  });

  it('marks a manual refund as returned', async () => {
    const { teacher, student, booking } = await createBookedClass();
    await markCashReceived(teacher, booking);
    await cancelBooking(student, booking);

    await teacher.api.post(`/bookings/${booking.id}/refund-returned`);

    expect(await fetchBooking(student, booking)).toMatchObject({
      paymentStatus: 'refunded',
      refundedAmountMinor: 1800,
      refundDueMinor: 0,
    });
  });

  it("cancels a removed student's booking with the reason, after the cutoff too", async () => {
    const { teacher, student, booking } = await createBookedClass();
    vi.setSystemTime(ATTENDANCE_OPENING_TIME);

    await teacher.api.post(`/bookings/${booking.id}/remove`).send({ reason: 'Knee injury' });

    expect(await fetchBooking(student, booking)).toMatchObject({
      cancellationCause: 'teacher',
      cancelReason: 'Knee injury',
      class: { enrolledCount: 0 },
    });
  });

  it('notifies a removed student', async () => {
    const { teacher, student, booking } = await createBookedClass();

    await teacher.api.post(`/bookings/${booking.id}/remove`).send({ reason: 'Knee injury' });

    expect(await fetchNotifications(student, 'booking_cancelled')).toHaveLength(1);
  });

  it('returns attendance_not_open until 30 minutes before the start', async () => {
    const { teacher, booking } = await createBookedClass();
    vi.setSystemTime('2027-06-12T06:29:59Z');

    const response = await recordAttendance(teacher, booking, 'attended');

    expect(response.body.code).toBe('attendance_not_open');
  });

  it('clears attendance when the class is postponed', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    vi.setSystemTime(ATTENDANCE_OPENING_TIME);
    await recordAttendance(teacher, booking, 'no_show').expect(200);

    await teacher.api
      .patch(`/classes/${yogaClass.id}`)
      .send({ startsAt: '2027-06-19T07:00:00Z' })
      .expect(200);

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'confirmed',
      canCancel: true,
    });
  });

  it.each(['attended', 'confirmed'])('changes no_show to %s', async (status) => {
    const { teacher, booking } = await createBookedClass();
    vi.setSystemTime(ATTENDANCE_OPENING_TIME);
    await recordAttendance(teacher, booking, 'no_show').expect(200);

    const response = await recordAttendance(teacher, booking, status);

    expect(response.body).toMatchObject({ status, paymentStatus: 'pay_at_class' });
  });

  it.each([
    ['post', 'cash-received', {}],
    ['post', 'refund-returned', {}],
    ['post', 'remove', { reason: 'Changed my mind' }],
    ['put', 'attendance', { status: 'attended' }],
  ])('returns 403 to the student for %s %s', async (method, action, body) => {
    const { student, booking } = await createBookedClass();

    const response = await student.api[method](`/bookings/${booking.id}/${action}`).send(body);

    expect(response.status).toBe(403);
  });
});
