import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { connectSocket, recordEvents, waitForEvent } from '../realtime/test-sockets.js';
import { advanceTime } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';
import { createTestChat, emitMessage } from './chat-factories.js';

function createBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index}`);
}

describe('message:send', () => {
  it('is acknowledged with id and sentAt', async () => {
    const { student } = await createTestChat();

    const acknowledgement = await student.sendMessage('Hello');

    expect(acknowledgement).toEqual({ id: expect.any(String), sentAt: '2027-06-08T08:41:00.000Z' });
  });

  it('emits message:new to the recipient', async () => {
    const { student, teacher, conversationId } = await createTestChat();
    const delivery = waitForEvent(teacher.socket, 'message:new');

    const { id, sentAt } = await student.sendMessage('  Hello\nInés ', 'temp-1');

    expect(await delivery).toEqual({
      id,
      conversationId,
      sequenceNumber: 1,
      senderId: student.id,
      tempId: 'temp-1',
      body: 'Hello\nInés',
      sentAt,
      readAt: null,
    });
  });

  it('emits message:new to the sending socket before the acknowledgement', async () => {
    const { student } = await createTestChat();
    const messages = recordEvents(student.socket, 'message:new');

    const { id } = await student.sendMessage('Hello');

    expect(messages).toMatchObject([{ id }]);
  });

  it("emits message:new to the sender's other devices", async () => {
    const { student } = await createTestChat();
    const delivery = waitForEvent(await connectSocket(student), 'message:new');

    await student.sendMessage('Hello');

    expect(await delivery).toMatchObject({ body: 'Hello' });
  });

  it('emits nothing to a member of another conversation', async () => {
    const chat = await createTestChat();
    const otherChat = await createTestChat();
    const firstDelivery = waitForEvent(otherChat.teacher.socket, 'message:new');

    await Promise.all([
      waitForEvent(chat.teacher.socket, 'message:new'),
      chat.student.sendMessage('Private'),
    ]);
    await otherChat.student.sendMessage('Expected');

    expect(await firstDelivery).toMatchObject({ body: 'Expected' });
  });

  it('stores unacknowledged messages of one socket in the order of sending', async () => {
    const { student } = await createTestChat();
    const bodies = createBodies(20);

    await Promise.all(bodies.map((body) => student.sendMessage(body)));

    expect(await student.listMessages()).toMatchObject(
      bodies.toReversed().map((body) => ({ body })),
    );
  });

  it('numbers concurrent messages of both members without a gap', async () => {
    const { student, teacher } = await createTestChat();

    await Promise.all(
      createBodies(3).flatMap((body) => [student.sendMessage(body), teacher.sendMessage(body)]),
    );

    expect(await student.listMessages()).toMatchObject(
      [6, 5, 4, 3, 2, 1].map((sequenceNumber) => ({ sequenceNumber })),
    );
  });

  it('stores one message when two sockets send the same tempId concurrently', async () => {
    const { student, conversationId } = await createTestChat();
    const secondSocket = await connectSocket(student);

    const [first, second] = await Promise.all([
      student.sendMessage('Hello', 'temp-1'),
      emitMessage(secondSocket, conversationId, 'Hello', 'temp-1'),
    ]);

    expect(second).toEqual(first);
    expect(await student.listMessages()).toHaveLength(1);
  });

  it('stores both messages when the two members use the same tempId', async () => {
    const { student, teacher } = await createTestChat();

    await student.sendMessage('Question', 'temp-1');
    await teacher.sendMessage('Answer', 'temp-1');

    expect(await student.listMessages()).toHaveLength(2);
  });
});

describe('message:send refusals', () => {
  it('acknowledges forbidden to a user who is not a member', async () => {
    const { conversationId } = await createTestChat();
    const socket = await connectSocket(await createTestStudent());

    expect(await emitMessage(socket, conversationId, 'Hello')).toMatchObject({ code: 'forbidden' });
  });

  it('acknowledges forbidden for an unknown conversationId', async () => {
    const socket = await connectSocket(await createTestStudent());

    expect(await emitMessage(socket, randomUUID(), 'Hello')).toMatchObject({ code: 'forbidden' });
  });

  it("acknowledges forbidden when the recipient's account is deleted", async () => {
    const { student, teacher } = await createTestChat();
    // Deletion removes a conversation that has no remaining message.
    await student.sendMessage('Before');
    await teacher.api.delete('/me').expect(204);

    expect(await student.sendMessage('Hello')).toMatchObject({ code: 'forbidden' });
  });

  it.each([
    ['blank', ' \n ', 'required'],
    ['2,001 characters long', 'a'.repeat(2001), 'too_long'],
    ['a string with NUL', 'a\0b', 'invalid'],
    ['a number', 5, 'invalid'],
  ])('acknowledges a field error when body is %s', async (_description, body, expectedCode) => {
    const { student } = await createTestChat();

    expect(await student.sendMessage(body)).toMatchObject({
      code: 'validation_failed',
      fieldErrors: { body: expectedCode },
    });
  });

  it.each([[[]], [[null]], [['text']], [[[], 'extra']]])(
    'acknowledges validation_failed for the arguments %j',
    async (eventArguments) => {
      const socket = await connectSocket(await createTestStudent());

      const acknowledgement = await socket.emitWithAck('message:send', ...eventArguments);

      expect(acknowledgement.code).toBe('validation_failed');
    },
  );

  it('stores the next message after a malformed one with no callback', async () => {
    const { student } = await createTestChat();

    student.socket.emit('message:send', null);
    await student.sendMessage('Hello');

    expect(await student.listMessages()).toMatchObject([{ body: 'Hello' }]);
  });

  it('refuses a tempId that the sender used in another conversation', async () => {
    const firstChat = await createTestChat();
    const secondChat = await createTestChat({ student: firstChat.student });
    await firstChat.student.sendMessage('Hello', 'temp-1');

    const acknowledgement = await secondChat.student.sendMessage('Hello', 'temp-1');

    expect(acknowledgement.fieldErrors).toEqual({ tempId: 'invalid' });
  });
});

describe('message rate limit', () => {
  async function createSenderAtLimit() {
    const { student } = await createTestChat();
    await Promise.all(createBodies(60).map((body) => student.sendMessage(body, body)));
    return student;
  }

  it('acknowledges rate_limited for the 61st message of a minute', async () => {
    const student = await createSenderAtLimit();

    expect(await student.sendMessage('Hello')).toMatchObject({ code: 'rate_limited' });
  });

  it('still acknowledges a retry of a stored message', async () => {
    const student = await createSenderAtLimit();

    expect(await student.sendMessage('Message 59', 'Message 59')).toHaveProperty('id');
  });

  it('accepts messages again after a minute', async () => {
    const student = await createSenderAtLimit();
    advanceTime({ seconds: 61 });

    expect(await student.sendFromNewSocket('Hello')).toHaveProperty('id');
  });
});
