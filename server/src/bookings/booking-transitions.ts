import {
  isConfirmedStatus,
  type BookingStatus,
  type PaymentStatus,
} from '../classes/booking-summary.js';
import type { PaymentMethod } from '../money/payment-methods.js';
import type { AttendanceStatus, CancellationCause } from './booking-schemas.js';

export interface BookingState {
  status: BookingStatus;
  paymentMethod: PaymentMethod | null;
  paymentStatus: PaymentStatus;
  /** The checkout that `paymentStatus` describes. Money from any other one is a duplicate. */
  paymentId: string | null;
  amountMinor: number;
  refundedAmountMinor: number;
  duplicateRefundDueMinor: number;
  cancellationCause: CancellationCause | null;
  cancelReason: string | null;
}

/** These apply only when `paymentId` is the booking's current checkout. */
type CheckoutEvent = { paymentId: string } & (
  | { type: 'payment_declined' | 'payment_denied' }
  | { type: 'refund_reported'; refundedAmountMinor: number; hasClassStarted: boolean }
  | { type: 'refund_refused'; refundedAmountMinor: number }
);

export type BookingEvent =
  | CheckoutEvent
  | { type: 'method_changed'; paymentMethod: PaymentMethod }
  | { type: 'checkout_opened'; paymentId: string }
  | { type: 'payment_succeeded'; paymentId: string; paymentMethod: PaymentMethod }
  | { type: 'payment_expired' | 'forfeited' | 'cash_received' | 'refund_returned' }
  | { type: 'duplicate_refund_changed'; duplicateRefundDueMinor: number }
  | { type: 'cancelled'; cause: 'student' | 'teacher' | 'class_cancelled'; reason?: string }
  | { type: 'attendance_recorded'; status: AttendanceStatus };

/** Null means that the event does not apply to the booking's state. */
type Changes = Partial<BookingState> | null;

function getStatusesOfMethod(
  paymentMethod: PaymentMethod | null,
): Pick<BookingState, 'status' | 'paymentStatus'> {
  if (paymentMethod === null) return { status: 'confirmed', paymentStatus: 'paid' };
  if (paymentMethod === 'cash') return { status: 'confirmed', paymentStatus: 'pay_at_class' };
  return { status: 'pending_payment', paymentStatus: 'unpaid' };
}

/** `paymentMethod` is null for a free class. */
export function createInitialState(
  paymentMethod: PaymentMethod | null,
  amountMinor: number,
): BookingState {
  return {
    ...getStatusesOfMethod(paymentMethod),
    paymentMethod,
    paymentId: null,
    amountMinor,
    refundedAmountMinor: 0,
    duplicateRefundDueMinor: 0,
    cancellationCause: null,
    cancelReason: null,
  };
}

/** The amount that the teacher must return to the student outside the app. */
export function getRefundDueMinor(booking: BookingState): number {
  const isManual = booking.paymentStatus === 'manual_refund_required';
  const remainderMinor = isManual ? booking.amountMinor - booking.refundedAmountMinor : 0;
  return remainderMinor + booking.duplicateRefundDueMinor;
}

/** Deleting an account cancels a booking after the cutoff too, and the teacher keeps its payment. */
function isForfeited({ status, paymentStatus, amountMinor }: BookingState): boolean {
  return status === 'cancelled' && paymentStatus === 'paid' && amountMinor > 0;
}

/** A checkout that is not needed gets closed, and anything that it captured gets refunded. */
export function isPaymentNeeded(booking: BookingState, paymentId: string): boolean {
  const isKept = booking.status !== 'cancelled' || isForfeited(booking);
  return isKept && booking.paymentId === paymentId;
}

function getCancelledPaymentStatus({ paymentStatus, paymentMethod }: BookingState): PaymentStatus {
  if (paymentStatus === 'pay_at_class') return 'unpaid';
  if (paymentStatus !== 'paid' || paymentMethod === null) return paymentStatus;
  return paymentMethod === 'cash' ? 'manual_refund_required' : 'refund_pending';
}

function getSuccessChanges(
  { status, paymentStatus }: BookingState,
  { paymentId, paymentMethod }: Pick<BookingState, 'paymentId' | 'paymentMethod'>,
): Changes {
  if (status === 'pending_payment') {
    return { status: 'confirmed', paymentStatus: 'paid', paymentId, paymentMethod };
  }
  const isUnpaid = paymentStatus === 'unpaid' || paymentStatus === 'failed';
  return isUnpaid ? { paymentStatus: 'refund_pending', paymentId, paymentMethod } : null;
}

function getCheckoutChanges(booking: BookingState, event: CheckoutEvent): Changes {
  const isPending = booking.status === 'pending_payment';
  switch (event.type) {
    case 'payment_declined':
      return isPending ? { paymentStatus: 'failed' } : null;
    case 'payment_denied':
      if (!isPending) return null;
      return { status: 'cancelled', cancellationCause: 'payment_failed', paymentStatus: 'failed' };
    case 'refund_refused':
      return {
        paymentStatus: 'manual_refund_required',
        refundedAmountMinor: event.refundedAmountMinor,
      };
    case 'refund_reported': {
      const { refundedAmountMinor, hasClassStarted } = event;
      if (refundedAmountMinor < booking.amountMinor) return { refundedAmountMinor };
      const changes = { paymentStatus: 'refunded', refundedAmountMinor } as const;
      if (booking.status === 'cancelled' || hasClassStarted) return changes;
      return { ...changes, status: 'cancelled', cancellationCause: 'refunded' };
    }
  }
}

/** The transition table. No event changes the status `cancelled`. */
export function getBookingChanges(booking: BookingState, event: BookingEvent): Changes {
  const isPending = booking.status === 'pending_payment';
  switch (event.type) {
    case 'method_changed': {
      if (!isPending) return null;
      const { paymentMethod } = event;
      return { ...getStatusesOfMethod(paymentMethod), paymentMethod, paymentId: null };
    }
    case 'checkout_opened':
      return isPending ? { paymentStatus: 'unpaid', paymentId: event.paymentId } : null;
    case 'payment_succeeded':
      return getSuccessChanges(booking, event);
    case 'payment_expired':
      return isPending ? { status: 'cancelled', cancellationCause: 'expired' } : null;
    case 'cash_received':
      return booking.paymentStatus === 'pay_at_class' ? { paymentStatus: 'paid' } : null;
    case 'attendance_recorded':
      return isConfirmedStatus(booking.status) ? { status: event.status } : null;
    case 'forfeited':
      if (booking.status === 'cancelled') return null;
      return {
        status: 'cancelled',
        cancellationCause: 'student',
        paymentStatus: booking.paymentStatus === 'paid' ? 'paid' : 'unpaid',
      };
    case 'cancelled':
      if (isForfeited(booking) && event.cause === 'class_cancelled') {
        return { paymentStatus: getCancelledPaymentStatus(booking) };
      }
      if (booking.status === 'cancelled') return null;
      return {
        status: 'cancelled',
        cancellationCause: event.cause,
        cancelReason: event.reason ?? null,
        paymentStatus: getCancelledPaymentStatus(booking),
      };
    case 'duplicate_refund_changed':
      return { duplicateRefundDueMinor: event.duplicateRefundDueMinor };
    case 'refund_returned':
      if (getRefundDueMinor(booking) === 0) return null;
      if (booking.paymentStatus !== 'manual_refund_required') return { duplicateRefundDueMinor: 0 };
      return {
        paymentStatus: 'refunded',
        refundedAmountMinor: booking.amountMinor,
        duplicateRefundDueMinor: 0,
      };
    default:
      return event.paymentId === booking.paymentId ? getCheckoutChanges(booking, event) : null;
  }
}
