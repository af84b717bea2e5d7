import { isDeepStrictEqual } from 'node:util';
import { groupByKey } from '../collections/group-by-key.js';
import type { Transaction } from '../database/queries.js';
import { enqueueJobs } from '../jobs/job.js';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.js';
import { sendUserEmailJob, type UserEmail } from '../notifications/notification-jobs.js';
import type { NotificationDetails } from '../notifications/notification-schemas.js';
import { listActiveBookings } from './class-booking-repository.js';
import { buildClassChangedEmail } from './class-emails.js';
import type { ClassRow } from './class-repository.js';

type ClassChange = NonNullable<NotificationDetails['changes']>[number];

/** Students are not notified of an edit to any other field. */
const NOTIFIED_FIELDS: { change: ClassChange; fields: (keyof ClassRow)[] }[] = [
  { change: 'time', fields: ['startsAt', 'durationMin'] },
  { change: 'location', fields: ['address', 'lat', 'lng'] },
  { change: 'meeting_link', fields: ['meetingUrl'] },
  { change: 'other', fields: ['title', 'format'] },
];

export interface ClassEdit {
  before: ClassRow;
  after: ClassRow;
}

function listChanges({ before, after }: ClassEdit): ClassChange[] {
  return NOTIFIED_FIELDS.filter(({ fields }) =>
    fields.some((field) => !isDeepStrictEqual(before[field], after[field])),
  ).map(({ change }) => change);
}

/** A student gets one notification and at most one email, however many classes they booked. */
export async function notifyClassChanges(
  transaction: Transaction,
  edits: ClassEdit[],
): Promise<void> {
  const changedBookings = [];
  for (const edit of edits) {
    const changes = listChanges(edit);
    if (changes.length === 0) continue;
    const bookings = await listActiveBookings(transaction, edit.after.id);
    changedBookings.push(
      ...bookings.map((booking) => ({ ...booking, yogaClass: edit.after, changes })),
    );
  }

  const notifications: NewNotification[] = [];
  const emails: UserEmail[] = [];
  for (const bookings of groupByKey(changedBookings, ({ studentId }) => studentId)) {
    const [{ id: bookingId, studentId: userId, yogaClass: firstClass }] = bookings;
    const changes = [...new Set(bookings.flatMap((booking) => booking.changes))];
    const details = { changes, classCount: bookings.length };
    notifications.push({
      type: 'class_changed',
      userId,
      classId: firstClass.id,
      bookingId,
      details,
    });
    if (changes.every((change) => change === 'other')) continue;
    const classes = bookings.map(({ yogaClass }) => yogaClass);
    emails.push({ userId, ...buildClassChangedEmail(firstClass.title, classes) });
  }
  await createNotifications(transaction, notifications);
  await enqueueJobs(transaction, sendUserEmailJob, emails);
}
