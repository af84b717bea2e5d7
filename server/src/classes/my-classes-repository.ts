import { queryRow, queryRows, type Database } from '../database/queries.js';
import { createPage, type Page } from '../http/pagination.js';
import type { ClassCounts, MyClassesQuery } from './class-schemas.js';
import { CLASS_SUMMARY_COLUMNS, CLASS_SUMMARY_JOINS, type ClassSummary } from './class-summary.js';

const SELECTION_BY_TAB = {
  draft: { statuses: ['draft'], direction: 'ASC', cursorOperator: '>' },
  published: { statuses: ['published'], direction: 'ASC', cursorOperator: '>' },
  past: { statuses: ['completed', 'cancelled'], direction: 'DESC', cursorOperator: '<' },
};

export async function listMyClasses(
  database: Database,
  teacherId: string,
  { tab, cursor, limit }: MyClassesQuery,
): Promise<Page<ClassSummary>> {
  const { statuses, direction, cursorOperator } = SELECTION_BY_TAB[tab];
  // One index range per status, so the cost does not grow with the teacher's history.
  const rows = await queryRows<ClassSummary>(
    database,
    `SELECT ${CLASS_SUMMARY_COLUMNS}
     FROM unnest($2::text[]) AS tab_status
     CROSS JOIN LATERAL (
       SELECT *
       FROM classes
       WHERE teacher_id = $1
         AND status = tab_status
         AND ($3::timestamptz IS NULL OR (starts_at, id) ${cursorOperator} ($3, $4))
       ORDER BY starts_at ${direction}, id ${direction}
       LIMIT $5
     ) AS classes ${CLASS_SUMMARY_JOINS}
     ORDER BY classes.starts_at ${direction}, classes.id ${direction}
     LIMIT $5`,
    [teacherId, statuses, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}

export function countMyClasses(database: Database, teacherId: string): Promise<ClassCounts> {
  return queryRow(
    database,
    `SELECT
       count(*) FILTER (WHERE status = 'draft') AS draft,
       count(*) FILTER (WHERE status = 'published') AS published,
       count(*) FILTER (WHERE status = ANY($2)) AS past
     FROM classes
     WHERE teacher_id = $1`,
    [teacherId, SELECTION_BY_TAB.past.statuses],
  );
}
