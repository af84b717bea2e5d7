import { addMinutes } from 'date-fns';
import type { Pool } from 'pg';
import { cancelUpcomingClasses, lockCommitments } from '../account-deletion/commitment-service.js';
import { deleteUserSessions } from '../auth/session-repository.js';
import { MAX_REQUEST_MINUTES } from '../auth/session-service.js';
import { applyEventToBookings } from '../bookings/apply-booking-event.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../jobs/job.js';
import { sendUserEmailJob } from '../notifications/notification-jobs.js';
import { getUserRoom } from '../realtime/rooms.js';
import { lockSuspensionStatus, saveSuspendedAt } from '../users/suspension-repository.js';
import { removeFromWaitlists } from '../waitlist/waitlist-service.js';
import { buildReinstatementEmail, buildSuspensionEmail } from './moderation-emails.js';
import { enforceSuspensionJob } from './moderation-jobs.js';

const CLASS_CANCEL_REASON = 'This teacher is no longer available on Tadasa.';

/** The user did not choose to cancel, so their bookings are refunded after the cutoff too. */
async function cancelCommitments(transaction: Transaction, userId: string): Promise<void> {
  const now = new Date();
  const { classIds, bookings } = await lockCommitments(transaction, userId, now);
  await removeFromWaitlists(transaction, userId, classIds);
  await applyEventToBookings(transaction, bookings, { type: 'cancelled', cause: 'student' });
  await cancelUpcomingClasses(transaction, userId, CLASS_CANCEL_REASON, now);
}

export function suspendUser(pool: Pool, userId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date();
    if (!(await saveSuspendedAt(transaction, userId, now))) {
      throw new ApiError(
        'not_found',
        `userId (${userId}) is unknown, deleted or already suspended`,
      );
    }
    await deleteUserSessions(transaction, userId);
    await cancelCommitments(transaction, userId);
    await enqueueJob(transaction, sendUserEmailJob, buildSuspensionEmail(userId));
    for (const runAt of [now, addMinutes(now, MAX_REQUEST_MINUTES)]) {
      await enqueueJob(transaction, enforceSuspensionJob, { userId }, { runAt });
    }
  });
}

/**
 * Closes the user's sockets, which only a server process can reach, and cancels what a request
 * that was authenticated just before the suspension booked or published just after it.
 */
export function enforceSuspension(
  { pool, socketServer }: AppContext,
  userId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { isSuspended } = await lockSuspensionStatus(transaction, userId);
    if (!isSuspended) return;
    socketServer.in(getUserRoom(userId)).disconnectSockets(true);
    await cancelCommitments(transaction, userId);
  });
}

export function reinstateUser(pool: Pool, userId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    if (!(await saveSuspendedAt(transaction, userId, null))) {
      throw new ApiError('not_found', `userId (${userId}) is unknown, deleted or not suspended`);
    }
    await enqueueJob(transaction, sendUserEmailJob, buildReinstatementEmail(userId));
  });
}
