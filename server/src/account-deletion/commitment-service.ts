import type { BookingRow } from '../bookings/booking-repository.js';
import { cancelLockedClasses } from '../bookings/cancel-class.js';
import { lockOwnClass } from '../classes/class-access.js';
import { groupByKey } from '../collections/group-by-key.js';
import type { Transaction } from '../database/queries.js';
import { lockUser } from '../users/user-repository.js';
import {
  listUpcomingBookings,
  listUpcomingClasses,
  lockAffectedClasses,
} from './commitment-repository.js';

/**
 * A user's row is locked before their classes, as in a class edit. A booking that commits while
 * this waits for a lock is left out, because its class is not locked; callers repeat in a job.
 */
export async function lockCommitments(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<{ classIds: string[]; bookings: BookingRow[] }> {
  await lockUser(transaction, userId);
  const classIds = await lockAffectedClasses(transaction, userId);
  const bookings = await listUpcomingBookings(transaction, userId, now);
  return { classIds, bookings: bookings.filter(({ classId }) => classIds.includes(classId)) };
}

/** The classes of a series are cancelled together, so each of its students is notified once. */
export async function cancelUpcomingClasses(
  transaction: Transaction,
  teacherId: string,
  reason: string,
  now: Date,
): Promise<void> {
  const classes = [];
  for (const { id } of await listUpcomingClasses(transaction, teacherId, now)) {
    classes.push(await lockOwnClass(transaction, teacherId, id));
  }
  for (const seriesClasses of groupByKey(classes, ({ id, seriesId }) => seriesId ?? id)) {
    await cancelLockedClasses(transaction, seriesClasses, reason, now);
  }
}
