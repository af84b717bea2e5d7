import { describe, expect, it } from 'vitest';
import { waitForEvent } from '../realtime/test-sockets.js';
import { advanceTime } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';
import { createTestChat } from './chat-factories.js';

describe('GET /conversations/{conversationId}/messages', () => {
  it('returns the messages that were sent while the member was disconnected', async () => {
    const { student, teacher } = await createTestChat();
    student.socket.close();
    await teacher.sendMessage('First');
    await teacher.sendMessage('Second');

    expect(await student.listMessages()).toMatchObject([{ body: 'Second' }, { body: 'First' }]);
  });

  it('continues from the cursor when a newer message has arrived', async () => {
    const { student, conversationId } = await createTestChat();
    const path = `/conversations/${conversationId}/messages`;
    await student.sendMessage('First');
    await student.sendMessage('Second');
    const { nextCursor } = (await student.api.get(path).query({ limit: 1 })).body;
    await student.sendMessage('Third');

    const { body } = await student.api.get(path).query({ cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ body: 'First' }], nextCursor: null });
  });

  it('returns 400 for a cursor beyond the integer range', async () => {
    const { student, conversationId } = await createTestChat();
    const cursor = Buffer.from('99999999999').toString('base64url');

    const response = await student.api
      .get(`/conversations/${conversationId}/messages`)
      .query({ cursor });

    expect([response.status, response.body.fieldErrors]).toEqual([400, { cursor: 'invalid' }]);
  });
});

describe('POST /conversations/{conversationId}/read', () => {
  it('marks the received messages up to sequenceNumber', async () => {
    const { student, teacher } = await createTestChat();
    await teacher.sendMessage('Displayed');
    await teacher.sendMessage('Not displayed yet');

    await student.markRead(1);

    expect(await teacher.listMessages()).toMatchObject([
      { readAt: null },
      { readAt: '2027-06-08T08:41:00.000Z' },
    ]);
  });

  it("leaves the reader's own messages unread", async () => {
    const { student } = await createTestChat();
    await student.sendMessage('Hello');

    await student.markRead(1);

    expect(await student.listMessages()).toMatchObject([{ readAt: null }]);
  });

  it('keeps the first readAt when it is repeated', async () => {
    const { student, teacher } = await createTestChat();
    await teacher.sendMessage('Hello');
    await student.markRead(1);
    advanceTime({ minutes: 5 });

    await student.markRead(1);

    expect(await teacher.listMessages()).toMatchObject([{ readAt: '2027-06-08T08:41:00.000Z' }]);
  });

  it('emits message:read with the sequenceNumber of the last stored message', async () => {
    const { student, teacher, conversationId } = await createTestChat();
    await teacher.sendMessage('Hello');
    const receipt = waitForEvent(teacher.socket, 'message:read');

    await student.markRead(1000);

    expect(await receipt).toEqual({
      conversationId,
      readerId: student.id,
      sequenceNumber: 1,
      readAt: '2027-06-08T08:41:00.000Z',
    });
  });
});

describe('conversation access', () => {
  it.each([
    ['get', ''],
    ['get', '/messages'],
    ['post', '/read'],
  ] as const)(
    'returns 403 to a non-member for %s /conversations/{id}%s',
    async (method, suffix) => {
      const { conversationId } = await createTestChat();
      const { api } = await createTestStudent();

      const response = await api[method](`/conversations/${conversationId}${suffix}`).send({
        sequenceNumber: 1,
      });

      expect([response.status, response.body.code]).toEqual([403, 'forbidden']);
    },
  );
});
