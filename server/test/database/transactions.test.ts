import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/database/queries.js';
import { server } from '../support/test-server.js';

describe('runInTransaction', () => {
  it('commits both of two transactions that deadlock', async () => {
    const heldKeys = new Set();
    const lockInOrder = (firstKey: number, secondKey: number) =>
      runInTransaction(server.pool, async (transaction) => {
        await transaction.query('SELECT pg_advisory_xact_lock($1)', [firstKey]);
        heldKeys.add(firstKey);
        await vi.waitUntil(() => heldKeys.size === 2, 10_000);
        await transaction.query('SELECT pg_advisory_xact_lock($1)', [secondKey]);
        return 'committed';
      });

    const results = await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

    expect(results).toEqual(['committed', 'committed']);
  });
});
