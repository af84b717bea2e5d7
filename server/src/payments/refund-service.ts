import type { Pool } from 'pg';
import { applyBookingEvent } from '../bookings/apply-booking-event.js';
import type { BookingRow } from '../bookings/booking-repository.js';
import type { Enrollment } from '../bookings/booking-schemas.js';
import { isPaymentNeeded, type BookingEvent } from '../bookings/booking-transitions.js';
import { applyTeacherEvent } from '../bookings/enrollment-service.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import type { RefundState } from './payment-provider.js';
import {
  runWithLockedPayment,
  savePayment,
  settleManualRefunds,
  sumDuplicateRefundsDue,
  type Payment,
} from './payment-repository.js';

function getPaymentChanges(
  payment: Payment,
  booking: BookingRow,
  state: RefundState,
): Partial<Payment> | null {
  if (payment.status === 'refunded_manually') return null;
  if ('refundedAmountMinor' in state && state.refundedAmountMinor >= payment.amountMinor) {
    return { status: 'refunded', refundedAmountMinor: payment.amountMinor };
  }
  switch (state.status) {
    case 'pending':
      return null;
    case 'refused':
      return payment.status === 'captured' ? { status: 'manual_refund_required' } : null;
    case 'reported': {
      const { refundedAmountMinor } = state;
      return refundedAmountMinor > payment.refundedAmountMinor ? { refundedAmountMinor } : null;
    }
    case 'failed': {
      const { refundedAmountMinor } = state;
      // When a partial refund of an active booking fails, the booking is simply paid again.
      const isKept = payment.status === 'captured' && isPaymentNeeded(booking, payment.id);
      return { status: isKept ? 'captured' : 'manual_refund_required', refundedAmountMinor };
    }
  }
}

async function buildRefundEvent(
  transaction: Transaction,
  { id: paymentId, status, refundedAmountMinor }: Payment,
  booking: BookingRow,
): Promise<BookingEvent> {
  if (paymentId !== booking.paymentId) {
    const duplicateRefundDueMinor = await sumDuplicateRefundsDue(transaction, booking);
    return { type: 'duplicate_refund_changed', duplicateRefundDueMinor };
  }
  if (status === 'manual_refund_required') {
    return { type: 'refund_refused', paymentId, refundedAmountMinor };
  }
  const hasClassStarted = booking.startsAt <= new Date();
  return { type: 'refund_reported', paymentId, refundedAmountMinor, hasClassStarted };
}

/** Applies the result of the server's own refund, or of one made in the provider's dashboard. */
export function applyRefundState(
  pool: Pool,
  capturedPayment: Payment,
  state: RefundState,
): Promise<void> {
  return runWithLockedPayment(pool, capturedPayment, async (transaction, payment, booking) => {
    const changes = getPaymentChanges(payment, booking, state);
    if (!changes) return;
    const updatedPayment = { ...payment, ...changes };
    await savePayment(transaction, updatedPayment);
    const event = await buildRefundEvent(transaction, updatedPayment, booking);
    await applyBookingEvent(transaction, booking, event);
  });
}

export function markRefundReturned(
  pool: Pool,
  userId: string,
  bookingId: string,
): Promise<Enrollment> {
  return runInTransaction(pool, async (transaction) => {
    const event = { type: 'refund_returned' } as const;
    const enrollment = await applyTeacherEvent(transaction, userId, bookingId, event);
    await settleManualRefunds(transaction, bookingId);
    return enrollment;
  });
}
