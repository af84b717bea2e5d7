import { describe, expect, it, vi } from 'vitest';
import { sendReminders } from '../../src/classes/reminder-service.js';
import {
  createBookedClass,
  createTestBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { runJobsAt } from '../support/jobs.js';
import { cancelBooking, patchClass } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

describe('reminders', () => {
  it('follow a class from Wednesday 18:00 to Friday 09:00, for remaining students only', async () => {
    vi.setSystemTime('2027-06-14T10:00:00Z');
    const { teacher, student, yogaClass } = await createBookedClass({
      startsAt: '2027-06-16T18:00:00Z',
    });
    const cancellingStudent = await createTestStudent();
    const booking = await createTestBooking(cancellingStudent, yogaClass);

    await patchClass(teacher, yogaClass, { startsAt: '2027-06-18T09:00:00Z' });
    await cancelBooking(cancellingStudent, booking);
    await runJobsAt('2027-06-15T18:00:00Z', '2027-06-16T17:00:00Z');
    await runJobsAt('2027-06-17T09:00:00Z', '2027-06-18T08:00:00Z');

    expect(await fetchNotifications(student, 'reminder')).toMatchObject([
      { createdAt: '2027-06-18T08:00:00.000Z', details: { hoursBeforeStart: 1 } },
      { createdAt: '2027-06-17T09:00:00.000Z', details: { hoursBeforeStart: 24 } },
    ]);
    expect(await fetchNotifications(cancellingStudent, 'reminder')).toEqual([]);
  });

  it('skip the old 24-hour time of a class that moves to less than 24 hours from now', async () => {
    const { teacher, student, yogaClass } = await createBookedClass();
    vi.setSystemTime('2027-06-11T06:00:00Z');

    await patchClass(teacher, yogaClass, { startsAt: '2027-06-11T20:00:00Z' });
    await runJobsAt('2027-06-11T07:00:00Z');

    expect(await fetchNotifications(student, 'reminder')).toEqual([]);
  });

  it('are sent once when the job runs twice', async () => {
    const { student, yogaClass } = await createBookedClass();
    const reminder = { classId: yogaClass.id, startsAt: yogaClass.startsAt, leadHours: 24 };

    await sendReminders(server.pool, reminder);
    await sendReminders(server.pool, reminder);

    expect(await fetchNotifications(student, 'reminder')).toHaveLength(1);
  });

  it('are not sent when the jobs run after the start', async () => {
    const { student, yogaClass } = await createBookedClass();

    await runJobsAt(yogaClass.startsAt);

    expect(await fetchNotifications(student, 'reminder')).toEqual([]);
  });
});
