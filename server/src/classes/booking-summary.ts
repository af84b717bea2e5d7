import { addMinutes, subHours } from 'date-fns';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { paymentMethodSchema } from '../money/payment-methods.js';

const CANCELLATION_CUTOFF_HOURS = 12;
const PAYMENT_TIMEOUT_MINUTES = 15;

/** The part of a booking that Class Detail shows. It is here because `bookings` imports `classes`. */
export const bookingSummarySchema = z
  .object({
    id: idSchema,
    status: z
      .enum(['pending_payment', 'confirmed', 'cancelled', 'attended', 'no_show'])
      .meta({ id: 'BookingStatus' }),
    paymentMethod: paymentMethodSchema.nullable().describe('Null for a free class'),
    paymentStatus: z
      .enum([
        'unpaid',
        'pay_at_class',
        'paid',
        'failed',
        'refund_pending',
        'manual_refund_required',
        'refunded',
      ])
      .meta({ id: 'PaymentStatus' }),
    createdAt: timestampSchema,
    paymentDeadline: timestampSchema.nullable().describe('Set while status is pending_payment'),
    canCancel: z.boolean().describe('Whether the student can cancel now'),
  })
  .meta({ id: 'BookingSummary' });
type BookingSummary = z.output<typeof bookingSummarySchema>;
export type BookingSummaryRow = Omit<BookingSummary, 'paymentDeadline' | 'canCancel'>;
export type BookingStatus = BookingSummary['status'];
export type PaymentStatus = BookingSummary['paymentStatus'];

/** A cancellation at exactly this time is still allowed. */
export function getCancellationDeadline(startsAt: Date): Date {
  return subHours(startsAt, CANCELLATION_CUTOFF_HOURS);
}

export function isPastCancellationDeadline(startsAt: Date, now: Date): boolean {
  return now > getCancellationDeadline(startsAt);
}

export function getPaymentDeadline(createdAt: Date): Date {
  return addMinutes(createdAt, PAYMENT_TIMEOUT_MINUTES);
}

/** `attended` and `no_show` are confirmed bookings whose attendance has been recorded. */
export function isConfirmedStatus(status: BookingStatus | undefined): boolean {
  return status === 'confirmed' || status === 'attended' || status === 'no_show';
}

export function canStudentCancel(status: BookingStatus, startsAt: Date, now: Date): boolean {
  if (status === 'pending_payment') return true;
  return status === 'confirmed' && !isPastCancellationDeadline(startsAt, now);
}

export function buildBookingSummary(
  { id, status, paymentMethod, paymentStatus, createdAt }: BookingSummaryRow,
  startsAt: Date,
  now: Date,
): BookingSummary {
  return {
    id,
    status,
    paymentMethod,
    paymentStatus,
    createdAt,
    paymentDeadline: status === 'pending_payment' ? getPaymentDeadline(createdAt) : null,
    canCancel: canStudentCancel(status, startsAt, now),
  };
}
