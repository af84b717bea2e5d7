import { describe, expect, it, vi } from 'vitest';
import { repeatConcurrently } from '../support/concurrency.js';
import { advanceTime, anonymousApi, createApiClient, server } from '../support/test-server.js';
import { createTestStudent, getLatestSignInCode } from '../support/user-factories.js';

const EMAIL = 'maya@example.com';

function requestCode({ email = EMAIL, ipAddress = '192.0.2.1' } = {}) {
  return anonymousApi.post('/auth/code').set('X-Forwarded-For', ipAddress).send({ email });
}

async function receiveCode(email = EMAIL) {
  await requestCode({ email }).expect(204);
  return getLatestSignInCode();
}

function verifyCode(code: string, email = EMAIL) {
  return anonymousApi.post('/auth/verify').send({ email, code });
}

describe('POST /auth/code', () => {
  it('returns invalid_email for an address without a domain', async () => {
    const response = await requestCode({ email: 'maya@' });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ email: 'invalid_email' });
  });

  it('returns 503 mail_unavailable when the mailer fails', async () => {
    vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValue(new Error('ECONNREFUSED'));

    const response = await requestCode();

    expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
  });

  it('refuses the sixth code in an hour for one email and IP address', async () => {
    await repeatConcurrently(5, () => requestCode().expect(204));

    const response = await requestCode();

    expect([response.status, response.body.code]).toEqual([429, 'rate_limited']);
  });

  it('sends a code again after the hourly window', async () => {
    await repeatConcurrently(6, () => requestCode());
    advanceTime({ minutes: 61 });

    expect((await requestCode()).status).toBe(204);
  });

  it('refuses the 31st code in a day for one email from any IP address', async () => {
    await repeatConcurrently(30, (index) =>
      requestCode({ ipAddress: `192.0.2.${index}` }).expect(204),
    );

    expect((await requestCode({ ipAddress: '192.0.2.200' })).status).toBe(429);
  });

  it('refuses the 301st code in an hour from one IP address', async () => {
    await repeatConcurrently(300, (index) =>
      requestCode({ email: `user${index}@example.com` }).expect(204),
    );

    expect((await requestCode()).status).toBe(429);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with an incomplete profile for a new email', async () => {
    const { body } = await verifyCode(await receiveCode());

    const me = await createApiClient(body.token).get('/me');
    expect(body.isNew).toBe(true);
    expect(me.body).toMatchObject({ email: EMAIL, isProfileComplete: false });
  });

  it('signs in to the existing account whatever the case and spacing of the email', async () => {
    await createTestStudent({ email: EMAIL });

    const response = await verifyCode(await receiveCode(' Maya@Example.com '), 'MAYA@example.com');

    expect(response.body.isNew).toBe(false);
  });

  it.each([' ', '-'])('accepts a pasted code that contains %j', async (separator) => {
    const code = await receiveCode();

    const response = await verifyCode(` ${code.slice(0, 3)}${separator}${code.slice(3)} `);

    expect(response.status).toBe(200);
  });

  it('returns code_invalid after 10 minutes', async () => {
    const code = await receiveCode();
    advanceTime({ minutes: 10 });

    expect((await verifyCode(code)).body.code).toBe('code_invalid');
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const code = await receiveCode();
    await repeatConcurrently(4, () => verifyCode('wrong'));

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('refuses the correct code on the sixth attempt', async () => {
    const code = await receiveCode();
    await repeatConcurrently(5, () => verifyCode('wrong'));

    expect((await verifyCode(code)).body.code).toBe('code_invalid');
  });

  it('accepts a code once when it is sent twice concurrently', async () => {
    const code = await receiveCode();

    const responses = await repeatConcurrently(2, () => verifyCode(code));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a code that a newer one replaced', async () => {
    const replacedCode = await receiveCode();
    await receiveCode();

    expect((await verifyCode(replacedCode)).body.code).toBe('code_invalid');
  });
});
