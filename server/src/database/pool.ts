import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigError } from '../config.js';

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

// Every bigint here (amounts, counts, sequence numbers) is below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = DEFAULT_POOL_SIZE,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection lost');
  };
  // An `error` event with no listener ends the process. The pool emits it for idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function assertDatabaseReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    // A host with several addresses fails with an AggregateError, whose own message is empty.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new ConfigError(`Cannot connect to PostgreSQL at DATABASE_URL (${String(cause)})`);
  }
}
