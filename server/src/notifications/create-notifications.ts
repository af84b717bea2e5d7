import { executeStatement, type Database } from '../database/queries.js';
import type { NotificationDetails } from './notification-schemas.js';

type Details<Key extends keyof NotificationDetails> = Required<Pick<NotificationDetails, Key>>;

type BookingNotification =
  | { type: 'booking_new' | 'payment_received' | 'payment_failed' | 'refund_required' }
  | { type: 'booking_cancelled'; details: Details<'cancellationCause'> }
  | { type: 'class_cancelled'; details?: Details<'classCount'> }
  | { type: 'class_changed'; details: Details<'changes'> & Partial<Details<'classCount'>> }
  | { type: 'reminder'; details: Details<'hoursBeforeStart'> };

/** Its recipient has no booking of the class. */
type ClassNotification =
  | { type: 'waitlist_offer'; details: Details<'offerExpiresAt'> }
  | { type: 'waitlist_changed'; details: Details<'waitlistChange'> }
  | { type: 'class_published'; details: Details<'classCount'> };

export type NewNotification =
  | (ClassNotification & { userId: string; classId: string })
  | (BookingNotification & { userId: string; classId: string; bookingId: string })
  | { type: 'message'; userId: string; conversationId: string; messageId: string };

function getRefId(notification: NewNotification): string {
  switch (notification.type) {
    case 'message':
      return notification.conversationId;
    case 'class_changed':
    case 'class_cancelled':
    case 'reminder':
    case 'waitlist_offer':
    case 'waitlist_changed':
    case 'class_published':
      return notification.classId;
    default:
      return notification.bookingId;
  }
}

/**
 * Stores the notifications and their outbox rows in one statement, which commits or rolls
 * back with `database`. A `message` notification replaces the previous one of its conversation.
 */
export async function createNotifications(
  database: Database,
  notifications: NewNotification[],
  now = new Date(),
): Promise<void> {
  if (notifications.length === 0) return;
  const rows = notifications.map((notification) => ({
    ...notification,
    refId: getRefId(notification),
  }));
  await executeStatement(
    database,
    `WITH inserted AS (
       INSERT INTO notifications (
         user_id, type, ref_id, class_id, booking_id, message_id, details, created_at
       )
       SELECT "userId", type, "refId", "classId", "bookingId", "messageId", COALESCE(details, '{}'), $2
       FROM jsonb_to_recordset($1) AS input (
         "userId" uuid, type text, "refId" uuid, "classId" uuid, "bookingId" uuid, "messageId" uuid,
         details jsonb
       )
       ON CONFLICT (user_id, ref_id) WHERE type = 'message'
       DO UPDATE SET message_id = excluded.message_id, read = false, created_at = excluded.created_at
       RETURNING id
     )
     INSERT INTO notification_outbox (notification_id)
     SELECT id FROM inserted`,
    [JSON.stringify(rows), now],
  );
}
