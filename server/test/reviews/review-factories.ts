import { vi } from 'vitest';
import { createBookedClass, createTestBooking } from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import { createTestStudent, createTestTeacher, type TestUser } from '../support/user-factories.js';

export const CLASS_END_TIME = '2027-06-12T08:00:00.000Z';

export function postReview(student: TestUser, booking: { id: string }, fields: object = {}) {
  return student.api.post(`/bookings/${booking.id}/reviews`).send({ rating: 5, ...fields });
}

/** A booked class, with the clock at its end. */
export async function createEndedClass() {
  const bookedClass = await createBookedClass();
  vi.setSystemTime(CLASS_END_TIME);
  return bookedClass;
}

export async function createReviewedClass(fields: object = {}) {
  const endedClass = await createEndedClass();
  const response = await postReview(endedClass.student, endedClass.booking, fields).expect(201);
  return { ...endedClass, review: response.body };
}

/** A teacher with one review of each rating, each by another student. */
export async function createRatedTeacher(ratings: number[]) {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass(teacher);
  const students = await Promise.all(ratings.map(() => createTestStudent()));
  const bookings = await Promise.all(
    students.map((student) => createTestBooking(student, yogaClass)),
  );
  vi.setSystemTime(CLASS_END_TIME);
  const reviews = await Promise.all(
    ratings.map(async (rating, index) => {
      const response = await postReview(students[index], bookings[index], { rating }).expect(201);
      return { id: response.body.id, student: students[index] };
    }),
  );
  return { teacher, yogaClass, reviews };
}

export async function fetchTeacherRating(teacher: TestUser) {
  return (await teacher.api.get(`/teachers/${teacher.id}`).expect(200)).body.rating;
}
