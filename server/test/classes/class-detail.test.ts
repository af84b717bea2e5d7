import { describe, expect, it, vi } from 'vitest';
import { createBookedClass } from '../support/booking-factories.js';
import { createTestClass, fetchClass, ONLINE_CLASS_FIELDS } from '../support/class-factories.js';
import { cancelBooking } from '../support/requests.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const { meetingUrl } = ONLINE_CLASS_FIELDS;

describe('GET /classes/{classId}', () => {
  it('returns canBook, the default method and the deadline to a student with no booking', async () => {
    const teacher = await createTestTeacher({ teacherProfile: { yearsExperience: 9 } });
    const yogaClass = await createTestClass(teacher, { priceMinor: 1800 });

    expect(await fetchClass(await createTestStudent(), yogaClass)).toMatchObject({
      teacherYearsExperience: 9,
      canBook: true,
      canEdit: false,
      canCancel: false,
      myBooking: null,
      defaultPaymentMethod: 'cash',
      cancellationDeadline: '2027-06-11T19:00:00.000Z',
      isPastCancellationDeadline: false,
    });
  });

  it("returns the caller's active booking", async () => {
    const { student, yogaClass, booking } = await createBookedClass();

    expect(await fetchClass(student, yogaClass)).toMatchObject({
      bookingRefusal: 'already_booked',
      myBooking: { id: booking.id, paymentStatus: 'pay_at_class', canCancel: true },
    });
  });

  it('lets the teacher edit and cancel, but not book', async () => {
    const yogaClass = await createTestClass(await createTestTeacher());

    expect(yogaClass).toMatchObject({
      bookingRefusal: 'own_class',
      canEdit: true,
      canCancel: true,
    });
  });

  it.each([
    ['2027-06-12T06:59:59Z', 'class_full'],
    ['2027-06-12T07:00:00Z', 'class_started'],
    ['2027-06-12T08:00:00Z', 'class_ended'],
  ])('at %s refuses a full class with %s', async (time, bookingRefusal) => {
    const { yogaClass } = await createBookedClass({ capacity: 1 });
    vi.setSystemTime(time);

    const classDetail = await fetchClass(await createTestStudent(), yogaClass);

    expect(classDetail).toMatchObject({ canBook: false, bookingRefusal });
  });
});

describe('meetingUrl', () => {
  it('is returned to the teacher and a confirmed student', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass(ONLINE_CLASS_FIELDS);

    expect(await fetchClass(teacher, yogaClass)).toMatchObject({ meetingUrl });
    expect(await fetchClass(student, yogaClass)).toMatchObject({ meetingUrl });
    expect(booking).toMatchObject({ meetingUrl });
  });

  it('is not returned to a student with no booking', async () => {
    const { yogaClass } = await createBookedClass(ONLINE_CLASS_FIELDS);

    const classDetail = await fetchClass(await createTestStudent(), yogaClass);

    expect(JSON.stringify(classDetail)).not.toContain(meetingUrl);
  });

  it('is not returned to a student who cancelled', async () => {
    const { student, yogaClass, booking } = await createBookedClass(ONLINE_CLASS_FIELDS);

    const response = await cancelBooking(student, booking).expect(200);

    expect(response.text).not.toContain(meetingUrl);
    expect((await fetchClass(student, yogaClass)).meetingUrl).toBeNull();
  });

  it('lets the teacher cancel a running class but not edit it', async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher);
    vi.setSystemTime(yogaClass.startsAt);

    expect(await fetchClass(teacher, yogaClass)).toMatchObject({ canEdit: false, canCancel: true });
  });
});
