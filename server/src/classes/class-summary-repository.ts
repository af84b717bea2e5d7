import { queryRows, type Database } from '../database/queries.js';
import { CLASS_SUMMARY_COLUMNS, CLASS_SUMMARY_JOINS, type ClassSummary } from './class-summary.js';

/** Loads the classes that a page of bookings or conversations refers to, in one query. */
export async function getClassSummariesById(
  database: Database,
  classIds: string[],
): Promise<Map<string, ClassSummary>> {
  const summaries = await queryRows<ClassSummary>(
    database,
    `SELECT ${CLASS_SUMMARY_COLUMNS}
     FROM classes ${CLASS_SUMMARY_JOINS}
     WHERE classes.id = ANY($1)`,
    [classIds],
  );
  return new Map(summaries.map((summary) => [summary.id, summary]));
}
