import { describe, expect, it } from 'vitest';
import { loadGazetteer } from '../../src/geocoding/load-gazetteer.js';
import { findPlace } from '../../src/geocoding/place-repository.js';
import { server } from '../support/test-server.js';

const MIN_POPULATION = 5_000_000;
const TOKYO_PLACE_ID = '1850147';

/** `xmin` is the id of the transaction that wrote a row. */
async function listLoadTransactionIds() {
  return (await server.pool.query('SELECT xmin FROM gazetteer_loads')).rows;
}

describe('loadGazetteer', () => {
  it('writes nothing when the towns are already loaded', async () => {
    const expectedIds = await listLoadTransactionIds();

    await loadGazetteer(server.pool, MIN_POPULATION);

    expect(await listLoadTransactionIds()).toEqual(expectedIds);
  });

  it('loads once when called concurrently', async () => {
    await server.pool.query('DELETE FROM gazetteer_loads');

    await Promise.all([1, 2].map(() => loadGazetteer(server.pool, MIN_POPULATION)));

    expect(await listLoadTransactionIds()).toHaveLength(1);
  });
});

describe('findPlace', () => {
  it('returns the town of a GeoNames id', async () => {
    expect(await findPlace(server.pool, TOKYO_PLACE_ID)).toMatchObject({ name: 'Tokyo' });
  });

  it('returns null for an unknown id', async () => {
    expect(await findPlace(server.pool, 'unknown')).toBeNull();
  });
});
