import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/pool.js';

/** One connection listens; the others publish. */
const ADAPTER_CONNECTION_COUNT = 3;

/**
 * @socket.io/postgres-adapter 0.5.0 never releases a LISTEN client whose connection was lost, so
 * each loss would use up a connection slot. Remove the release when the adapter does it.
 */
export function createAdapterPool(
  databaseUrl: string,
  logger: Logger,
  onListenConnectionLost: () => void,
): Pool {
  const pool = createPool(databaseUrl, logger, ADAPTER_CONNECTION_COUNT);
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    // `pool.query` releases its client on `error`, so only the LISTEN client is acquired at `end`.
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      onListenConnectionLost();
    });
  });
  return pool;
}
