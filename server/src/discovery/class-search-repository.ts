import sql, { raw, type Sql } from 'sql-template-tag';
import {
  buildClassSummaryColumns,
  CLASS_SUMMARY_JOINS,
  type ClassSummary,
} from '../classes/class-summary.js';
import { queryRows, queryRowsUnprepared, type Database } from '../database/queries.js';
import { listGridCellIds } from '../geocoding/grid-cells.js';
import type { Coordinates } from '../geocoding/place-schemas.js';
import {
  buildSearchCondition,
  buildTimeCondition,
  listAttributeConditions,
  listSearchTerms,
  type ClassSearch,
} from './search-conditions.js';

const SCANNED_ROWS_PER_RESULT = 200;
const MAX_SCANNED_ROW_COUNT = 30_000;
/** One Latin letter occurs in so many classes that a scan is faster than the n-gram index. */
const UNSELECTIVE_TERM_PATTERN = /^[a-z]$/;

/** The columns of `class_search` that its time, grid and point indexes all include. */
const INDEXED_COLUMNS = raw(
  'class_id, starts_at, teacher_id, category_id, price_minor, lat, lng, currency, format, level, search_text',
);

/** `limit` is a literal because PostgreSQL does not reuse the plan of a bound LIMIT. */
function buildSoonestRowsQuery(source: Sql, condition: Sql, limit: number): Sql {
  return sql`
    SELECT ${INDEXED_COLUMNS}
    FROM ${source}
    WHERE ${condition}
    ORDER BY starts_at, class_id
    LIMIT ${raw(limit.toFixed(0))}`;
}

/**
 * Returns queries for the `limit` soonest matches. The result is that of the first query to
 * return `limit` rows, or that of the last. PostgreSQL cannot estimate how many classes match a
 * text or an area, so the first query scans a bounded number of rows in time order, which finds
 * a common one, and the second sorts all matches, which suits a rare one.
 */
export function listSoonestMatchQueries(search: ClassSearch, limit: number): Sql[] {
  const table = sql`class_search`;
  const condition = buildSearchCondition(search);
  const terms = listSearchTerms(search).filter((term) => !UNSELECTIVE_TERM_PATTERN.test(term));
  if (terms.length === 0 && !search.bounds) return [buildSoonestRowsQuery(table, condition, limit)];

  const scannedRowCount = Math.min(limit * SCANNED_ROWS_PER_RESULT, MAX_SCANNED_ROW_COUNT);
  const soonestRows = buildSoonestRowsQuery(table, buildTimeCondition(search), scannedRowCount);
  const textIndexCondition =
    terms.length > 0
      ? sql`build_ngram_vector(search_text) @@ build_ngram_query(${terms})`
      : sql`true`;
  // OFFSET 0 keeps the outer ORDER BY from selecting the time index.
  const allMatches = sql`
    SELECT ${INDEXED_COLUMNS}
    FROM class_search
    WHERE ${condition} AND ${textIndexCondition}
    OFFSET 0`;
  return [
    buildSoonestRowsQuery(sql`(${soonestRows}) AS soonest_rows`, condition, limit),
    buildSoonestRowsQuery(sql`(${allMatches}) AS all_matches`, sql`true`, limit),
  ];
}

function querySummaries(
  database: Database,
  search: ClassSearch,
  matchesQuery: Sql,
): Promise<ClassSummary[]> {
  const { text, values } = sql`
    SELECT ${raw(buildClassSummaryColumns('viewer.id'))}
    FROM (${matchesQuery}) AS matches
    CROSS JOIN (SELECT ${search.viewerId}::uuid AS id) AS viewer
    JOIN classes ON classes.id = matches.class_id ${raw(CLASS_SUMMARY_JOINS)}
    ORDER BY matches.starts_at, matches.class_id`;
  // Which index suits a filter depends on how common its value is.
  return listAttributeConditions(search).length > 0
    ? queryRowsUnprepared(database, text, values)
    : queryRows(database, text, values);
}

export async function listSoonestClasses(
  database: Database,
  search: ClassSearch,
  limit: number,
): Promise<ClassSummary[]> {
  let summaries: ClassSummary[] = [];
  for (const matchesQuery of listSoonestMatchQueries(search, limit)) {
    summaries = await querySummaries(database, search, matchesQuery);
    if (summaries.length === limit) break;
  }
  return summaries;
}

/** Merges the soonest matches of each grid cell, so its cost does not grow with a city's size. */
export function listSoonestClassesInRadius(
  database: Database,
  search: ClassSearch & Coordinates & { radiusKm: number },
  limit: number,
): Promise<ClassSummary[]> {
  const { lat, lng, radiusKm } = search;
  const cellCondition = sql`
    grid_cell_id = cell_id
    AND ${buildSearchCondition(search)}
    AND get_distance_km(lat, lng, ${lat}, ${lng}) <= ${radiusKm}`;
  // The subquery hides the array's length from the planner, so that every radius reuses one plan.
  const cellMatches = sql`
    unnest((SELECT ${listGridCellIds(search, radiusKm)}::integer[])) AS cell_id,
    LATERAL (${buildSoonestRowsQuery(sql`class_search`, cellCondition, limit)}) AS cell_matches`;
  return querySummaries(database, search, buildSoonestRowsQuery(cellMatches, sql`true`, limit));
}
