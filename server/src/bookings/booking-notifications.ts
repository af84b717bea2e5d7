import { groupByKey } from '../collections/group-by-key.js';
import type { NewNotification } from '../notifications/create-notifications.js';
import type { BookingRow } from './booking-repository.js';
import { getRefundDueMinor } from './booking-transitions.js';

export interface BookingTransition {
  before: BookingRow;
  after: BookingRow;
}

interface Recipient {
  userId: string;
  classId: string;
  bookingId: string;
}

export function getRecipients(booking: BookingRow): Record<'student' | 'teacher', Recipient> {
  const subject = { classId: booking.classId, bookingId: booking.id };
  return {
    student: { ...subject, userId: booking.studentId },
    teacher: { ...subject, userId: booking.teacherId },
  };
}

function listCancellationNotifications({ before, after }: BookingTransition): NewNotification[] {
  const { student, teacher } = getRecipients(after);
  const type = 'booking_cancelled';
  switch (after.cancellationCause) {
    case 'student':
      // The teacher is notified of a booking only once it is confirmed.
      if (before.status === 'pending_payment') return [];
      return [{ ...teacher, type, details: { cancellationCause: 'student' } }];
    case 'teacher':
      return [{ ...student, type, details: { cancellationCause: 'teacher' } }];
    case 'expired':
      return [{ ...student, type, details: { cancellationCause: 'payment_expired' } }];
    case 'refunded':
      return [{ ...student, type, details: { cancellationCause: 'refund' } }];
    case 'class_cancelled':
      return [{ ...student, type: 'class_cancelled' }];
    default:
      return [];
  }
}

function listPaymentNotifications({ before, after }: BookingTransition): NewNotification[] {
  const { student, teacher } = getRecipients(after);
  switch (after.paymentStatus) {
    case 'paid':
      // The teacher records cash, so only the student is notified of it.
      return [
        { ...(after.paymentMethod === 'cash' ? student : teacher), type: 'payment_received' },
      ];
    case 'failed':
      return [{ ...student, type: 'payment_failed' }];
    case 'refund_pending':
      if (before.status !== 'cancelled') return [];
      return [
        { ...student, type: 'booking_cancelled', details: { cancellationCause: 'late_payment' } },
      ];
    default:
      return [];
  }
}

/** Derived from the difference between two states, so a repeated event notifies nobody again. */
export function listTransitionNotifications(transition: BookingTransition): NewNotification[] {
  const { before, after } = transition;
  const { student, teacher } = getRecipients(after);
  const notifications: NewNotification[] = [];
  if (before.status === 'pending_payment' && after.status === 'confirmed') {
    notifications.push({ ...teacher, type: 'booking_new' });
  }
  if (before.status !== 'cancelled' && after.status === 'cancelled') {
    notifications.push(...listCancellationNotifications(transition));
  }
  if (before.paymentStatus !== after.paymentStatus) {
    notifications.push(...listPaymentNotifications(transition));
  }
  if (getRefundDueMinor(after) > getRefundDueMinor(before)) {
    notifications.push(
      { ...teacher, type: 'refund_required' },
      { ...student, type: 'refund_required' },
    );
  }
  return notifications;
}

/** Keeps each student's first `class_cancelled` notification, and sets its `classCount`. */
export function mergeClassCancellations(notifications: NewNotification[]): NewNotification[] {
  const cancellations = notifications.filter(
    (notification) => notification.type === 'class_cancelled',
  );
  const mergedCancellations = groupByKey(cancellations, ({ userId }) => userId).map((group) => ({
    ...group[0],
    details: { classCount: group.length },
  }));
  return [
    ...mergedCancellations,
    ...notifications.filter(({ type }) => type !== 'class_cancelled'),
  ];
}
