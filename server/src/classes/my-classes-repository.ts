import { queryRow, queryRows, type Database } from '../database/queries.js';
import { createPage, type Page } from '../http/pagination.js';
import type { ClassCounts, MyClassesQuery, Venue } from './class-schemas.js';
import { CLASS_SUMMARY_COLUMNS, CLASS_SUMMARY_JOINS, type ClassSummary } from './class-summary.js';

const MAX_RECENT_VENUE_COUNT = 4;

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

/** Each address comes with the pin of the class that was saved last. */
export function listRecentVenues(database: Database, teacherId: string): Promise<Venue[]> {
  return queryRows(
    database,
    `SELECT address, lat, lng, place_id AS "placeId", time_zone AS "timeZone"
     FROM (
       SELECT DISTINCT ON (lower(address)) address, lat, lng, place_id, time_zone, updated_at
       FROM classes
       WHERE teacher_id = $1 AND status <> 'draft' AND address IS NOT NULL AND lat IS NOT NULL
       ORDER BY lower(address), updated_at DESC
     ) AS venues
     ORDER BY updated_at DESC, address
     LIMIT $2`,
    [teacherId, MAX_RECENT_VENUE_COUNT],
  );
}
