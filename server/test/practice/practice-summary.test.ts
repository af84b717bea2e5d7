import { describe, expect, it, vi } from 'vitest';
import { createBookedClass, createTestBooking } from '../support/booking-factories.js';
import { createTestClass } from '../support/class-factories.js';
import { recordAttendance } from '../support/requests.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

/** A student with a booking at each of the UTC times, given as `MM-ddTHH:mm` in 2027. */
async function createBookedStudent(startTimes: string[]) {
  const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
  for (const startTime of startTimes) {
    const fields = { startsAt: `2027-${startTime}:00Z`, durationMin: 75 };
    await createTestBooking(student, await createTestClass(teacher, fields));
  }
  return student;
}

async function fetchSummary(student, timeZone = 'UTC') {
  return (await student.api.get('/me/practice-summary').query({ timeZone })).body;
}

describe('GET /me/practice-summary', () => {
  it('sums the classes that have ended', async () => {
    const student = await createBookedStudent(['06-09T07:00', '06-10T07:00', '06-11T07:00']);
    vi.setSystemTime('2027-06-11T07:30:00Z');

    expect(await fetchSummary(student)).toEqual({
      classCount: 2,
      totalMinutes: 150,
      consecutiveWeekCount: 1,
    });
  });

  it('excludes a no_show booking', async () => {
    const { teacher, student, booking } = await createBookedClass();
    vi.setSystemTime('2027-06-13T00:00:00Z');
    await recordAttendance(teacher, booking, 'no_show');

    expect((await fetchSummary(student)).classCount).toBe(0);
  });

  it.each([
    ['in the week of the last class', '2027-07-01T12:00:00Z', 2],
    ['at the end of the following week', '2027-07-11T23:59:00Z', 2],
    ['after a whole week with no class', '2027-07-12T00:00:00Z', 0],
  ])('counts the weeks since the last gap %s', async (_period, now, expectedCount) => {
    const student = await createBookedStudent(['06-09T07:00', '06-21T07:00', '06-30T07:00']);
    vi.setSystemTime(now);

    expect((await fetchSummary(student)).consecutiveWeekCount).toBe(expectedCount);
  });

  it.each([
    ['America/New_York', 1],
    ['Asia/Calcutta', 2],
  ])('assigns Sunday 20:00 UTC to its week in %s', async (timeZone, expectedCount) => {
    const student = await createBookedStudent(['06-09T07:00', '06-13T20:00']);
    vi.setSystemTime('2027-06-15T12:00:00Z');

    expect((await fetchSummary(student, timeZone)).consecutiveWeekCount).toBe(expectedCount);
  });

  it('returns a field error for an unknown timeZone', async () => {
    const body = await fetchSummary(await createTestStudent(), 'Mars/Olympus');

    expect(body.fieldErrors).toEqual({ timeZone: 'invalid' });
  });
});
