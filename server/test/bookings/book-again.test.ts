import { describe, expect, it, vi } from 'vitest';
import { createTestSeries } from '../series/series-factories.js';
import {
  createBookedClass,
  createTestBooking,
  fetchBooking,
} from '../support/booking-factories.js';
import { cancelBooking, cancelClass } from '../support/requests.js';
import { createTestStudent } from '../support/user-factories.js';

const AFTER_FIRST_CLASS = '2027-06-13T00:00:00Z';

describe('a past booking', () => {
  it('has the next date of its series that is not cancelled as nextClassId', async () => {
    const { teacher, classes } = await createTestSeries();
    const student = await createTestStudent();
    const booking = await createTestBooking(student, classes[0]);
    await cancelClass(teacher, classes[1]);
    vi.setSystemTime(AFTER_FIRST_CLASS);

    expect((await fetchBooking(student, booking)).nextClassId).toBe(classes[2].id);
  });

  it('has no nextClassId when its class has no series', async () => {
    const { student, booking } = await createBookedClass();
    vi.setSystemTime(AFTER_FIRST_CLASS);

    expect(await fetchBooking(student, booking)).toMatchObject({
      canBookAgain: true,
      nextClassId: null,
    });
  });

  it('has its own class as nextClassId when it was cancelled before the start', async () => {
    const { student, yogaClass, booking } = await createBookedClass();

    const response = await cancelBooking(student, booking);

    expect(response.body.nextClassId).toBe(yogaClass.id);
  });

  it('cannot be booked again after the teacher deleted the account', async () => {
    const { teacher, student, booking } = await createBookedClass();

    await teacher.api.delete('/me').expect(204);

    expect((await fetchBooking(student, booking)).canBookAgain).toBe(false);
  });
});
