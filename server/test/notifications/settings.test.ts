import { describe, expect, it } from 'vitest';
import { server } from '../support/test-server.js';
import { createTestStudent, type TestUser } from '../support/user-factories.js';

function registerToken(user: TestUser, token: string) {
  return user.api.put('/me/device-token').send({ token, platform: 'ios' });
}

async function listStoredTokens() {
  return (await server.pool.query('SELECT token, user_id AS "userId" FROM device_tokens')).rows;
}

describe('notification settings', () => {
  it('has every category turned on for a new user', async () => {
    const student = await createTestStudent();

    const { body } = await student.api.get('/me/notification-settings');

    expect(body).toEqual({
      bookings: true,
      payments: true,
      messages: true,
      reminders: true,
      newClasses: true,
    });
  });

  it('keeps the categories that a change omits', async () => {
    const student = await createTestStudent();
    await student.api.patch('/me/notification-settings').send({ messages: false });
    await student.api.patch('/me/notification-settings').send({ reminders: false });

    const { body } = await student.api.get('/me/notification-settings');

    expect(body).toEqual({
      bookings: true,
      payments: true,
      messages: false,
      reminders: false,
      newClasses: true,
    });
  });
});

describe('PUT /me/device-token', () => {
  it('registers the token with the push gateway', async () => {
    await registerToken(await createTestStudent(), 'token-1').expect(204);

    expect(server.registeredTokens).toEqual([{ token: 'token-1', platform: 'ios' }]);
  });

  it("replaces the session's previous token", async () => {
    const student = await createTestStudent();
    await registerToken(student, 'token-1');

    await registerToken(student, 'token-2');

    expect(await listStoredTokens()).toEqual([{ token: 'token-2', userId: student.id }]);
  });

  it('moves the token to the user who registered it last', async () => {
    await registerToken(await createTestStudent(), 'token-1');
    const secondUser = await createTestStudent();

    await registerToken(secondUser, 'token-1');

    expect(await listStoredTokens()).toEqual([{ token: 'token-1', userId: secondUser.id }]);
  });

  it('deletes the token at sign-out', async () => {
    const student = await createTestStudent();
    await registerToken(student, 'token-1').expect(204);

    await student.api.post('/auth/sign-out');

    expect(await listStoredTokens()).toEqual([]);
  });

  it.each([
    ['empty', '', 'required'],
    ['oversized', 'a'.repeat(1025), 'too_long'],
    ['unprintable', 'a\0b', 'invalid'],
  ])('returns 400 for an %s token', async (_description, token, expectedCode) => {
    const response = await registerToken(await createTestStudent(), token).expect(400);

    expect(response.body.fieldErrors).toEqual({ token: expectedCode });
  });
});
