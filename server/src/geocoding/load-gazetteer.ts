import type { Pool } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  runInTransaction,
  type Transaction,
} from '../database/queries.js';
import {
  createAreaNameRows,
  createPlaceRow,
  createTownNameRows,
  type NameRow,
  type PlaceRow,
} from './gazetteer-rows.js';
import { readGeoNamesTowns } from './read-geonames-towns.js';

const TOWNS_PER_BATCH = 5000;

async function insertPlaces(transaction: Transaction, rows: PlaceRow[]): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO gazetteer_places
       (id, name, label, area_names, lat, lng, time_zone, population, is_district)
     SELECT *
     FROM json_to_recordset($1) AS (
       id text, name text, label text, "areaNames" text[], lat double precision,
       lng double precision, "timeZone" text, population integer, "isDistrict" boolean
     )`,
    [JSON.stringify(rows)],
  );
}

async function insertNames(transaction: Transaction, rows: NameRow[]): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO gazetteer_names (normalized_name, place_id, base_score)
     SELECT *
     FROM json_to_recordset($1) AS ("normalizedName" text, "placeId" text, "baseScore" real)`,
    [JSON.stringify(rows)],
  );
}

async function replaceGazetteer(transaction: Transaction, minPopulation: number): Promise<void> {
  const towns = await readGeoNamesTowns(minPopulation);
  await executeStatement(
    transaction,
    'TRUNCATE gazetteer_places, gazetteer_names, gazetteer_loads',
  );
  for (let startIndex = 0; startIndex < towns.length; startIndex += TOWNS_PER_BATCH) {
    const batch = towns.slice(startIndex, startIndex + TOWNS_PER_BATCH);
    await insertPlaces(transaction, batch.map(createPlaceRow));
    await insertNames(transaction, batch.flatMap(createTownNameRows));
  }
  await insertNames(transaction, createAreaNameRows(towns));
  await executeStatement(transaction, 'INSERT INTO gazetteer_loads VALUES ($1)', [minPopulation]);
}

/** Loads the towns of at least `minPopulation` inhabitants, unless they are already loaded. */
export async function loadGazetteer(pool: Pool, minPopulation: number): Promise<void> {
  const wasReplaced = await runInTransaction(pool, async (transaction) => {
    // A concurrent call waits here, and then finds the gazetteer loaded.
    await executeStatement(transaction, 'LOCK TABLE gazetteer_loads');
    const previousLoad = await queryOptionalRow(
      transaction,
      'SELECT FROM gazetteer_loads WHERE min_population <= $1',
      [minPopulation],
    );
    if (previousLoad) return false;
    await replaceGazetteer(transaction, minPopulation);
    return true;
  });
  // Index-only scans of gazetteer_names need its visibility map.
  if (wasReplaced) await executeStatement(pool, 'VACUUM ANALYZE gazetteer_places, gazetteer_names');
}
