import { assertClassOpen, lockOwnClass } from '../classes/class-access.js';
import { getClassDetail } from '../classes/class-detail-service.js';
import { formatClassTime } from '../classes/class-emails.js';
import { saveClassCancellation, type ClassRow } from '../classes/class-repository.js';
import type { ClassDetail } from '../classes/class-schemas.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJobs } from '../jobs/job.js';
import { formatMoney } from '../money/currencies.js';
import { sendUserEmailJob, type UserEmail } from '../notifications/notification-jobs.js';
import { applyEventToBookings } from './apply-booking-event.js';
import { listClassBookings, type BookingRow } from './booking-repository.js';

function describeRefund(booking: BookingRow): string {
  switch (booking.paymentStatus) {
    case 'refund_pending':
      return `Your ${formatMoney(booking)} will be refunded in full.`;
    case 'manual_refund_required':
      return `Your teacher will return your ${formatMoney(booking)} directly.`;
    default:
      return 'You have nothing to pay.';
  }
}

function buildCancellationEmails(
  yogaClass: ClassRow,
  reason: string,
  bookings: BookingRow[],
): UserEmail[] {
  const sharedLines = [
    `Your teacher cancelled ${yogaClass.title}.`,
    '',
    `When: ${formatClassTime(yogaClass)}`,
    `Reason: ${reason}`,
    '',
  ];
  return bookings.map((booking) => ({
    userId: booking.studentId,
    subject: `Class cancelled: ${yogaClass.title}`,
    text: [...sharedLines, describeRefund(booking)].join('\n'),
  }));
}

async function cancelLockedClass(
  transaction: Transaction,
  yogaClass: ClassRow,
  reason: string,
  now: Date,
): Promise<void> {
  await saveClassCancellation(transaction, yogaClass.id, reason, now);
  const cancelledBookings = await applyEventToBookings(
    transaction,
    await listClassBookings(transaction, yogaClass.id),
    { type: 'cancelled', cause: 'class_cancelled', reason },
  );
  const emails = buildCancellationEmails(yogaClass, reason, cancelledBookings);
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
    await cancelLockedClass(transaction, yogaClass, reason, now);
  });
  return getClassDetail(context, userId, classId);
}
