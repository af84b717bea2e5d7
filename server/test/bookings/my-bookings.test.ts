import { describe, expect, it, vi } from 'vitest';
import { createBookedClass, createTestBooking } from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import { cancelBooking } from '../support/requests.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

async function createStudentWithBookings() {
  const [teacher, student] = [await createTestTeacher(), await createTestStudent()];
  for (const day of [12, 10, 13, 11]) {
    const fields = { title: `June ${day}`, startsAt: `2027-06-${day}T07:00:00Z` };
    await createTestBooking(student, await createTestClass(teacher, fields));
  }
  return student;
}

/** Reads every page, one booking at a time. */
async function listClassTitles(student, period, cursor?) {
  const { body } = await student.api.get('/me/bookings').query({ period, cursor, limit: 1 });
  const titles = body.items.map((booking) => booking.class.title);
  if (!body.nextCursor) return titles;
  return [...titles, ...(await listClassTitles(student, period, body.nextCursor))];
}

describe('GET /me/bookings', () => {
  it('lists running and future classes as upcoming, soonest first', async () => {
    const student = await createStudentWithBookings();
    vi.setSystemTime('2027-06-11T07:59:59Z');

    expect(await listClassTitles(student, 'upcoming')).toEqual(['June 11', 'June 12', 'June 13']);
  });

  it('lists ended classes as past, latest first', async () => {
    const student = await createStudentWithBookings();
    vi.setSystemTime('2027-06-11T08:00:00Z');

    expect(await listClassTitles(student, 'past')).toEqual(['June 11', 'June 10']);
  });

  it('moves a cancelled booking of a future class to past', async () => {
    const { student, booking } = await createBookedClass({ title: 'Cancelled' });

    await cancelBooking(student, booking);

    expect(await listClassTitles(student, 'upcoming')).toEqual([]);
    expect(await listClassTitles(student, 'past')).toEqual(['Cancelled']);
  });

  it("omits other students' bookings", async () => {
    await createBookedClass();

    expect(await listClassTitles(await createTestStudent(), 'upcoming')).toEqual([]);
  });
});
