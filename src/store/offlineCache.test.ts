import { parseOfflineCache, serializeOfflineCache } from './offlineCache';

function createEntries(count, createFields) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `key${index}`,
      { status: 'fulfilled', fulfilledTimeStamp: index, data: {}, ...createFields(index) },
    ]),
  );
}

function restoreQueries(queries) {
  return parseOfflineCache(serializeOfflineCache({ queries })).queries;
}

describe('offline cache', () => {
  it('keeps a booked class ahead of 100 classes that were viewed later', () => {
    const queries = restoreQueries(
      createEntries(101, (index) => ({
        endpointName: 'getClass',
        originalArgs: { classId: index },
        data: { myBooking: index === 0 ? {} : null },
      })),
    );

    expect(Object.keys(queries)).toHaveLength(40);
    expect(queries).toHaveProperty('key0');
  });

  it('keeps the unfiltered search ahead of later filtered ones', () => {
    const queries = restoreQueries(
      createEntries(20, (index) => ({
        endpointName: 'listClassPages',
        originalArgs: { categoryIds: [], searchText: index === 0 ? undefined : 'yin' },
      })),
    );

    expect(queries).toHaveProperty('key0');
  });

  it('keeps the first two pages of a list', () => {
    const data = { pages: ['first', 'second', 'third'], pageParams: [null, 'a', 'b'] };

    const queries = restoreQueries(
      createEntries(1, () => ({ endpointName: 'listClassPages', data })),
    );

    expect(queries.key0.data).toEqual({ pages: ['first', 'second'], pageParams: [null, 'a'] });
  });

  it('restores an entry that was being refetched as fulfilled', () => {
    const queries = restoreQueries(
      createEntries(1, () => ({ endpointName: 'getMe', status: 'pending' })),
    );

    expect(queries.key0.status).toBe('fulfilled');
  });

  it('drops the cache of another app version', () => {
    const text = JSON.stringify({ appVersion: '0.0.1', queries: { key0: {} } });

    expect(parseOfflineCache(text).queries).toEqual({});
  });
});
