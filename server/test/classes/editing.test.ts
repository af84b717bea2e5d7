import { describe, expect, it, vi } from 'vitest';
import {
  createBookedClass,
  createTestBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { createTestClass, ONLINE_CLASS_FIELDS } from '../support/class-factories.js';
import { cancelBooking, cancelClass, patchClass } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

describe('PATCH /classes/{classId} on a published class', () => {
  it('changes the price and raises revision while no booking exists', async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher, { priceMinor: 1800 });

    const { body: updatedClass } = await patchClass(teacher, yogaClass, { priceMinor: 1999 });

    expect(updatedClass).toMatchObject({ priceMinor: 1999, revision: 1, isPriceLocked: false });
  });

  it.each([
    [{ priceMinor: 'price_locked' }, { priceMinor: 2000 }],
    [{ currency: 'price_locked' }, { currency: 'USD' }],
    [{ startsAt: 'within_cancellation_cutoff' }, { startsAt: '2027-06-08T20:40:00Z' }],
    [{ startsAt: 'in_past' }, { startsAt: '2027-06-01T07:00:00Z' }],
    [{ meetingUrl: 'required' }, { format: 'online' }],
    [{ paymentMethods: 'payment_method_required' }, { paymentMethods: [] }],
  ])('returns the field error %j when the class is booked', async (expectedErrors, changes) => {
    const { teacher, yogaClass } = await createBookedClass();

    expect((await patchClass(teacher, yogaClass, changes)).body.fieldErrors).toEqual(
      expectedErrors,
    );
  });

  it('accepts the unchanged price of a booked class', async () => {
    const { teacher, yogaClass } = await createBookedClass();

    const { body: updatedClass } = await patchClass(teacher, yogaClass, { priceMinor: 1800 });

    expect(updatedClass).toMatchObject({ priceMinor: 1800, isPriceLocked: true });
  });

  it('keeps the price locked after the only booking is cancelled', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    await cancelBooking(student, booking);

    const { fieldErrors } = (await patchClass(teacher, yogaClass, { priceMinor: 2000 })).body;

    expect(fieldErrors).toEqual({ priceMinor: 'price_locked' });
  });

  it.each([
    [1, { fieldErrors: { capacity: 'below_enrolled_count' } }],
    [2, { capacity: 2 }],
  ])('with two bookings and capacity %i returns %j', async (capacity, expectedBody) => {
    const { teacher, yogaClass } = await createBookedClass();
    await createTestBooking(await createTestStudent(), yogaClass);

    expect((await patchClass(teacher, yogaClass, { capacity })).body).toMatchObject(expectedBody);
  });

  it('moves a booked class whose cutoff has already passed', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    vi.setSystemTime('2027-06-12T05:00:00Z');
    const startsAt = '2027-06-12T07:30:00.000Z';

    expect((await patchClass(teacher, yogaClass, { startsAt })).body).toMatchObject({ startsAt });
  });

  it('returns class_cancelled for a cancelled class', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    await cancelClass(teacher, yogaClass);

    expect((await patchClass(teacher, yogaClass, { capacity: 5 })).body.code).toBe(
      'class_cancelled',
    );
  });

  it('returns forbidden to another user', async () => {
    const { student, yogaClass } = await createBookedClass();

    expect((await patchClass(student, yogaClass, { capacity: 5 })).body.code).toBe('forbidden');
  });
});

describe('the students of an edited class', () => {
  it.each([
    [['time'], { startsAt: '2027-06-13T07:00:00Z' }],
    [['location'], { address: 'Jardim da Estrela' }],
    [['location', 'meeting_link', 'other'], ONLINE_CLASS_FIELDS],
    [['other'], { title: 'Sunrise Hatha' }],
  ])('get one notification of the changes %j', async (expectedChanges, changes) => {
    const { teacher, student, yogaClass } = await createBookedClass();

    await patchClass(teacher, yogaClass, changes);

    expect(await fetchNotifications(student, 'class_changed')).toMatchObject([
      { details: { changes: expectedChanges } },
    ]);
  });

  it('get no notification when the form is saved with only a new capacity', async () => {
    const { teacher, student, yogaClass } = await createBookedClass();

    const { body: updatedClass } = await patchClass(teacher, yogaClass, {
      ...yogaClass,
      capacity: 20,
    });

    expect(updatedClass.capacity).toBe(20);
    expect(await fetchNotifications(student, 'class_changed')).toEqual([]);
  });

  it("are emailed a new time in the class's time zone", async () => {
    const { teacher, student, yogaClass } = await createBookedClass();

    await patchClass(teacher, yogaClass, { startsAt: '2027-06-13T09:30:00Z' });
    await server.runDueJobs();

    expect(server.sentEmails).toMatchObject([
      { to: student.email, text: expect.stringMatching(/13 June 2027.*10:30.*Europe\/Lisbon/) },
    ]);
  });

  it('are not emailed a new title', async () => {
    const { teacher, yogaClass } = await createBookedClass();

    await patchClass(teacher, yogaClass, { title: 'Sunrise Hatha' });
    await server.runDueJobs();

    expect(server.sentEmails).toEqual([]);
  });
});
