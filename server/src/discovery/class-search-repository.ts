import sql, { raw, type Sql } from 'sql-template-tag';
import {
  CLASS_SUMMARY_COLUMNS,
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

/** Text that occurs in fewer than about 1 in this many classes is searched by its index. */
const SCANNED_ROWS_PER_RESULT = 200;

/** The columns of `class_search` that its time, grid and point indexes all include. */
const INDEXED_COLUMNS = raw(
  'class_id, starts_at, teacher_id, category_id, price_minor, lat, lng, currency, format, search_text',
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
 * return `limit` rows, or that of the last. PostgreSQL cannot estimate how common a text is, so
 * the first query scans a bounded number of rows for it, and the second uses the text index.
 */
export function listSoonestMatchQueries(search: ClassSearch, limit: number): Sql[] {
  const table = sql`class_search`;
  const condition = buildSearchCondition(search);
  const terms = listSearchTerms(search);
  if (terms.length === 0) return [buildSoonestRowsQuery(table, condition, limit)];

  const scannedRowCount = limit * SCANNED_ROWS_PER_RESULT;
  const soonestRows = buildSoonestRowsQuery(table, buildTimeCondition(search), scannedRowCount);
  // OFFSET 0 keeps the outer ORDER BY from selecting the time index.
  const indexMatches = sql`
    SELECT ${INDEXED_COLUMNS}
    FROM class_search
    WHERE ${condition} AND build_ngram_vector(search_text) @@ build_ngram_query(${terms})
    OFFSET 0`;
  return [
    buildSoonestRowsQuery(sql`(${soonestRows}) AS soonest_rows`, condition, limit),
    buildSoonestRowsQuery(sql`(${indexMatches}) AS index_matches`, sql`true`, limit),
  ];
}

function buildSummariesQuery(matchesQuery: Sql): Sql {
  return sql`
    SELECT ${raw(CLASS_SUMMARY_COLUMNS)}
    FROM (${matchesQuery}) AS matches
    JOIN classes ON classes.id = matches.class_id ${raw(CLASS_SUMMARY_JOINS)}
    ORDER BY matches.starts_at, matches.class_id`;
}

export async function listSoonestClasses(
  database: Database,
  search: ClassSearch,
  limit: number,
): Promise<ClassSummary[]> {
  // Which index suits a filter depends on how common its value is.
  const executeQuery = listAttributeConditions(search).length > 0 ? queryRowsUnprepared : queryRows;
  let summaries: ClassSummary[] = [];
  for (const matchesQuery of listSoonestMatchQueries(search, limit)) {
    const { text, values } = buildSummariesQuery(matchesQuery);
    summaries = await executeQuery(database, text, values);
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
  const { text, values } = buildSummariesQuery(
    buildSoonestRowsQuery(cellMatches, sql`true`, limit),
  );
  return queryRows(database, text, values);
}
