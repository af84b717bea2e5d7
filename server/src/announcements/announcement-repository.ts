import { buildBlockExistsSql } from '../blocks/block-repository.js';
import { queryRows, type Database } from '../database/queries.js';

/**
 * A student whose payment is pending is left out, because an announcement can hold the meeting link.
 * The ids are sorted, so concurrent announcements lock conversations in the same order.
 */
export async function listRecipientIds(database: Database, classId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT students.id
     FROM bookings
     JOIN classes ON classes.id = bookings.class_id
     JOIN users AS students ON students.id = bookings.student_id
     WHERE bookings.class_id = $1
       AND bookings.status IN ('confirmed', 'attended', 'no_show')
       AND students.deleted_at IS NULL
       AND students.suspended_at IS NULL
       AND NOT ${buildBlockExistsSql('students.id', 'classes.teacher_id')}
     ORDER BY students.id`,
    [classId],
  );
  return rows.map(({ id }) => id);
}
