import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import {
  createDatabaseIfMissing,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/database-admin.js';
import { readDevConfig } from '../../dev/dev-config.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { createLogger } from '../../src/logger.js';

/** Tables whose rows come from the migrations. */
const REFERENCE_TABLE_PATTERN = '^(migrations|categories|gazetteer_.*)$';
/** Without smaller towns, a database is quick to create and to clone. */
const MIN_TOWN_POPULATION = 60_000;

function createUniqueDatabaseUrl() {
  const databaseName = `tadasa_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(readDevConfig().DATABASE_URL, databaseName);
}

/** Returns the URL of a new, migrated database. */
export async function createTemplateDatabase() {
  const databaseUrl = createUniqueDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, createLogger('error'), MIN_TOWN_POPULATION);
  return databaseUrl;
}

/** Returns the URL of a new copy of the database at `templateUrl`. */
export async function cloneDatabase(templateUrl: string) {
  const databaseUrl = createUniqueDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, getDatabaseName(templateUrl));
  return databaseUrl;
}

/** One statement deletes from every table, so foreign keys impose no order. */
export async function clearDatabase(pool: Pool) {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ $1",
    [REFERENCE_TABLE_PATTERN],
  );
  const deletions = rows.map(
    ({ tablename }) => `cleared_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await pool.query(`WITH ${deletions.join(', ')} DELETE FROM categories WHERE NOT is_global`);
  await pool.query(
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
}
