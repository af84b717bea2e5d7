import { describe, expect, it, vi } from 'vitest';
import { anonymousApi, server } from '../support/test-server.js';

describe('error responses', () => {
  it('returns 404 not_found for an unknown path', async () => {
    const response = await anonymousApi.get('/unknown');

    expect([response.status, response.body.code]).toEqual([404, 'not_found']);
  });

  it('returns 400 malformed_request for invalid JSON', async () => {
    const response = await anonymousApi.post('/auth/code').type('json').send('{"email":');

    expect([response.status, response.body.code]).toEqual([400, 'malformed_request']);
  });

  it('returns 400 malformed_request for invalid percent-encoding in the path', async () => {
    const response = await anonymousApi.get('/photos/%E0%A4');

    expect([response.status, response.body.code]).toEqual([400, 'malformed_request']);
  });

  it('returns 413 payload_too_large for a body past 100 kB', async () => {
    const response = await anonymousApi.post('/auth/code').send({ email: 'a'.repeat(100_001) });

    expect([response.status, response.body.code]).toEqual([413, 'payload_too_large']);
  });

  it('hides the cause of an unexpected error', async () => {
    vi.spyOn(server.pool, 'query').mockRejectedValueOnce(
      new Error('password authentication failed'),
    );

    const response = await anonymousApi.get('/health');

    expect(response.body).toEqual({ code: 'internal_error', message: 'Unexpected server error' });
  });
});
