import { executeStatement, queryRows, type Transaction } from '../database/queries.js';

const REMOVED_USER_NAME = 'Tadasa member';
const REMOVED_CLASS_TITLE = 'Removed class';
const REMOVED_MESSAGE_BODY = 'This message was removed.';

export async function clearProfile(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    'DELETE FROM photos WHERE id = (SELECT photo_id FROM users WHERE id = $1)',
    [userId],
  );
  await executeStatement(
    transaction,
    `UPDATE users
     SET display_name = $2, normalized_display_name = '', bio = '', social_links = '[]',
         home_city = NULL, home_lat = NULL, home_lng = NULL
     WHERE id = $1`,
    [userId, REMOVED_USER_NAME],
  );
  await executeStatement(
    transaction,
    "UPDATE teacher_profiles SET styles = '{}' WHERE user_id = $1",
    [userId],
  );
}

/** The row stays, so that the conversation's sequence numbers have no gap. */
export async function clearMessage(transaction: Transaction, messageId: string): Promise<void> {
  await executeStatement(transaction, 'UPDATE messages SET body = $2 WHERE id = $1', [
    messageId,
    REMOVED_MESSAGE_BODY,
  ]);
}

/** Locks the class and the other dates of its series, which repeat its content. Returns their ids. */
export async function lockClassWithSeries(
  transaction: Transaction,
  classId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    `SELECT id
     FROM classes
     WHERE id = $1 OR series_id = (SELECT series_id FROM classes WHERE id = $1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [classId],
  );
  return rows.map(({ id }) => id);
}

/** The rows stay for their bookings. A custom category is a user's text, so it is replaced too. */
export async function clearClasses(transaction: Transaction, classIds: string[]): Promise<void> {
  await executeStatement(
    transaction,
    'DELETE FROM photos WHERE id IN (SELECT cover_photo_id FROM classes WHERE id = ANY($1))',
    [classIds],
  );
  await executeStatement(
    transaction,
    `UPDATE classes
     SET title = $2, normalized_title = '', description = '', language = '', what_to_bring = '',
         address = NULL, meeting_url = NULL, cancel_reason = NULL,
         category_id = (
           SELECT id
           FROM categories
           WHERE is_global
           ORDER BY id = classes.category_id DESC, sort_index
           LIMIT 1
         )
     WHERE id = ANY($1)`,
    [classIds, REMOVED_CLASS_TITLE],
  );
  await executeStatement(
    transaction,
    'UPDATE bookings SET cancel_reason = NULL WHERE class_id = ANY($1)',
    [classIds],
  );
  // An extension of the series would publish copies of the cleared classes.
  await executeStatement(
    transaction,
    'DELETE FROM class_series WHERE id IN (SELECT series_id FROM classes WHERE id = ANY($1))',
    [classIds],
  );
}
