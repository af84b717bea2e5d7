import { formatClassTime } from '../classes/class-emails.js';
import type { ClassRow } from '../classes/class-repository.js';
import { groupByKey } from '../collections/group-by-key.js';
import { formatMoney } from '../money/currencies.js';
import type { UserEmail } from '../notifications/notification-jobs.js';
import type { BookingRow } from './booking-repository.js';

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
export function buildCancellationEmails(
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
