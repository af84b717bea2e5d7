import sql, { raw, type Sql } from 'sql-template-tag';
import {
  executeStatement,
  queryRows,
  queryRowsUnprepared,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { listSoonestMatchQueries } from './class-search-repository.js';
import type { Bounds, MapCluster, MapPin } from './map-schemas.js';
import {
  buildBoundsCondition,
  buildSearchCondition,
  type ClassSearch,
} from './search-conditions.js';

const CLUSTER_COLUMNS = raw(`
  count(*) AS "classCount",
  avg(lat) AS lat,
  avg(lng) AS lng,
  json_build_object('south', min(lat), 'west', min(lng), 'north', max(lat), 'east', max(lng)) AS bounds`);

/** At a zoom level, 2 ^ zoomLevel square cells span the equator. */
function buildCellKey(zoomLevel: number): Sql {
  const cellDegrees = 360 / 2 ** zoomLevel;
  return sql`floor(lat / ${cellDegrees}), floor(lng / ${cellDegrees})`;
}

export function sumClassCounts(cells: MapCluster[]): number {
  return cells.reduce((sum, { classCount }) => sum + classCount, 0);
}

function groupMatchesByCell(
  database: Database,
  matchesQuery: Sql,
  zoomLevel: number,
): Promise<MapPin[]> {
  const { text, values } = sql`
    SELECT ${CLUSTER_COLUMNS},
      (array_agg(price_minor ORDER BY starts_at, class_id))[1] AS "priceMinor",
      (array_agg(currency ORDER BY starts_at, class_id))[1] AS currency
    FROM (${matchesQuery}) AS matches
    GROUP BY ${buildCellKey(zoomLevel)}
    ORDER BY min(starts_at)`;
  return queryRowsUnprepared(database, text, values);
}

export function listCellsOfAllMatches(
  database: Database,
  search: ClassSearch,
  zoomLevel: number,
): Promise<MapPin[]> {
  const matchesQuery = sql`SELECT * FROM class_search WHERE ${buildSearchCondition(search)}`;
  return groupMatchesByCell(database, matchesQuery, zoomLevel);
}

export async function listCellsOfSoonestMatches(
  database: Database,
  search: ClassSearch,
  zoomLevel: number,
  limit: number,
): Promise<MapPin[]> {
  let cells: MapPin[] = [];
  for (const matchesQuery of listSoonestMatchQueries(search, limit)) {
    cells = await groupMatchesByCell(database, matchesQuery, zoomLevel);
    if (sumClassCounts(cells) === limit) break;
  }
  return cells;
}

export function listStoredClusters(
  database: Database,
  bounds: Bounds,
  zoomLevel: number,
): Promise<MapCluster[]> {
  const { text, values } = sql`
    SELECT class_count AS "classCount", lat, lng, bounds
    FROM map_clusters
    WHERE zoom_level = ${zoomLevel} AND ${buildBoundsCondition(bounds)}`;
  return queryRows(database, text, values);
}

export async function replaceStoredClusters(
  transaction: Transaction,
  zoomLevel: number,
  now: Date,
): Promise<void> {
  const { text, values } = sql`
    INSERT INTO map_clusters (zoom_level, class_count, lat, lng, bounds)
    SELECT ${zoomLevel}, ${CLUSTER_COLUMNS}
    FROM class_search
    WHERE lat IS NOT NULL AND starts_at > ${now}
    GROUP BY ${buildCellKey(zoomLevel)}`;
  // This mode blocks a concurrent replacement, and no reader.
  await executeStatement(transaction, 'LOCK TABLE map_clusters IN EXCLUSIVE MODE');
  await executeStatement(transaction, 'DELETE FROM map_clusters WHERE zoom_level = $1', [
    zoomLevel,
  ]);
  await executeStatement(transaction, text, values);
}
