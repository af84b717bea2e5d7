import { WAITLIST_STATUS_COLUMNS, type WaitlistStatus } from '../classes/waitlist-status.js';
import {
  executeStatement,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import { buildUserSummarySql } from '../users/user-summary-sql.js';
import type { WaitingStudent, WaitlistQuery } from './waitlist-schemas.js';

type StudentEntryRow = WaitlistStatus & { id: string; classId: string; startsAt: Date };

export async function insertWaitlistEntry(
  transaction: Transaction,
  classId: string,
  studentId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'INSERT INTO waitlist_entries (class_id, student_id) VALUES ($1, $2)',
    [classId, studentId],
  );
}

export async function listWaitingStudents(
  database: Database,
  classId: string,
  { cursor = 0, limit }: WaitlistQuery,
): Promise<Page<WaitingStudent>> {
  const rows = await queryRows<WaitingStudent>(
    database,
    `SELECT
       waitlist_entries.id,
       ${WAITLIST_STATUS_COLUMNS},
       ${buildUserSummarySql('students')} AS student,
       sequence_number AS "sequenceNumber"
     FROM waitlist_entries
     JOIN users AS students ON students.id = waitlist_entries.student_id
     WHERE class_id = $1 AND sequence_number > $2
     ORDER BY sequence_number
     LIMIT $3`,
    [classId, cursor, limit + 1],
  );
  return createPage(rows, limit, ({ sequenceNumber }) => [sequenceNumber]);
}

/** It reads the clock: the job that closes a started class's waitlist can be late. */
export async function listStudentEntries(
  database: Database,
  studentId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<StudentEntryRow>> {
  const rows = await queryRows<StudentEntryRow>(
    database,
    `SELECT
       waitlist_entries.id,
       ${WAITLIST_STATUS_COLUMNS},
       classes.id AS "classId",
       classes.starts_at AS "startsAt"
     FROM waitlist_entries
     JOIN classes ON classes.id = waitlist_entries.class_id
     WHERE student_id = $1
       AND classes.starts_at > $2
       AND ($3::timestamptz IS NULL OR (classes.starts_at, waitlist_entries.id) > ($3, $4))
     ORDER BY classes.starts_at, waitlist_entries.id
     LIMIT $5`,
    [studentId, now, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}
