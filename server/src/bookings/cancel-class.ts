import { assertClassOpen, lockOwnClass } from '../classes/class-access.js';
import { getClassDetail } from '../classes/class-detail-service.js';
import { saveClassCancellation, type ClassRow } from '../classes/class-repository.js';
import type { ClassDetail } from '../classes/class-schemas.js';
import { updateSeatOffers } from '../classes/seat-offer-service.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJobs } from '../jobs/job.js';
import { sendUserEmailJob } from '../notifications/notification-jobs.js';
import { applyEventToBookings } from './apply-booking-event.js';
import { listClassBookings } from './booking-repository.js';
import { buildCancellationEmails } from './cancellation-emails.js';

/** `classes` are published and sorted by start. */
export async function cancelLockedClasses(
  transaction: Transaction,
  classes: ClassRow[],
  reason: string,
  now: Date,
): Promise<void> {
  const bookings = [];
  for (const { id } of classes) {
    await saveClassCancellation(transaction, id, reason, now);
    await updateSeatOffers(transaction, [id]);
    bookings.push(...(await listClassBookings(transaction, id)));
  }
  const event = { type: 'cancelled', cause: 'class_cancelled', reason } as const;
  const cancelledBookings = await applyEventToBookings(transaction, bookings, event);
  const emails = buildCancellationEmails(classes, reason, cancelledBookings);
  await enqueueJobs(transaction, sendUserEmailJob, emails);
}

export async function cancelClass(
  context: AppContext,
  userId: string,
  classId: string,
  reason: string,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const now = new Date();
    const yogaClass = await lockOwnClass(transaction, userId, classId);
    assertClassOpen(yogaClass, now);
    if (yogaClass.status === 'draft') {
      throw new ApiError('forbidden', `Class ${classId} is a draft, which can only be deleted`);
    }
    await cancelLockedClasses(transaction, [yogaClass], reason, now);
  });
  return getClassDetail(context, userId, classId);
}
