import { describe, expect, it } from 'vitest';
import { fetchNotifications } from '../support/booking-factories.js';
import { advanceTime, server } from '../support/test-server.js';
import { createTestChat } from './chat-factories.js';

describe('message notifications', () => {
  it('lists one entry with the latest message of a burst', async () => {
    const { student, teacher, conversationId } = await createTestChat();

    await teacher.sendMessage('Of course!');
    await teacher.sendMessage('Look for the teal flag.');

    expect(await fetchNotifications(student)).toMatchObject([
      {
        type: 'message',
        refId: conversationId,
        message: { sender: { displayName: 'Inés Ferrer' }, body: 'Look for the teal flag.' },
      },
    ]);
  });

  it('pushes a burst once', async () => {
    const { student, teacher, conversationId } = await createTestChat();
    await teacher.sendMessage('First');
    await server.runDueJobs();

    advanceTime({ minutes: 4 });
    await teacher.sendFromNewSocket('Second');
    await server.runDueJobs();

    expect(server.sentPushes).toEqual([
      { userId: student.id, type: 'message', refId: conversationId },
    ]);
  });

  it('pushes again after a gap of five minutes', async () => {
    const { teacher } = await createTestChat();
    await teacher.sendMessage('First');
    await server.runDueJobs();

    advanceTime({ minutes: 5 });
    await teacher.sendFromNewSocket('Second');
    await server.runDueJobs();

    expect(server.sentPushes).toHaveLength(2);
  });

  it('does not push a message that was read before the job ran', async () => {
    const { student, teacher } = await createTestChat();
    await teacher.sendMessage('Hello');
    await student.markRead(1);

    await server.runDueJobs();

    expect(server.sentPushes).toEqual([]);
  });

  it('marks the entry as read with its message', async () => {
    const { student, teacher } = await createTestChat();
    await teacher.sendMessage('Hello');

    await student.markRead(1);

    expect(await fetchNotifications(student)).toMatchObject([{ read: true }]);
  });

  it('keeps the entry unread while a later message is unread', async () => {
    const { student, teacher } = await createTestChat();
    await teacher.sendMessage('First');
    await teacher.sendMessage('Second');

    await student.markRead(1);

    expect(await fetchNotifications(student)).toMatchObject([{ read: false }]);
  });

  it('reuses a read entry for the next message', async () => {
    const { student, teacher } = await createTestChat();
    await teacher.sendMessage('First');
    await student.markRead(1);

    await teacher.sendMessage('Second');

    expect(await fetchNotifications(student)).toMatchObject([
      { read: false, message: { body: 'Second' } },
    ]);
  });

  it('stores neither the name nor the body in the notification row', async () => {
    const { teacher } = await createTestChat();
    await teacher.sendMessage('Look for the teal flag.');

    const { rows } = await server.pool.query('SELECT * FROM notifications');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(/Inés|teal flag/);
  });
});
