import { assertClassOpen, lockOwnClass } from '../classes/class-access.js';
import { getClassDetail } from '../classes/class-detail-service.js';
import { formatClassTime } from '../classes/class-emails.js';
import { saveClassCancellation, type ClassRow } from '../classes/class-repository.js';
import type { ClassDetail } from '../classes/class-schemas.js';
import { updateSeatOffers } from '../classes/seat-offer-service.js';
import { groupByKey } from '../collections/group-by-key.js';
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

/** One email for each student, which lists each of their cancelled dates. */
function buildCancellationEmails(
  classes: ClassRow[],
  reason: string,
  bookings: BookingRow[],
): UserEmail[] {
  const cancellations = classes.flatMap((yogaClass) => {
    const timeLine = `When: ${formatClassTime(yogaClass)}`;
    return bookings
      .filter(({ classId }) => classId === yogaClass.id)
      .map((booking) => ({
        studentId: booking.studentId,
        title: yogaClass.title,
        paragraph: `${timeLine}\n${describeRefund(booking)}`,
      }));
  });
  return groupByKey(cancellations, ({ studentId }) => studentId).map((studentCancellations) => {
    const [{ studentId, title }] = studentCancellations;
    return {
      userId: studentId,
      subject: `Class cancelled: ${title}`,
      text: [
        `${title} is cancelled.\nReason: ${reason}`,
        ...studentCancellations.map(({ paragraph }) => paragraph),
      ].join('\n\n'),
    };
  });
}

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
