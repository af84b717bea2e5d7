import { describe, expect, it, vi } from 'vitest';
import {
  createBookedClass,
  fetchBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { fetchClass } from '../support/class-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

const postCancellation = (user, yogaClass, reason = 'Storm warning') =>
  user.api.post(`/classes/${yogaClass.id}/cancel`).send({ reason });

describe('POST /classes/{classId}/cancel', () => {
  it('cancels the class and its bookings with the reason', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();

    await postCancellation(teacher, yogaClass);

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'class_cancelled',
      cancelReason: 'Storm warning',
      class: { status: 'cancelled', enrolledCount: 0 },
    });
  });

  it('notifies a booked student', async () => {
    const { teacher, student, yogaClass } = await createBookedClass();

    await postCancellation(teacher, yogaClass);

    expect(await fetchNotifications(student, 'class_cancelled')).toHaveLength(1);
  });

  it('emails the reason and the refund to a booked student', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    await teacher.api.post(`/bookings/${booking.id}/cash-received`);

    await postCancellation(teacher, yogaClass);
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
    await student.api.post(`/bookings/${booking.id}/cancel`);

    await postCancellation(teacher, yogaClass).expect(200);

    expect(await fetchNotifications(student, 'class_cancelled')).toEqual([]);
  });

  it('cancels an attended booking of a running class', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    vi.setSystemTime('2027-06-12T07:10:00Z');
    await teacher.api.put(`/bookings/${booking.id}/attendance`).send({ status: 'attended' });

    await postCancellation(teacher, yogaClass);

    expect((await fetchBooking(student, booking)).status).toBe('cancelled');
  });

  it('leaves no active booking when students book concurrently', async () => {
    const { teacher, yogaClass } = await createBookedClass({ priceMinor: 0, capacity: 50 });
    const students = await Promise.all(Array.from({ length: 20 }, () => createTestStudent()));
    const requests = students.map(({ api }) => api.post(`/classes/${yogaClass.id}/bookings`));

    await Promise.all([...requests, postCancellation(teacher, yogaClass)]);

    const { rows } = await server.pool.query("SELECT id FROM bookings WHERE status <> 'cancelled'");
    expect(rows).toEqual([]);
    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(0);
  });

  it('requires a reason', async () => {
    const { teacher, yogaClass } = await createBookedClass();

    const response = await postCancellation(teacher, yogaClass, '  ');

    expect(response.body.fieldErrors).toEqual({ reason: 'required' });
  });

  it('returns class_cancelled the second time', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    await postCancellation(teacher, yogaClass);

    expect((await postCancellation(teacher, yogaClass)).body.code).toBe('class_cancelled');
  });

  it('returns class_ended after the end, before the completion job has run', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    vi.setSystemTime('2027-06-12T08:00:00Z');

    expect((await postCancellation(teacher, yogaClass)).body.code).toBe('class_ended');
  });

  it('returns 403 to a student', async () => {
    const { student, yogaClass } = await createBookedClass();

    expect((await postCancellation(student, yogaClass)).status).toBe(403);
  });
});
