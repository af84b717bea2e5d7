import { queryRows, type Database } from '../database/queries.js';
import {
  buildClassSummaryColumns,
  CLASS_SUMMARY_JOINS,
  type ClassSummary,
} from './class-summary.js';

/** Loads the classes that a page of bookings or conversations refers to, in one query. */
export async function getClassSummariesById(
  database: Database,
  classIds: string[],
  viewerId?: string,
): Promise<Map<string, ClassSummary>> {
  const summaries = await queryRows<ClassSummary>(
    database,
    `SELECT ${buildClassSummaryColumns('$2')}
     FROM classes ${CLASS_SUMMARY_JOINS}
     WHERE classes.id = ANY($1)`,
    [classIds, viewerId],
  );
  return new Map(summaries.map((summary) => [summary.id, summary]));
}
