import type { Booking } from '../../services/api/generatedApi';
import { formatMinorAmount } from '../../utils/money';
import { getFirstName } from '../../utils/textFormat';

/** Tells the student what the teacher owes, or why someone else cancelled the booking. */
export function getBookingNote(booking: Booking): string | undefined {
  const { refundDueMinor, currency, cancelReason, cancellationCause } = booking;
  const teacherName = getFirstName(booking.class.teacher.displayName);
  if (refundDueMinor > 0) {
    return `${teacherName} owes you ${formatMinorAmount(refundDueMinor, currency)}`;
  }
  if (cancelReason !== null) return `${teacherName} cancelled: “${cancelReason}”`;
  return cancellationCause === 'expired' ? 'The time to pay ran out' : undefined;
}
