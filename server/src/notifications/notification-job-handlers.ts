import type { AppContext } from '../context.js';
import { defineJobHandler, enqueueJob } from '../jobs/job.js';
import {
  deliverNotificationsJob,
  retryPushJob,
  sendUserEmailJob,
  type UserEmail,
} from './notification-jobs.js';
import { listNotificationHeaders, type NotificationHeader } from './notification-repository.js';
import type { NotificationSettings, NotificationType } from './notification-schemas.js';
import { emitNotifications } from './notification-sockets.js';
import { findEmailAddress, getChangedSettingsByUserId } from './recipient-repository.js';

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

async function listPushes(
  { pool }: AppContext,
  notifications: NotificationHeader[],
): Promise<NotificationHeader[]> {
  const userIds = notifications.map(({ userId }) => userId);
  const settingsByUserId = await getChangedSettingsByUserId(pool, userIds);
  return notifications.filter(({ userId, type, read }) => {
    const isMuted = settingsByUserId.get(userId)?.[CATEGORY_BY_NOTIFICATION_TYPE[type]] === false;
    return !read && !isMuted;
  });
}

async function deliverNotifications(
  context: AppContext,
  { notificationIds }: { notificationIds: string[] },
): Promise<void> {
  const { pool, pushGateway, logger } = context;
  const notifications = await listNotificationHeaders(pool, notificationIds);
  const pushes = await listPushes(context, notifications);
  await emitNotifications(context, notifications);
  for (const { id: notificationId, userId, type, refId } of pushes) {
    try {
      await pushGateway.send(userId, type, refId);
    } catch (error) {
      // Retrying this job would repeat the rest of its batch.
      logger.warn({ err: error, notificationId }, 'push was not sent');
      await enqueueJob(pool, retryPushJob, { notificationId });
    }
  }
}

async function retryPush(
  context: AppContext,
  { notificationId }: { notificationId: string },
): Promise<void> {
  const notifications = await listNotificationHeaders(context.pool, [notificationId]);
  const [push] = await listPushes(context, notifications);
  if (push) await context.pushGateway.send(push.userId, push.type, push.refId);
}

async function sendUserEmail(
  { pool, mailer }: AppContext,
  { userId, subject, text }: UserEmail,
): Promise<void> {
  const emailAddress = await findEmailAddress(pool, userId);
  if (emailAddress) await mailer.sendEmail({ to: emailAddress, subject, text });
}

export const notificationJobHandlers = [
  defineJobHandler(deliverNotificationsJob, deliverNotifications),
  defineJobHandler(retryPushJob, retryPush),
  defineJobHandler(sendUserEmailJob, sendUserEmail, 'smtp'),
];
