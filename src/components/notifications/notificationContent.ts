import type {
  Notification,
  NotificationBooking,
  NotificationClass,
  NotificationType,
} from '../../services/api/generatedApi';
import type { Tone } from '../../theme/colors';
import { hasOtherLocalTime } from '../../utils/classTime';
import { formatInstant } from '../../utils/dateFormat';
import { formatMinorAmount } from '../../utils/money';
import { formatCount, getFirstName } from '../../utils/textFormat';
import type { IconName } from '../common/Icon';
import { describeClassNotification, formatDatedTitle } from './classNotificationText';

interface NotificationContent {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

type BookingNotification = Notification & {
  class: NotificationClass;
  booking: NotificationBooking;
};

const APPEARANCE_BY_TYPE: Record<NotificationType, Omit<NotificationContent, 'text'>> = {
  booking_new: { icon: 'ticket-outline', tone: 'brand', title: 'New booking' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'danger', title: 'Booking cancelled' },
  class_changed: { icon: 'create-outline', tone: 'info', title: 'Class changed' },
  class_cancelled: { icon: 'close-circle-outline', tone: 'danger', title: 'Class cancelled' },
  payment_received: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    title: 'Payment received',
  },
  payment_failed: { icon: 'card-outline', tone: 'danger', title: 'Payment failed' },
  refund_required: { icon: 'cash-outline', tone: 'warning', title: 'Refund due' },
  message: { icon: 'chatbubble-outline', tone: 'brand', title: 'New message' },
  reminder: { icon: 'time-outline', tone: 'warning', title: 'Class reminder' },
  waitlist_offer: { icon: 'timer-outline', tone: 'accent', title: 'A spot opened up' },
  waitlist_changed: { icon: 'hourglass-outline', tone: 'info', title: 'Waitlist update' },
  class_published: { icon: 'heart-outline', tone: 'brand', title: 'New class' },
};

/** A newer server can send a type that this build does not have. */
const UNKNOWN_TYPE_CONTENT: NotificationContent = {
  icon: 'notifications-outline',
  tone: 'muted',
  title: 'Something new',
  text: 'Update Tadasa to see this notification.',
};

function formatAmount({ booking }: BookingNotification): string {
  return formatMinorAmount(booking.amountMinor, booking.currency);
}

/** "13:00", or "13:00 your time" when the class's clock differs. */
function formatStartTime(yogaClass: NotificationClass): string {
  const time = formatInstant(yogaClass.startsAt, 'time');
  return hasOtherLocalTime(yogaClass) ? `${time} your time` : time;
}

function describeRefund(notification: BookingNotification): string {
  switch (notification.booking.refundStatus) {
    case 'refund_pending':
      return `Your ${formatAmount(notification)} is being refunded.`;
    case 'manual_refund_required':
      return `${getFirstName(notification.class.teacher.displayName)} will refund you directly.`;
    case 'refunded':
      return `Your ${formatAmount(notification)} was refunded.`;
    default:
      return '';
  }
}

function describeBookingCancellation({
  class: yogaClass,
  booking,
  details,
}: BookingNotification): string {
  switch (details.cancellationCause) {
    case 'teacher':
      return `${getFirstName(yogaClass.teacher.displayName)} cancelled your spot in ${yogaClass.title}${formatReason(booking)}.`;
    case 'payment_expired':
      return `Your spot in ${yogaClass.title} was released because the payment wasn’t finished.`;
    case 'late_payment':
      return `Your payment for ${yogaClass.title} arrived after the booking was cancelled.`;
    default:
      return `Your booking for ${yogaClass.title} was cancelled.`;
  }
}

function formatReason({ cancelReason }: NotificationBooking): string {
  return cancelReason ? `: “${cancelReason}”` : '';
}

/** "2 later classes you booked", or null when the notification covers one class. */
function formatLaterClasses({ classCount = 1 }: Notification['details']): string | null {
  if (classCount === 1) return null;
  return `${formatCount(classCount - 1, 'later class', 'later classes')} you booked`;
}

function describeClassCancellation(notification: BookingNotification): string {
  const { class: yogaClass, booking, details } = notification;
  const laterClasses = formatLaterClasses(details);
  if (!laterClasses) {
    return `${yogaClass.title}${formatReason(booking)}. ${describeRefund(notification)}`.trim();
  }
  return `${formatDatedTitle(yogaClass)} and ${laterClasses}${formatReason(booking)}. Anything you paid is refunded in full.`;
}

function describeClassChanges({ class: yogaClass, details }: BookingNotification): string {
  const { changes = [] } = details;
  const clauses = [
    changes.includes('time') && `now starts at ${formatStartTime(yogaClass)}`,
    changes.includes('location') && 'has a new location',
    changes.includes('meeting_link') && 'has a new meeting link',
  ].filter(Boolean);
  const sentence = `${formatDatedTitle(yogaClass)} ${clauses.join(' and ') || 'has new details'}.`;
  const laterClasses = formatLaterClasses(details);
  return laterClasses ? `${sentence} ${laterClasses} changed too.` : sentence;
}

function describeForStudent(notification: BookingNotification): string {
  const { class: yogaClass } = notification;
  const { title, teacher, startsAt } = yogaClass;
  const teacherName = getFirstName(teacher.displayName);
  switch (notification.type) {
    case 'booking_cancelled':
      return `${describeBookingCancellation(notification)} ${describeRefund(notification)}`.trim();
    case 'class_changed':
      return describeClassChanges(notification);
    case 'class_cancelled':
      return describeClassCancellation(notification);
    case 'payment_received':
      return `${teacherName} received your ${formatAmount(notification)} for ${title}.`;
    case 'payment_failed':
      return `Your payment for ${title} didn’t go through.`;
    case 'refund_required':
      return `${teacherName} will refund you directly for ${title}.`;
    case 'reminder':
      return `${title} with ${teacher.displayName} starts on ${formatInstant(startsAt, 'weekday')} at ${formatStartTime(yogaClass)}.`;
    default:
      return `${formatDatedTitle(yogaClass)}.`;
  }
}

function describeForTeacher(notification: BookingNotification): string {
  const studentName = notification.booking.student.displayName;
  const datedTitle = formatDatedTitle(notification.class);
  switch (notification.type) {
    case 'booking_new':
      return `${studentName} booked ${datedTitle}.`;
    case 'booking_cancelled':
      return `${studentName} is no longer coming to ${datedTitle}.`;
    case 'payment_received':
      return `${studentName} paid ${formatAmount(notification)} for ${datedTitle}.`;
    case 'refund_required':
      return `Refund ${studentName} directly for ${datedTitle}, then mark it as returned.`;
    default:
      return `${studentName}, ${datedTitle}.`;
  }
}

function describeNotification(notification: Notification): string {
  const { message, class: yogaClass, booking, userId } = notification;
  if (message) return `${message.sender.displayName}: “${message.body}”`;
  if (!yogaClass) return '';
  if (!booking) return describeClassNotification(notification, yogaClass);
  const describeBooking = yogaClass.teacher.id === userId ? describeForTeacher : describeForStudent;
  return describeBooking({ ...notification, class: yogaClass, booking });
}

export function getNotificationContent(notification: Notification): NotificationContent {
  if (!(notification.type in APPEARANCE_BY_TYPE)) return UNKNOWN_TYPE_CONTENT;
  const content = {
    ...APPEARANCE_BY_TYPE[notification.type],
    text: describeNotification(notification),
  };
  const { hoursBeforeStart } = notification.details;
  if (hoursBeforeStart === undefined) return content;
  return { ...content, title: `Class in ${formatCount(hoursBeforeStart, 'hour')}` };
}
