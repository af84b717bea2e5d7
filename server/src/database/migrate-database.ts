import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { loadGazetteer } from '../geocoding/load-gazetteer.js';
import { migrateJobSchema } from '../jobs/job-runner.js';
import { assertDatabaseReachable, createPool } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Migrates the schema and loads the gazetteer's towns of at least `minTownPopulation` inhabitants.
 * Safe to run from several processes at once: each waits for a lock.
 */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
  minTownPopulation = 0,
): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  try {
    await assertDatabaseReachable(pool);
    await migrateJobSchema(pool, logger);
    await runner({
      databaseUrl,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: (message) => {
        logger.info(message);
      },
    });
    await loadGazetteer(pool, minTownPopulation);
  } finally {
    await pool.end();
  }
}
