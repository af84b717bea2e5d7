import { describe, expect, it, vi } from 'vitest';
import {
  createBookedClass,
  fetchBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { fetchClass } from '../support/class-factories.js';
import {
  cancelBooking,
  cancelClass,
  markCashReceived,
  postBooking,
  recordAttendance,
} from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudents } from '../support/user-factories.js';

describe('POST /classes/{classId}/cancel', () => {
  it('cancels the class and its bookings with the reason', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();

    await cancelClass(teacher, yogaClass);

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'class_cancelled',
      cancelReason: 'Storm warning',
      class: { status: 'cancelled', enrolledCount: 0 },
    });
  });

  it('notifies a booked student', async () => {
    const { teacher, student, yogaClass } = await createBookedClass();

    await cancelClass(teacher, yogaClass);

    expect(await fetchNotifications(student, 'class_cancelled')).toHaveLength(1);
  });

  it('emails the reason and the refund to a booked student', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    await markCashReceived(teacher, booking);

    await cancelClass(teacher, yogaClass);
    await server.runDueJobs();

    expect(server.sentEmails).toEqual([
      {
        to: student.email,
        subject: 'Class cancelled: Golden Hour Hatha',
        text: expect.stringMatching(/Storm warning.*return your 18\.00 EUR/s),
      },
    ]);
  });

  it('does not notify a student who cancelled earlier', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    await cancelBooking(student, booking);

    await cancelClass(teacher, yogaClass).expect(200);

    expect(await fetchNotifications(student, 'class_cancelled')).toEqual([]);
  });

  it('cancels an attended booking of a running class', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    vi.setSystemTime('2027-06-12T07:10:00Z');
    await recordAttendance(teacher, booking, 'attended');

    await cancelClass(teacher, yogaClass);

    expect((await fetchBooking(student, booking)).status).toBe('cancelled');
  });

  it('leaves no active booking when students book concurrently', async () => {
    const { teacher, yogaClass } = await createBookedClass({ priceMinor: 0, capacity: 50 });
    const students = await createTestStudents(20);
    const requests = students.map((student) => postBooking(student, yogaClass));

    await Promise.all([...requests, cancelClass(teacher, yogaClass)]);

    const { rows } = await server.pool.query("SELECT id FROM bookings WHERE status <> 'cancelled'");
    expect(rows).toEqual([]);
    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(0);
  });

  it('requires a reason', async () => {
    const { teacher, yogaClass } = await createBookedClass();

    const response = await cancelClass(teacher, yogaClass, '  ');

    expect(response.body.fieldErrors).toEqual({ reason: 'required' });
  });

  it('returns class_cancelled the second time', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    await cancelClass(teacher, yogaClass);

    expect((await cancelClass(teacher, yogaClass)).body.code).toBe('class_cancelled');
  });

  it('returns class_ended after the end, before the completion job has run', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    vi.setSystemTime('2027-06-12T08:00:00Z');

    expect((await cancelClass(teacher, yogaClass)).body.code).toBe('class_ended');
  });

  it('returns 403 to a student', async () => {
    const { student, yogaClass } = await createBookedClass();

    expect((await cancelClass(student, yogaClass)).status).toBe(403);
  });
});
