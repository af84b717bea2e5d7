import { cancelLockedClasses } from '../bookings/cancel-class.js';
import { lockOwnClass } from '../classes/class-access.js';
import type { Transaction } from '../database/queries.js';
import { lockUser } from '../users/user-repository.js';
import { listUpcomingClasses, lockAffectedClasses } from './commitment-repository.js';

/** A user's row is locked before their classes, as in a class edit. Returns the classes' ids. */
export async function lockCommitments(transaction: Transaction, userId: string): Promise<string[]> {
  await lockUser(transaction, userId);
  return lockAffectedClasses(transaction, userId);
}

export async function cancelUpcomingClasses(
  transaction: Transaction,
  teacherId: string,
  reason: string,
  now: Date,
): Promise<void> {
  for (const { id: classId } of await listUpcomingClasses(transaction, teacherId, now)) {
    const yogaClass = await lockOwnClass(transaction, teacherId, classId);
    await cancelLockedClasses(transaction, [yogaClass], reason, now);
  }
}
