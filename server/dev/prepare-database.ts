import { runCommand } from '../src/commands/run-command.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { insertDemoData } from './demo-data/insert-demo-data.js';
import { readDevConfig } from './dev-config.js';

await runCommand(async () => {
  const { DATABASE_URL } = readDevConfig();
  const logger = createLogger('warn');
  await createDatabaseIfMissing(DATABASE_URL);
  console.log('Preparing the database. The first time takes about half a minute.');
  await migrateDatabase(DATABASE_URL, logger);
  const pool = createPool(DATABASE_URL, logger);
  await insertDemoData({ pool });
  await pool.end();
});
