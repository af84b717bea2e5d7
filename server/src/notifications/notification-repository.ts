import { executeStatement, queryRow, queryRows, type Database } from '../database/queries.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import { buildUserSummarySql } from '../users/user-summary-sql.js';
import type { Notification, UnreadCount } from './notification-schemas.js';

const HEADER_COLUMNS = 'id, user_id AS "userId", type, ref_id AS "refId", read';

const SELECT_NOTIFICATIONS = `
  SELECT
    ${HEADER_COLUMNS},
    created_at AS "createdAt",
    details,
    (
      SELECT json_build_object(
        'id', classes.id,
        'title', classes.title,
        'teacher', ${buildUserSummarySql('teachers')},
        'startsAt', classes.starts_at,
        'timeZone', classes.time_zone
      )
      FROM classes
      JOIN users AS teachers ON teachers.id = classes.teacher_id
      WHERE classes.id = notifications.class_id
    ) AS class,
    (
      SELECT json_build_object(
        'id', bookings.id,
        'student', ${buildUserSummarySql('students')},
        'paymentMethod', bookings.payment_method,
        'refundStatus', CASE
          WHEN bookings.payment_status IN ('refund_pending', 'manual_refund_required', 'refunded')
          THEN bookings.payment_status
        END,
        'cancelReason', bookings.cancel_reason,
        'amountMinor', bookings.amount_minor,
        'currency', bookings.currency
      )
      FROM bookings
      JOIN users AS students ON students.id = bookings.student_id
      WHERE bookings.id = notifications.booking_id
    ) AS booking,
    (
      SELECT json_build_object('sender', ${buildUserSummarySql('senders')}, 'body', messages.body)
      FROM messages
      JOIN users AS senders ON senders.id = messages.sender_id
      WHERE messages.id = notifications.message_id
    ) AS message
  FROM notifications`;

/** In the order of `notificationIds`, without those that have been deleted. */
export function listNotificationsById(
  database: Database,
  notificationIds: string[],
): Promise<Notification[]> {
  return queryRows(
    database,
    `${SELECT_NOTIFICATIONS} WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [notificationIds],
  );
}

/** What a push carries, and what routes a notification to a socket. */
export type NotificationHeader = Pick<Notification, 'id' | 'userId' | 'type' | 'refId' | 'read'>;

/** As `listNotificationsById`, without the joins. */
export function listNotificationHeaders(
  database: Database,
  notificationIds: string[],
): Promise<NotificationHeader[]> {
  return queryRows(
    database,
    `SELECT ${HEADER_COLUMNS} FROM notifications WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [notificationIds],
  );
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await queryRows<Notification>(
    database,
    `${SELECT_NOTIFICATIONS}
     WHERE user_id = $1
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [userId, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export function countUnreadNotifications(database: Database, userId: string): Promise<UnreadCount> {
  return queryRow(
    database,
    'SELECT count(*) AS "unreadCount" FROM notifications WHERE user_id = $1 AND NOT read',
    [userId],
  );
}

/** Returns false when `userId` has no such notification. */
export async function markNotificationRead(
  database: Database,
  userId: string,
  notificationId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'UPDATE notifications SET read = true WHERE user_id = $1 AND id = $2',
    [userId, notificationId],
  );
  return rowCount > 0;
}

export async function markAllNotificationsRead(database: Database, userId: string): Promise<void> {
  await executeStatement(
    database,
    'UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read',
    [userId],
  );
}

/** Points the conversation's unread notification at a newer message. Returns false if none matches. */
export async function updateUnreadMessageNotification(
  database: Database,
  {
    userId,
    conversationId,
    messageId,
  }: { userId: string; conversationId: string; messageId: string },
  { createdAfter, now }: { createdAfter: Date; now: Date },
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE notifications
     SET message_id = $3, created_at = $5
     WHERE type = 'message' AND user_id = $1 AND ref_id = $2 AND NOT read AND created_at > $4`,
    [userId, conversationId, messageId, createdAfter, now],
  );
  return rowCount > 0;
}

export async function markMessageNotificationsRead(
  database: Database,
  messageIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE notifications SET read = true WHERE message_id = ANY($1)',
    [messageIds],
  );
}
