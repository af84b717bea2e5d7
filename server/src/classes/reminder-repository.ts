import { executeStatement, type Transaction } from '../database/queries.js';
import type { Reminder } from './class-jobs.js';

/** Returns false when `reminder` was recorded before. */
export async function insertSentReminder(
  transaction: Transaction,
  { classId, startsAt, leadHours }: Reminder,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO sent_reminders (class_id, starts_at, lead_hours)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [classId, startsAt, leadHours],
  );
  return rowCount === 1;
}
