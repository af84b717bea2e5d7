import { queryOptionalRow, type Database } from '../database/queries.js';

/** The classes of a deleted or suspended teacher stay visible in the app, but not to the public. */
export async function isClassPublic(database: Database, classId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT classes.id
     FROM classes
     JOIN users AS teachers ON teachers.id = classes.teacher_id
     WHERE classes.id = $1
       AND classes.status <> 'draft'
       AND teachers.deleted_at IS NULL
       AND teachers.suspended_at IS NULL`,
    [classId],
  );
  return row !== null;
}
