import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../database/queries.js';
import type { NewReport, SubjectKey } from './report-schemas.js';
import type { Subject } from './subject-repository.js';

export type ReportedSubject = SubjectKey & Pick<Subject, 'authorId'>;

export interface OpenReport extends Required<NewReport>, Subject {
  id: string;
  reporterId: string | null;
  authorName: string;
  isAuthorSuspended: boolean;
  /** How many of the author's subjects have been removed. */
  removalCount: number;
  createdAt: Date;
}

/** Repeating an open report replaces its reason and details, and keeps the content first seen. */
export async function upsertReport(
  database: Database,
  reporterId: string,
  { subjectType, subjectId, authorId, content, photoId, reason, details = '' }: NewReport & Subject,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO reports (
       reporter_id, subject_type, subject_id, author_id, content, photo_id, reason, details, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (subject_type, subject_id, reporter_id) WHERE resolution IS NULL
     DO UPDATE SET reason = $7, details = COALESCE(NULLIF($8, ''), reports.details)`,
    [reporterId, subjectType, subjectId, authorId, content, photoId, reason, details, now],
  );
}

export function listOpenReports(database: Database): Promise<OpenReport[]> {
  return queryRows(
    database,
    `SELECT
       reports.id,
       reporter_id AS "reporterId",
       subject_type AS "subjectType",
       subject_id AS "subjectId",
       author_id AS "authorId",
       authors.display_name AS "authorName",
       authors.suspended_at IS NOT NULL AS "isAuthorSuspended",
       (
         SELECT count(DISTINCT subject_id)
         FROM reports
         WHERE author_id = authors.id AND resolution = 'removed'
       ) AS "removalCount",
       content,
       reports.photo_id AS "photoId",
       reason,
       details,
       reports.created_at AS "createdAt"
     FROM reports
     JOIN users AS authors ON authors.id = reports.author_id
     WHERE resolution IS NULL
     ORDER BY reports.created_at, reports.id`,
  );
}

/** Returns null unless the report was open. */
export function resolveReport(
  database: Database,
  reportId: string,
  resolution: 'dismissed' | 'removed',
  now: Date,
): Promise<ReportedSubject | null> {
  return queryOptionalRow(
    database,
    `UPDATE reports
     SET resolution = $2, resolved_at = $3
     WHERE id = $1 AND resolution IS NULL
     RETURNING subject_type AS "subjectType", subject_id AS "subjectId", author_id AS "authorId"`,
    [reportId, resolution, now],
  );
}

export async function resolveReportsOfRemovedSubject(
  database: Database,
  { subjectType, subjectId }: SubjectKey,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE reports
     SET resolution = 'removed', resolved_at = $3
     WHERE subject_type = $1 AND subject_id = $2 AND resolution IS NULL`,
    [subjectType, subjectId, now],
  );
}
