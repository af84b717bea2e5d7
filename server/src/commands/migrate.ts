import { databaseConfigSchema, parseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrate-database.js';
import { createLogger } from '../logger.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = parseConfig(databaseConfigSchema, process.env);
  await migrateDatabase(config.DATABASE_URL, createLogger('info'));
});
