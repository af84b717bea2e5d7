import { vi } from 'vitest';
import { server } from './test-server.js';

const BACKEND_TIMEOUT_MS = 30_000;

export function repeatConcurrently<Result>(
  count: number,
  operation: (index: number) => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** Returns the pid of a PostgreSQL backend whose pg_stat_activity row matches `condition`. */
export function waitForBackend(condition: string) {
  return vi.waitUntil(async () => {
    const { rows } = await server.pool.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`,
    );
    return rows[0]?.pid;
  }, BACKEND_TIMEOUT_MS);
}

export function waitForBlockedStatement() {
  return waitForBackend("wait_event_type = 'Lock'");
}
