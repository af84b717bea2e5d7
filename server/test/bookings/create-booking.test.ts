import { describe, expect, it, vi } from 'vitest';
import {
  createBookedClass,
  createTestBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { createTestClass, createTestDraft, fetchClass } from '../support/class-factories.js';
import { repeatConcurrently, waitForBlockedStatement } from '../support/concurrency.js';
import { cancelBooking, postBooking } from '../support/requests.js';
import { server } from '../support/test-server.js';
import {
  createTestStudent,
  createTestStudents,
  createTestTeacher,
} from '../support/user-factories.js';

async function readSeatCounts(yogaClass) {
  const { rows } = await server.pool.query(
    `SELECT enrolled_count AS "enrolledCount", (SELECT count(*) FROM bookings) AS "bookingRowCount"
     FROM classes
     WHERE id = $1`,
    [yogaClass.id],
  );
  return rows[0];
}

describe('POST /classes/{classId}/bookings', () => {
  it('confirms a free class with no payment method', async () => {
    const { booking } = await createBookedClass({ priceMinor: 0, capacity: 2 });

    expect(booking).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
      paymentMethod: null,
      amountMinor: 0,
      class: { enrolledCount: 1, capacity: 2 },
    });
  });

  it('confirms a cash booking as pay_at_class for exactly priceMinor', async () => {
    const { booking } = await createBookedClass({ priceMinor: 1999 });

    expect(booking).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'pay_at_class',
      amountMinor: 1999,
      currency: 'EUR',
    });
  });

  it('notifies the teacher of a confirmed booking', async () => {
    const { teacher, booking } = await createBookedClass();

    await server.runDueJobs();

    expect(await fetchNotifications(teacher, 'booking_new')).toMatchObject([
      { booking: { id: booking.id }, class: { id: booking.classId } },
    ]);
    expect(server.sentPushes).toEqual([
      { userId: teacher.id, type: 'booking_new', refId: booking.id },
    ]);
  });

  it.each([
    ['validation_failed', {}],
    ['payment_method_unavailable', { paymentMethod: 'card' }],
    ['price_changed', { paymentMethod: 'cash', expectedPriceMinor: 1500 }],
    ['price_changed', { paymentMethod: 'cash', expectedCurrency: 'USD' }],
    ['price_changed', { expectedPriceMinor: 0 }],
  ])('returns %s for the body %j on a cash class', async (expectedCode, input) => {
    const yogaClass = await createTestClass(await createTestTeacher(), { priceMinor: 1800 });

    const response = await postBooking(await createTestStudent(), yogaClass, input);

    expect(response.body.code).toBe(expectedCode);
  });

  it('returns payment_method_unavailable after the teacher stops accepting cash', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    await teacher.api.patch('/me/teacher-profile').send({ acceptsCash: false });

    const response = await postBooking(await createTestStudent(), yogaClass);

    expect(response.body.code).toBe('payment_method_unavailable');
  });

  it('returns own_class to the teacher', async () => {
    const { teacher, yogaClass } = await createBookedClass();

    expect((await postBooking(teacher, yogaClass)).body.code).toBe('own_class');
  });

  it('returns class_started at startsAt', async () => {
    const yogaClass = await createTestClass(await createTestTeacher());
    vi.setSystemTime(yogaClass.startsAt);

    const response = await postBooking(await createTestStudent(), yogaClass);

    expect(response.body.code).toBe('class_started');
  });

  it('returns 404 for a draft', async () => {
    const draft = await createTestDraft(await createTestTeacher());

    expect((await postBooking(await createTestStudent(), draft)).status).toBe(404);
  });

  it('returns already_booked, not class_full, to the holder of the last seat', async () => {
    const { student, yogaClass } = await createBookedClass({ capacity: 1 });

    expect((await postBooking(student, yogaClass)).body.code).toBe('already_booked');
  });

  it('accepts a new booking after the student cancelled', async () => {
    const { student, yogaClass, booking } = await createBookedClass({ capacity: 1 });
    await cancelBooking(student, booking);

    const newBooking = await createTestBooking(student, yogaClass);

    expect((await fetchClass(student, yogaClass)).myBooking.id).toBe(newBooking.id);
  });
});

describe('concurrent bookings', () => {
  it('gives 10 seats to 10 of 200 students and class_full to the others', async () => {
    const yogaClass = await createTestClass(await createTestTeacher(), { capacity: 10 });
    const students = await createTestStudents(200);

    const responses = await Promise.all(students.map((student) => postBooking(student, yogaClass)));

    expect(await readSeatCounts(yogaClass)).toEqual({ enrolledCount: 10, bookingRowCount: 10 });
    expect(responses.filter(({ body }) => body.code === 'class_full')).toHaveLength(190);
  });

  it('gives one seat to a student who sends 10 requests', async () => {
    const yogaClass = await createTestClass(await createTestTeacher());
    const student = await createTestStudent();

    const responses = await repeatConcurrently(10, () => postBooking(student, yogaClass));

    expect(await readSeatCounts(yogaClass)).toEqual({ enrolledCount: 1, bookingRowCount: 1 });
    expect(responses.filter(({ body }) => body.code === 'already_booked')).toHaveLength(9);
  });

  it('returns price_changed when a price edit commits while the booking waits', async () => {
    const yogaClass = await createTestClass(await createTestTeacher(), { priceMinor: 1800 });
    const student = await createTestStudent();
    const editor = await server.pool.connect();
    await editor.query('BEGIN; UPDATE classes SET price_minor = 2500, revision = revision + 1');

    const [response] = await Promise.all([
      postBooking(student, yogaClass, { paymentMethod: 'cash', expectedPriceMinor: 1800 }),
      waitForBlockedStatement().then(() => editor.query('COMMIT')),
    ]).finally(() => editor.release());

    expect(response.body.code).toBe('price_changed');
  });
});
