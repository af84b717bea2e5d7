import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../database/queries.js';
import { enqueueJobs } from '../jobs/job.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { sendUserEmailJob } from '../notifications/notification-jobs.js';
import type { NotificationDetails } from '../notifications/notification-schemas.js';
import { listActiveBookings } from './class-booking-repository.js';
import { buildClassChangedEmail } from './class-emails.js';
import type { ClassRow } from './class-repository.js';

type ClassChange = NonNullable<NotificationDetails['changes']>[number];

/** Students are not told of an edit to any other field. */
const NOTIFIED_FIELDS: { change: ClassChange; fields: (keyof ClassRow)[] }[] = [
  { change: 'time', fields: ['startsAt', 'durationMin'] },
  { change: 'location', fields: ['address', 'lat', 'lng'] },
  { change: 'meeting_link', fields: ['meetingUrl'] },
  { change: 'other', fields: ['title', 'format'] },
];

export async function notifyClassChange(
  transaction: Transaction,
  before: ClassRow,
  after: ClassRow,
  now: Date,
): Promise<void> {
  const changes = NOTIFIED_FIELDS.filter(({ fields }) =>
    fields.some((field) => !isDeepStrictEqual(before[field], after[field])),
  ).map(({ change }) => change);
  if (changes.length === 0) return;

  const bookings = await listActiveBookings(transaction, after.id);
  await createNotifications(
    transaction,
    bookings.map(({ id, studentId }) => ({
      type: 'class_changed',
      userId: studentId,
      classId: after.id,
      bookingId: id,
      details: { changes },
    })),
    now,
  );
  if (changes.every((change) => change === 'other')) return;

  const email = buildClassChangedEmail(after);
  const emails = bookings.map(({ studentId }) => ({ userId: studentId, ...email }));
  await enqueueJobs(transaction, sendUserEmailJob, emails);
}
