import { milliseconds, type Duration } from 'date-fns';
import supertest from 'supertest';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { dropDatabase } from '../../dev/database-admin.js';
import { startTestServer, TEST_START_TIME } from './start-test-server.js';
import { cloneDatabase } from './test-database.js';

/** Each test file that imports this module has its own server and database, emptied before each test. */
export const server = await startTestServer(await cloneDatabase(inject('templateDatabaseUrl')));

export const anonymousApi = supertest(server.url);

export function createApiClient(token: string) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

export function advanceTime(duration: Duration) {
  vi.setSystemTime(Date.now() + milliseconds(duration));
}

beforeEach(async () => {
  vi.restoreAllMocks();
  vi.useFakeTimers({ toFake: ['Date'], now: TEST_START_TIME });
  await server.resetState();
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(server.databaseUrl);
});
