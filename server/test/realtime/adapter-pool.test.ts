import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAdapterPool } from '../../src/realtime/adapter-pool.js';
import { server } from '../support/test-server.js';

const TERMINATE_OWN_CONNECTION = 'SELECT pg_terminate_backend(pg_backend_pid())';

function createTestPool() {
  const onListenConnectionLost = vi.fn();
  const pool = createAdapterPool(server.databaseUrl, server.context.logger, onListenConnectionLost);
  onTestFinished(() => pool.end());
  return { pool, onListenConnectionLost };
}

describe('createAdapterPool', () => {
  it('releases an acquired client whose connection is lost', async () => {
    const { pool, onListenConnectionLost } = createTestPool();
    const client = await pool.connect();

    await expect(client.query(TERMINATE_OWN_CONNECTION)).rejects.toThrow();

    await vi.waitFor(() => expect(onListenConnectionLost).toHaveBeenCalledOnce());
    expect(pool.totalCount).toBe(0);
  });

  it('does not report a connection that pool.query loses', async () => {
    const { pool, onListenConnectionLost } = createTestPool();
    const removal = new Promise((resolve) => pool.once('remove', resolve));

    await expect(pool.query(TERMINATE_OWN_CONNECTION)).rejects.toThrow();

    await removal;
    expect(onListenConnectionLost).not.toHaveBeenCalled();
  });
});
