import { queryOptionalRow, queryRows, type Database } from '../database/queries.js';
import { listGridCellIds } from './grid-cells.js';
import type { Coordinates, Place } from './place-schemas.js';

const MAX_NEAREST_DISTANCE_KM = 50;
const MAX_MATCHES_PER_PREFIX = 60;

const PLACE_COLUMNS = 'id AS "placeId", name, label, lat, lng, time_zone AS "timeZone"';

export interface NameMatch extends Place {
  /** The element of `names` or `prefixes` that matched. */
  phraseText: string;
  isExact: boolean;
  baseScore: number;
  areaNames: string[];
}

export function findPlace(database: Database, placeId: string): Promise<Place | null> {
  return queryOptionalRow(database, `SELECT ${PLACE_COLUMNS} FROM gazetteer_places WHERE id = $1`, [
    placeId,
  ]);
}

/** Distance is weighted by population, so a point in a city resolves to it and not to a suburb. */
export function findNearestPlace(database: Database, point: Coordinates): Promise<Place | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PLACE_COLUMNS}
     FROM gazetteer_places
     WHERE get_grid_cell_id(lat, lng) = ANY($1)
       AND get_distance_km(lat, lng, $2, $3) <= $4
       AND NOT is_district
     ORDER BY (get_distance_km(lat, lng, $2, $3) + 1) / cbrt(population + 1)
     LIMIT 1`,
    [
      listGridCellIds(point, MAX_NEAREST_DISTANCE_KM),
      point.lat,
      point.lng,
      MAX_NEAREST_DISTANCE_KM,
    ],
  );
}

/** Returns every town with one of `names`, and the highest-scored towns for each of `prefixes`. */
export function listNameMatches(
  database: Database,
  names: string[],
  prefixes: string[],
): Promise<NameMatch[]> {
  return queryRows(
    database,
    `WITH matches AS (
       SELECT normalized_name AS phrase_text, true AS is_exact, place_id, base_score
       FROM gazetteer_names
       WHERE normalized_name = ANY($1)
       UNION ALL
       SELECT prefix, false, place_id, base_score
       FROM unnest($2::text[]) AS prefix, LATERAL (
         SELECT place_id, base_score
         FROM gazetteer_names
         WHERE normalized_name > prefix AND normalized_name < prefix || U&'\\+10FFFF'
         ORDER BY base_score DESC
         LIMIT ${MAX_MATCHES_PER_PREFIX}
       ) AS completions
     )
     SELECT ${PLACE_COLUMNS}, phrase_text AS "phraseText", is_exact AS "isExact",
       base_score AS "baseScore", area_names AS "areaNames"
     FROM matches
     JOIN gazetteer_places ON gazetteer_places.id = matches.place_id`,
    [names, prefixes],
  );
}
