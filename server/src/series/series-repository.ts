import {
  buildClassSummaryColumns,
  CLASS_SUMMARY_JOINS,
  type ClassSummary,
} from '../classes/class-summary.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import type { Recurrence } from './recurrence.js';

/** The lock of the teacher's `users` row guards a series: every writer takes it first. */
export interface SeriesRow extends Recurrence {
  id: string;
  teacherId: string;
}

export type SeriesClass = Pick<ClassSummary, 'id' | 'startsAt' | 'status' | 'enrolledCount'>;

export function findSeries(database: Database, seriesId: string): Promise<SeriesRow | null> {
  return queryOptionalRow(
    database,
    `SELECT
       id,
       teacher_id AS "teacherId",
       weekdays,
       interval_weeks AS "intervalWeeks",
       to_char(anchor_date, 'YYYY-MM-DD') AS "anchorDate",
       to_char(end_date, 'YYYY-MM-DD') AS "endDate",
       start_time AS "startTime",
       time_zone AS "timeZone"
     FROM class_series
     WHERE id = $1`,
    [seriesId],
  );
}

/** In the order of `listRecurrenceValues`. */
const RECURRENCE_COLUMNS = 'weekdays, interval_weeks, anchor_date, end_date, start_time, time_zone';

function listRecurrenceValues(recurrence: Recurrence): unknown[] {
  const { weekdays, intervalWeeks, anchorDate, endDate, startTime, timeZone } = recurrence;
  return [weekdays, intervalWeeks, anchorDate, endDate, startTime, timeZone];
}

/** Returns the series' id. */
export async function insertSeries(
  transaction: Transaction,
  teacherId: string,
  recurrence: Recurrence,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO class_series (teacher_id, ${RECURRENCE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [teacherId, ...listRecurrenceValues(recurrence)],
  );
  return id;
}

export async function saveRecurrence(
  transaction: Transaction,
  seriesId: string,
  recurrence: Recurrence,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE class_series SET (${RECURRENCE_COLUMNS}) = ($2, $3, $4, $5, $6, $7) WHERE id = $1`,
    [seriesId, ...listRecurrenceValues(recurrence)],
  );
}

export async function addClassesToSeries(
  transaction: Transaction,
  seriesId: string,
  classes: { id: string }[],
): Promise<void> {
  await executeStatement(transaction, 'UPDATE classes SET series_id = $1 WHERE id = ANY($2)', [
    seriesId,
    classes.map(({ id }) => id),
  ]);
}

/** The classes that are not cancelled, sorted by start. */
export function listSeriesClasses(database: Database, seriesId: string): Promise<SeriesClass[]> {
  return queryRows(
    database,
    `SELECT id, starts_at AS "startsAt", status, enrolled_count AS "enrolledCount"
     FROM classes
     WHERE series_id = $1 AND status <> 'cancelled'
     ORDER BY starts_at, id`,
    [seriesId],
  );
}

export async function listUpcomingSeriesClasses(
  database: Database,
  viewerId: string,
  seriesId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<ClassSummary>> {
  const rows = await queryRows<ClassSummary>(
    database,
    `SELECT ${buildClassSummaryColumns('$6')}
     FROM classes ${CLASS_SUMMARY_JOINS}
     WHERE classes.series_id = $1
       AND classes.status = 'published'
       AND classes.starts_at > $2
       AND ($3::timestamptz IS NULL OR (classes.starts_at, classes.id) > ($3, $4))
     ORDER BY classes.starts_at, classes.id
     LIMIT $5`,
    [seriesId, now, cursor?.timestamp, cursor?.id, limit + 1, viewerId],
  );
  return createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}
