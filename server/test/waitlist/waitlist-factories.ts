import { createTestBooking } from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import { cancelBooking } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudents, createTestTeacher } from '../support/user-factories.js';

export const postWaitlistEntry = (user, { id }) => user.api.post(`/classes/${id}/waitlist`);
export const deleteWaitlistEntry = (user, { id }) => user.api.delete(`/classes/${id}/waitlist`);

/** Returns the new students in the order of joining. */
export async function addWaitingStudents(yogaClass, count: number) {
  const students = await createTestStudents(count);
  for (const student of students) await postWaitlistEntry(student, yogaClass).expect(201);
  return students;
}

/** A free class with every seat booked. Each booking carries its `student`. */
export async function createFullClass({ capacity = 1, waitingCount = 2 } = {}) {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass(teacher, { capacity });
  const bookings = await Promise.all(
    (await createTestStudents(capacity)).map(async (student) => ({
      ...(await createTestBooking(student, yogaClass)),
      student,
    })),
  );
  const waitingStudents = await addWaitingStudents(yogaClass, waitingCount);
  return { teacher, yogaClass, bookings, waitingStudents };
}

/** A class whose only seat is offered to `holder`, with `nextStudent` waiting. */
export async function createOfferedSeat() {
  const { teacher, yogaClass, bookings, waitingStudents } = await createFullClass();
  await cancelBooking(bookings[0].student, bookings[0]).expect(200);
  return { teacher, yogaClass, holder: waitingStudents[0], nextStudent: waitingStudents[1] };
}

export async function listOfferHolderIds({ id }) {
  const { rows } = await server.pool.query(
    `SELECT student_id
     FROM waitlist_entries
     WHERE class_id = $1 AND offer_expires_at IS NOT NULL
     ORDER BY sequence_number`,
    [id],
  );
  return rows.map((row) => row.student_id);
}

/** The class's counters beside the rows that they count. */
export async function countSeats({ id }) {
  const { rows } = await server.pool.query(
    `SELECT
       enrolled_count AS "enrolledCount",
       (SELECT count(*) FROM bookings WHERE class_id = $1 AND status <> 'cancelled') AS "bookingRowCount",
       offered_count AS "offeredCount",
       (SELECT count(offer_expires_at) FROM waitlist_entries WHERE class_id = $1) AS "offerRowCount"
     FROM classes
     WHERE id = $1`,
    [id],
  );
  return rows[0];
}

export function buildSeatCounts({ enrolledCount, offeredCount }) {
  return {
    enrolledCount,
    bookingRowCount: enrolledCount,
    offeredCount,
    offerRowCount: offeredCount,
  };
}
