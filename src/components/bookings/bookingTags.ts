import type { Booking } from '../../services/api/generatedApi';
import type { StatusTagProps } from '../common/StatusTag';

export const TAG_BY_BOOKING_STATUS: Record<Booking['status'], StatusTagProps> = {
  pending_payment: { label: 'pending payment', tone: 'warning', icon: 'time-outline' },
  confirmed: { label: 'confirmed', tone: 'success', icon: 'checkmark' },
  attended: { label: 'attended', tone: 'success', icon: 'checkmark' },
  no_show: { label: 'no-show', tone: 'muted' },
  cancelled: { label: 'cancelled', tone: 'danger', icon: 'close' },
};

const TAG_BY_PAYMENT_STATUS: Record<Booking['paymentStatus'], StatusTagProps | null> = {
  unpaid: null,
  pay_at_class: { label: 'pay at class', tone: 'warning' },
  paid: { label: 'paid', tone: 'success' },
  failed: { label: 'failed', tone: 'danger', icon: 'alert-circle-outline' },
  refund_pending: { label: 'refund on its way', tone: 'info' },
  manual_refund_required: { label: 'refund due', tone: 'warning' },
  refunded: { label: 'refunded', tone: 'info' },
};

/** Null when there is no payment to describe, as for a free class. */
export function getPaymentTag({
  paymentMethod,
  paymentStatus,
}: Pick<Booking, 'paymentMethod' | 'paymentStatus'>): StatusTagProps | null {
  return paymentMethod === null ? null : TAG_BY_PAYMENT_STATUS[paymentStatus];
}
