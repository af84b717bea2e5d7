import type { Session } from '../auth/session-service.js';
import { executeStatement, queryRow, queryRows, type Database } from '../database/queries.js';
import type { DeviceToken, NotificationSettings } from './notification-schemas.js';

const DEFAULT_SETTINGS: NotificationSettings = {
  bookings: true,
  payments: true,
  messages: true,
  reminders: true,
  newClasses: true,
};

const SETTINGS_COLUMNS = 'bookings, payments, messages, reminders, new_classes AS "newClasses"';

/** A user who has changed no setting has no entry. */
export async function getChangedSettingsByUserId(
  database: Database,
  userIds: string[],
): Promise<Map<string, NotificationSettings>> {
  const rows = await queryRows<NotificationSettings & { userId: string }>(
    database,
    `SELECT user_id AS "userId", ${SETTINGS_COLUMNS}
     FROM notification_settings
     WHERE user_id = ANY($1)`,
    [userIds],
  );
  return new Map(rows.map(({ userId, ...settings }) => [userId, settings]));
}

export async function getNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  return (await getChangedSettingsByUserId(database, [userId])).get(userId) ?? DEFAULT_SETTINGS;
}

export function updateNotificationSettings(
  database: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return queryRow(
    database,
    `INSERT INTO notification_settings AS settings (
       user_id, bookings, payments, messages, reminders, new_classes
     )
     VALUES (
       $1, COALESCE($2, true), COALESCE($3, true), COALESCE($4, true), COALESCE($5, true),
       COALESCE($6, true)
     )
     ON CONFLICT (user_id) DO UPDATE
     SET bookings = COALESCE($2, settings.bookings),
         payments = COALESCE($3, settings.payments),
         messages = COALESCE($4, settings.messages),
         reminders = COALESCE($5, settings.reminders),
         new_classes = COALESCE($6, settings.new_classes)
     RETURNING ${SETTINGS_COLUMNS}`,
    [
      userId,
      changes.bookings,
      changes.payments,
      changes.messages,
      changes.reminders,
      changes.newClasses,
    ],
  );
}

/** Replaces the session's previous token, and takes `token` over from any other session. */
export async function saveDeviceToken(
  database: Database,
  { userId, sessionId }: Session,
  { token, platform }: DeviceToken,
): Promise<void> {
  await executeStatement(
    database,
    `WITH replaced AS (DELETE FROM device_tokens WHERE session_id = $4 AND token <> $1)
     INSERT INTO device_tokens (token, platform, user_id, session_id)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (token) DO UPDATE SET platform = $2, user_id = $3, session_id = $4`,
    [token, platform, userId, sessionId],
  );
}

/** Returns null for a deleted account. */
export async function findEmailAddress(database: Database, userId: string): Promise<string | null> {
  const { email } = await queryRow<{ email: string | null }>(
    database,
    'SELECT email FROM users WHERE id = $1',
    [userId],
  );
  return email;
}
