import { addMinutes } from 'date-fns';
import type { Pool } from 'pg';
import { MAX_REQUEST_MINUTES } from '../auth/session-service.js';
import { applyEventToBookings } from '../bookings/apply-booking-event.js';
import type { BookingRow } from '../bookings/booking-repository.js';
import { canStudentCancel } from '../classes/booking-summary.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { enqueueJob } from '../jobs/job.js';
import { getUserRoom } from '../realtime/rooms.js';
import { removeFromWaitlists } from '../waitlist/waitlist-service.js';
import {
  deleteUnbookedClasses,
  listUpcomingBookings,
  listUpcomingClasses,
} from './commitment-repository.js';
import { cancelUpcomingClasses, lockCommitments } from './commitment-service.js';
import { repeatErasureJob, settleDeletedAccountJob } from './deletion-jobs.js';
import type { DeletionEffects } from './deletion-schemas.js';
import { DELETION_CANCEL_REASON, erasePersonalData } from './erasure-repository.js';
import {
  eraseContactAndPayees,
  hasUnsettledPayments,
  insertContact,
  listManualRefunds,
} from './settlement-repository.js';

function isPastCutoff({ status, startsAt }: BookingRow, now: Date): boolean {
  return !canStudentCancel(status, startsAt, now);
}

export async function getDeletionEffects(pool: Pool, userId: string): Promise<DeletionEffects> {
  const now = new Date();
  const bookings = await listUpcomingBookings(pool, userId, now);
  const paidBookings = bookings.filter(
    ({ paymentStatus, amountMinor }) => paymentStatus === 'paid' && amountMinor > 0,
  );
  const classes = await listUpcomingClasses(pool, userId, now);
  return {
    cancelledBookingCount: bookings.length,
    forfeitedBookingCount: paidBookings.filter((booking) => isPastCutoff(booking, now)).length,
    cancelledClassCount: classes.filter(({ enrolledCount }) => enrolledCount > 0).length,
  };
}

async function cancelCommitments(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const { classIds, bookings } = await lockCommitments(transaction, userId, now);
  await removeFromWaitlists(transaction, userId, classIds);

  const timelyBookings = bookings.filter((booking) => !isPastCutoff(booking, now));
  const lateBookings = bookings.filter((booking) => isPastCutoff(booking, now));
  await applyEventToBookings(transaction, timelyBookings, { type: 'cancelled', cause: 'student' });
  await applyEventToBookings(transaction, lateBookings, { type: 'forfeited' });

  await deleteUnbookedClasses(transaction, userId);
  await cancelUpcomingClasses(transaction, userId, DELETION_CANCEL_REASON, now);
}

/** The address and the payees are kept only if a refund still needs them. */
async function startSettlement(transaction: Transaction, userId: string): Promise<void> {
  const hasManualRefunds = (await listManualRefunds(transaction, userId)).length > 0;
  if (hasManualRefunds || (await hasUnsettledPayments(transaction, userId))) {
    await insertContact(transaction, userId);
    await enqueueJob(
      transaction,
      settleDeletedAccountJob,
      { userId, retryCount: 0 },
      { key: userId },
    );
  } else {
    await eraseContactAndPayees(transaction, userId);
  }
}

export async function deleteAccount(
  { pool, socketServer }: AppContext,
  userId: string,
): Promise<void> {
  await runInTransaction(pool, async (transaction) => {
    const now = new Date();
    await cancelCommitments(transaction, userId, now);
    await startSettlement(transaction, userId);
    await erasePersonalData(transaction, userId, now);
    await enqueueJob(
      transaction,
      repeatErasureJob,
      { userId },
      { runAt: addMinutes(now, MAX_REQUEST_MINUTES) },
    );
  });
  socketServer.in(getUserRoom(userId)).disconnectSockets(true);
}

/** A request that was authenticated just before the deletion can write just after it. */
export function repeatErasure(pool: Pool, userId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date();
    await cancelCommitments(transaction, userId, now);
    await erasePersonalData(transaction, userId, now);
  });
}
