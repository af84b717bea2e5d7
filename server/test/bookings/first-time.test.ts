import { describe, expect, it, vi } from 'vitest';
import { createBookedClass, createTestBooking } from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import { recordAttendance } from '../support/requests.js';
import { createTestTeacher } from '../support/user-factories.js';

async function fetchIsFirstTime(teacher, yogaClass) {
  return (await teacher.api.get(`/classes/${yogaClass.id}/bookings`)).body.items[0].isFirstTime;
}

async function bookLaterClass(teacher, student) {
  const laterClass = await createTestClass(teacher, { startsAt: '2027-06-19T07:00:00Z' });
  await createTestBooking(student, laterClass);
  return laterClass;
}

describe('isFirstTime of an enrollment', () => {
  it("is true only for the student's earliest class with the teacher", async () => {
    const { teacher, student, yogaClass } = await createBookedClass();
    const laterClass = await bookLaterClass(teacher, student);

    expect(await fetchIsFirstTime(teacher, yogaClass)).toBe(true);
    expect(await fetchIsFirstTime(teacher, laterClass)).toBe(false);
  });

  it("ignores another teacher's classes", async () => {
    const { student } = await createBookedClass();
    const teacher = await createTestTeacher();

    expect(await fetchIsFirstTime(teacher, await bookLaterClass(teacher, student))).toBe(true);
  });

  it('ignores an earlier no_show', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    vi.setSystemTime(yogaClass.startsAt);
    await recordAttendance(teacher, booking, 'no_show');

    expect(await fetchIsFirstTime(teacher, await bookLaterClass(teacher, student))).toBe(true);
  });
});
