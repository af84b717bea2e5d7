import { addHours, subHours, subMinutes } from 'date-fns';
import { getRecipients } from '../../src/bookings/booking-notifications.js';
import { executeStatement } from '../../src/database/queries.js';
import {
  createNotifications,
  type NewNotification,
} from '../../src/notifications/create-notifications.js';
import { sendUserEmailJob } from '../../src/notifications/notification-jobs.js';
import type { InsertedClass } from './insert-demo-class.js';
import type { DemoContext } from './insert-demo-users.js';

const RESCHEDULE_AGE_MINUTES = 156;
const REMINDER_LEAD_HOURS = 24;
const MAX_UNREAD_AGE_HOURS = 3;

type DatedNotification = [notification: NewNotification, createdAt: Date];

function listPastNotifications(
  { now }: DemoContext,
  { yogaClass, date, bookings: [booking] }: InsertedClass,
): DatedNotification[] {
  if (!booking || date.dayOffset < 0) return [];
  const { student } = getRecipients(booking);
  const reminderTime = subHours(yogaClass.startsAt, REMINDER_LEAD_HOURS);
  const notifications: DatedNotification[] = [];
  if (date.demoBooking === 'paid') {
    notifications.push([{ ...student, type: 'payment_received' }, addHours(booking.createdAt, 1)]);
  }
  if (date.demoBooking && reminderTime < now) {
    const details = { hoursBeforeStart: REMINDER_LEAD_HOURS };
    notifications.push([{ ...student, type: 'reminder', details }, reminderTime]);
  }
  if (date.wasRescheduled) {
    notifications.push([
      { ...student, type: 'class_changed', details: { changes: ['time'] } },
      subMinutes(now, RESCHEDULE_AGE_MINUTES),
    ]);
  }
  return notifications;
}

/** Runs last: it also backdates, marks as read and marks as delivered what earlier steps created. */
export async function insertDemoNotifications(
  context: DemoContext,
  classes: InsertedClass[],
): Promise<void> {
  const { transaction, now } = context;
  for (const insertedClass of classes) {
    for (const [notification, createdAt] of listPastNotifications(context, insertedClass)) {
      await createNotifications(transaction, [notification], createdAt);
    }
  }
  await executeStatement(
    transaction,
    `UPDATE notifications
     SET created_at = classes.starts_at - interval '18 hours'
     FROM classes
     WHERE classes.id = notifications.class_id AND type = 'class_cancelled'`,
  );
  await executeStatement(
    transaction,
    'UPDATE notifications SET read = true WHERE created_at < $1',
    [subHours(now, MAX_UNREAD_AGE_HOURS)],
  );
  await executeStatement(transaction, 'DELETE FROM notification_outbox');
  await executeStatement(
    transaction,
    `SELECT FROM graphile_worker.complete_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1)
     )`,
    [sendUserEmailJob.name],
  );
}
