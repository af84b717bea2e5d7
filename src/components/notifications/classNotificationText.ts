import type { Notification, NotificationClass } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dateFormat';
import { formatCount } from '../../utils/textFormat';

export function formatDatedTitle({ title, startsAt }: NotificationClass): string {
  return `${title} on ${formatInstant(startsAt, 'dayAndMonth')}`;
}

function describePublication(yogaClass: NotificationClass, classCount = 1): string {
  const laterDates = classCount > 1 ? ` and ${formatCount(classCount - 1, 'more date')}` : '';
  return `${yogaClass.teacher.displayName} added ${formatDatedTitle(yogaClass)}${laterDates}.`;
}

/** The text of a notification about a class that its recipient has not booked. */
export function describeClassNotification(
  { type, details }: Notification,
  yogaClass: NotificationClass,
): string {
  if (type === 'class_published') return describePublication(yogaClass, details.classCount);
  const datedTitle = formatDatedTitle(yogaClass);
  if (details.offerExpiresAt) {
    return `Book ${datedTitle} by ${formatInstant(details.offerExpiresAt, 'time')} to take it.`;
  }
  switch (details.waitlistChange) {
    case 'offer_expired':
      return `The time to book ${datedTitle} ran out, so you’re off its waitlist.`;
    case 'offer_withdrawn':
      return `${datedTitle} now has fewer spots, so we can’t hold yours. You keep your place in line.`;
    case 'class_cancelled':
      return `${datedTitle} was cancelled, so its waitlist has closed.`;
    default:
      return `${datedTitle}.`;
  }
}
