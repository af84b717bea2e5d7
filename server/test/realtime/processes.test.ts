import { describe, expect, it } from 'vitest';
import { createTestChat, emitMessage } from '../chat/chat-factories.js';
import { insertBookedClass } from '../notifications/notification-factories.js';
import { waitForBackend, waitForBlockedStatement } from '../support/concurrency.js';
import { startServerProcess } from '../support/server-process.js';
import { startTestServer } from '../support/start-test-server.js';
import { server } from '../support/test-server.js';
import { connectSocket, recordEvents, waitForEvent } from './test-sockets.js';

const TERMINATION_TIMEOUT_MS = 20_000;

const waitForListenBackend = () => waitForBackend(`query LIKE 'LISTEN "socket.io%'`);

async function terminateListenConnection() {
  await server.pool.query('SELECT pg_terminate_backend($1, $2)', [
    await waitForListenBackend(),
    TERMINATION_TIMEOUT_MS,
  ]);
}

describe('two server processes', () => {
  it.each([
    ['short message', 'Hello'],
    ['message larger than a NOTIFY payload', '🧘'.repeat(2000)],
  ])('deliver a %s from one to the other', async (_description, body) => {
    const { student, teacher } = await createTestChat();
    const secondProcess = await startServerProcess();
    const delivery = waitForEvent(await connectSocket(teacher, secondProcess.url), 'message:new');

    const { id, sentAt } = await student.sendMessage(body);

    expect(await delivery).toMatchObject({ id, sentAt, body });
  });

  it('deliver a notification to a socket on each', async () => {
    const { student, notifyStudent } = await insertBookedClass();
    const secondProcess = await startServerProcess();
    const sockets = [await connectSocket(student), await connectSocket(student, secondProcess.url)];
    const deliveries = sockets.map((socket) => waitForEvent(socket, 'notification:new'));

    await notifyStudent();

    expect(await Promise.all(deliveries)).toMatchObject([
      { type: 'payment_received' },
      { type: 'payment_received' },
    ]);
  });

  it('close the socket on one when its session signs out on the other', async () => {
    const { student } = await createTestChat();
    const secondProcess = await startServerProcess();
    const disconnection = waitForEvent(
      await connectSocket(student, secondProcess.url),
      'disconnect',
    );

    await student.api.post('/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('server restart', () => {
  it('stores and delivers once when a lost acknowledgement is followed by two retries', async () => {
    const { student, teacher, conversationId } = await createTestChat();
    const deliveries = recordEvents(teacher.socket, 'message:new');
    const firstProcess = await startServerProcess();
    const firstSocket = await connectSocket(student, firstProcess.url);
    firstSocket.emit('message:send', { tempId: 'temp-1', conversationId, body: 'Hello' });
    await waitForEvent(teacher.socket, 'message:new');
    await firstProcess.stopProcess('SIGKILL');
    const socket = await connectSocket(student, (await startServerProcess()).url);

    const firstRetry = await emitMessage(socket, conversationId, 'Hello', 'temp-1');
    const secondRetry = await emitMessage(socket, conversationId, 'Hello', 'temp-1');

    expect(secondRetry).toEqual(firstRetry);
    expect(await student.listMessages()).toMatchObject([{ id: firstRetry.id }]);
    await Promise.all([
      waitForEvent(teacher.socket, 'message:new'),
      emitMessage(socket, conversationId, 'Next'),
    ]);
    expect(deliveries).toMatchObject([{ id: firstRetry.id }, { body: 'Next' }]);
  });
});

describe('graceful shutdown', () => {
  it('exits with code 0 on SIGTERM, with a disconnect reason that clients retry', async () => {
    const { student } = await createTestChat();
    const serverProcess = await startServerProcess();
    const disconnection = waitForEvent(
      await connectSocket(student, serverProcess.url),
      'disconnect',
    );

    const exitCode = await serverProcess.stopProcess('SIGTERM');

    expect([exitCode, await disconnection]).toEqual([0, 'transport close']);
  });

  it('stores the messages that it had received', async () => {
    const { student, conversationId } = await createTestChat();
    const secondServer = await startTestServer(server.databaseUrl);
    const socket = await connectSocket(student, secondServer.url);
    const lockClient = await server.pool.connect();
    await lockClient.query('BEGIN; SELECT FROM conversations FOR UPDATE');
    socket.emit('message:send', { tempId: 'temp-1', conversationId, body: 'First' });
    socket.emit('message:send', { tempId: 'temp-2', conversationId, body: 'Second' });
    await waitForBlockedStatement();

    const shutdown = secondServer.stop();
    await waitForEvent(socket, 'disconnect');
    lockClient.release(true);
    await shutdown;

    expect(await student.listMessages()).toHaveLength(2);
  });
});

describe("loss of the adapter's LISTEN connection", () => {
  it('closes the sockets, which receive from other processes after reconnecting', async () => {
    const { student, teacher, conversationId } = await createTestChat();
    await Promise.all([waitForEvent(teacher.socket, 'disconnect'), terminateListenConnection()]);
    const delivery = waitForEvent(await connectSocket(teacher), 'message:new');
    const remoteSocket = await connectSocket(student, (await startServerProcess()).url);

    await emitMessage(remoteSocket, conversationId, 'Hello');

    expect(await delivery).toMatchObject({ body: 'Hello' });
  });
});
