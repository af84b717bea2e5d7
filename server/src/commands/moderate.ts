import { databaseConfigSchema, parseConfig } from '../config.js';
import { assertDatabaseReachable, createPool } from '../database/pool.js';
import { ApiError } from '../http/api-error.js';
import { createLogger } from '../logger.js';
import { runModerationCommand } from '../moderation/moderation-command.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = parseConfig(databaseConfigSchema, process.env);
  const pool = createPool(config.DATABASE_URL, createLogger('warn'));
  try {
    await assertDatabaseReachable(pool);
    process.stdout.write(`${await runModerationCommand(pool, process.argv.slice(2))}\n`);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  } finally {
    await pool.end();
  }
});
