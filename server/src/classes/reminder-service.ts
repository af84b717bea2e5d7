import type { Pool } from 'pg';
import { runInTransaction } from '../database/queries.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { listActiveBookings } from './class-booking-repository.js';
import type { Reminder } from './class-jobs.js';
import { lockClass } from './class-repository.js';
import { insertSentReminder } from './reminder-repository.js';

export function sendReminders(pool: Pool, reminder: Reminder): Promise<void> {
  const { classId, startsAt, leadHours } = reminder;
  return runInTransaction(pool, async (transaction) => {
    const now = new Date();
    const yogaClass = await lockClass(transaction, classId);
    if (yogaClass?.status !== 'published' || yogaClass.startsAt <= now) return;
    // A class that moves to less than leadHours from now leaves its old job in place.
    if (yogaClass.startsAt.toISOString() !== startsAt) return;
    if (!(await insertSentReminder(transaction, reminder))) return;

    const bookings = await listActiveBookings(transaction, classId);
    await createNotifications(
      transaction,
      bookings
        .filter(({ status }) => status === 'confirmed')
        .map(({ id, studentId }) => ({
          type: 'reminder',
          userId: studentId,
          classId,
          bookingId: id,
          details: { hoursBeforeStart: leadHours },
        })),
      now,
    );
  });
}
