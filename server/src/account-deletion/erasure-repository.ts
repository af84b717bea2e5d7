import { executeStatement, type Transaction } from '../database/queries.js';
import { SELECT_BOOKING_IDS } from './settlement-repository.js';

const DELETED_USER_NAME = 'Anonymous';
export const DELETION_CANCEL_REASON = 'The teacher closed their Tadasa account.';

/** A table that holds personal data needs a statement here. `$1` is the user's id. */
const ERASURE_STATEMENTS = [
  'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
  'DELETE FROM sessions WHERE user_id = $1',
  'DELETE FROM notifications WHERE user_id = $1',
  'DELETE FROM notification_settings WHERE user_id = $1',
  'DELETE FROM messages WHERE sender_id = $1',
  `DELETE FROM conversations
   WHERE $1 IN (first_member_id, second_member_id)
     AND NOT EXISTS (SELECT FROM messages WHERE conversation_id = conversations.id)`,
  `UPDATE conversations
   SET last_message_at = (SELECT max(sent_at) FROM messages WHERE conversation_id = conversations.id)
   WHERE $1 IN (first_member_id, second_member_id)`,
  // Every writer locks a review before its teacher's rating. Locking in id order prevents a deadlock.
  'SELECT FROM reviews WHERE $1 IN (student_id, teacher_id) ORDER BY id FOR UPDATE',
  `SELECT
   FROM teacher_ratings
   WHERE teacher_id IN (SELECT teacher_id FROM reviews WHERE $1 IN (student_id, teacher_id))
   ORDER BY teacher_id
   FOR NO KEY UPDATE`,
  'DELETE FROM reviews WHERE $1 IN (student_id, teacher_id)',
  'DELETE FROM follows WHERE $1 IN (follower_id, teacher_id)',
  'DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)',
  'DELETE FROM reports WHERE author_id = $1',
  "UPDATE reports SET reporter_id = NULL, details = '' WHERE reporter_id = $1",
  'DELETE FROM photos WHERE owner_id = $1',
  'UPDATE categories SET created_by = NULL WHERE created_by = $1',
  // A class with bookings stays in its students' history. Its venue can be the teacher's home.
  `UPDATE classes
   SET description = '', language = '', what_to_bring = '',
       address = NULL, lat = NULL, lng = NULL, meeting_url = NULL
   WHERE teacher_id = $1`,
  'DELETE FROM class_series WHERE teacher_id = $1',
  'DELETE FROM teacher_profiles WHERE user_id = $1',
  'INSERT INTO teacher_profiles (user_id) VALUES ($1)',
];

/** A cancellation reason is a teacher's free text, which can be about either side of a booking. */
async function eraseCancelReasons(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE classes SET cancel_reason = NULL WHERE teacher_id = $1 AND cancel_reason <> $2',
    [userId, DELETION_CANCEL_REASON],
  );
  await executeStatement(
    transaction,
    `UPDATE bookings
     SET cancel_reason = NULL
     WHERE id IN (${SELECT_BOOKING_IDS}) AND cancel_reason <> $2`,
    [userId, DELETION_CANCEL_REASON],
  );
}

/** The `users` row stays, anonymous, for the bookings and payments that refer to it. */
export async function erasePersonalData(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const sql of ERASURE_STATEMENTS) await executeStatement(transaction, sql, [userId]);
  await eraseCancelReasons(transaction, userId);
  await executeStatement(
    transaction,
    `UPDATE users
     SET email = NULL, display_name = $2, normalized_display_name = '', bio = '',
         home_city = NULL, home_lat = NULL, home_lng = NULL, is_teacher = false,
         social_links = '[]', deleted_at = coalesce(deleted_at, $3)
     WHERE id = $1`,
    [userId, DELETED_USER_NAME, now],
  );
}
