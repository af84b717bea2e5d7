import type { AppContext } from '../context.js';
import { defineJobHandler } from '../jobs/job.js';
import { getUserRoom } from '../realtime/rooms.js';
import { deliverNotificationJob, sendUserEmailJob, type UserEmail } from './notification-jobs.js';
import { findNotification } from './notification-repository.js';
import type { NotificationSettings, NotificationType } from './notification-schemas.js';
import { findEmailAddress, getNotificationSettings } from './recipient-repository.js';

/** The toggle that mutes each type's push. */
const CATEGORY_BY_NOTIFICATION_TYPE: Record<NotificationType, keyof NotificationSettings> = {
  booking_new: 'bookings',
  booking_cancelled: 'bookings',
  class_changed: 'bookings',
  class_cancelled: 'bookings',
  payment_received: 'payments',
  payment_failed: 'payments',
  refund_required: 'payments',
  message: 'messages',
  reminder: 'reminders',
  waitlist_offer: 'bookings',
  waitlist_changed: 'bookings',
  class_published: 'newClasses',
};

async function deliverNotification(
  { pool, pushGateway, socketServer }: AppContext,
  { notificationId }: { notificationId: string },
): Promise<void> {
  const notification = await findNotification(pool, notificationId);
  if (!notification) return;
  const { userId, type, refId, read } = notification;
  socketServer.to(getUserRoom(userId)).emit('notification:new', notification);
  if (read) return;

  const settings = await getNotificationSettings(pool, userId);
  if (settings[CATEGORY_BY_NOTIFICATION_TYPE[type]]) await pushGateway.send(userId, type, refId);
}

async function sendUserEmail(
  { pool, mailer }: AppContext,
  { userId, subject, text }: UserEmail,
): Promise<void> {
  const emailAddress = await findEmailAddress(pool, userId);
  if (emailAddress) await mailer.sendEmail({ to: emailAddress, subject, text });
}

export const notificationJobHandlers = [
  defineJobHandler(deliverNotificationJob, deliverNotification),
  defineJobHandler(sendUserEmailJob, sendUserEmail, 'smtp'),
];
