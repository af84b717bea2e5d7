import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/auth/session-service.js';
import { createTestChat, emitMessage } from '../chat/chat-factories.js';
import { insertBookedClass } from '../notifications/notification-factories.js';
import { server } from '../support/test-server.js';
import { connectSocket, createSocket, waitForEvent } from './test-sockets.js';

describe('socket connection', () => {
  it.each([{}, { token: 'unknown' }, { token: 5 }])(
    'is refused with unauthenticated for the handshake %j',
    async (auth) => {
      const error = await waitForEvent(createSocket(auth), 'connect_error');

      expect(error).toMatchObject({ data: { code: 'unauthenticated' } });
    },
  );

  it('is closed when its session signs out', async () => {
    const { student } = await createTestChat();
    const disconnection = waitForEvent(student.socket, 'disconnect');

    await student.api.post('/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('stays usable when another session of the user signs out', async () => {
    const { student, conversationId } = await createTestChat();
    const socket = await connectSocket({ token: await createSession(server.pool, student.id) });

    await Promise.all([
      waitForEvent(student.socket, 'disconnect'),
      student.api.post('/auth/sign-out'),
    ]);

    expect(await emitMessage(socket, conversationId, 'Hello')).toHaveProperty('id');
  });

  it('acknowledges unauthenticated once its session row is deleted', async () => {
    const { student } = await createTestChat();
    await student.sendMessage('Before');
    await server.pool.query('DELETE FROM sessions');

    expect(await student.sendMessage('After')).toMatchObject({ code: 'unauthenticated' });
  });

  it('is closed by a frame over 100 kB, while other sockets keep working', async () => {
    const { student, teacher } = await createTestChat();

    await expect(student.sendMessage('a'.repeat(100_001))).rejects.toThrow('disconnected');

    expect(await teacher.sendMessage('Hello')).toHaveProperty('id');
  });

  it('acknowledges rate_limited past 100 unacknowledged events', async () => {
    const { student } = await createTestChat();
    const lockClient = await server.pool.connect();
    await lockClient.query('BEGIN; SELECT FROM conversations FOR UPDATE');
    const queuedEvents = Array.from({ length: 100 }, () => student.sendMessage('Hello', 'temp-1'));

    const acknowledgement = await student.sendMessage('Hello', 'temp-1');

    lockClient.release(true);
    await Promise.all(queuedEvents);
    expect(acknowledgement.code).toBe('rate_limited');
  });
});

describe('notification:new', () => {
  it('carries the notification even when its push is muted', async () => {
    const { student, notifyStudent } = await insertBookedClass();
    await student.api.patch('/me/notification-settings').send({ payments: false });
    const delivery = waitForEvent(await connectSocket(student), 'notification:new');
    await notifyStudent();

    await server.runDueJobs();

    expect(await delivery).toMatchObject({
      type: 'payment_received',
      class: { title: 'Golden Hour Hatha' },
    });
  });
});
