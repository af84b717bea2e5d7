import { describe, expect, it } from 'vitest';
import { advanceTime, createApiClient } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

describe('session', () => {
  it('returns 401 unauthenticated for an unknown token', async () => {
    const response = await createApiClient('unknown').get('/me');

    expect([response.status, response.body.code]).toEqual([401, 'unauthenticated']);
  });

  it('ends at sign-out', async () => {
    const student = await createTestStudent();

    await student.api.post('/auth/sign-out').expect(204);

    expect((await student.api.get('/me')).status).toBe(401);
  });

  it('expires after 90 days without a request', async () => {
    const student = await createTestStudent();
    advanceTime({ days: 90 });

    expect((await student.api.get('/me')).status).toBe(401);
  });

  it('counts the 90 days from the last request', async () => {
    const student = await createTestStudent();
    advanceTime({ days: 89 });
    await student.api.get('/me');
    advanceTime({ days: 89 });

    expect((await student.api.get('/me')).status).toBe(200);
  });
});
