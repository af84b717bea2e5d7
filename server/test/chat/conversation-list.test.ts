import { describe, expect, it } from 'vitest';
import { advanceTime } from '../support/test-server.js';
import { createTestStudent, type TestUser } from '../support/user-factories.js';
import { createTestChat } from './chat-factories.js';

async function getConversationPage(user: TestUser, query = {}) {
  return (await user.api.get('/me/conversations').query(query).expect(200)).body;
}

describe('GET /me/conversations', () => {
  it('returns the other member, the class, the last message and the unread count', async () => {
    const { student, teacher } = await createTestChat();
    await student.sendMessage('Is it fine for a beginner?');
    await teacher.sendMessage('Of course!');
    await teacher.sendMessage('Look for the teal flag.');

    expect((await getConversationPage(student)).items).toMatchObject([
      {
        otherMember: { id: teacher.id },
        otherMemberTeacherProfile: { homeCity: 'Barcelona, Spain' },
        class: { title: 'Golden Hour Hatha' },
        lastMessage: { senderId: teacher.id, body: 'Look for the teal flag.' },
        unreadCount: 2,
      },
    ]);
  });

  it("does not reveal a student's home city or email", async () => {
    const { student, teacher } = await createTestChat();
    await student.sendMessage('Hello');

    const { items } = await getConversationPage(teacher);

    expect(items).toHaveLength(1);
    expect(JSON.stringify(items)).not.toMatch(/Portugal|@example\.com/);
  });

  it('omits a conversation with no message', async () => {
    const { teacher } = await createTestChat();

    expect((await getConversationPage(teacher)).items).toEqual([]);
  });

  it("omits other users' conversations", async () => {
    const { student } = await createTestChat();
    await student.sendMessage('Hello');

    expect((await getConversationPage(await createTestStudent())).items).toEqual([]);
  });

  it('pages by latest message', async () => {
    const student = await createTestStudent();
    const firstChat = await createTestChat({ student });
    const secondChat = await createTestChat({ student });
    await secondChat.teacher.sendMessage('Earlier');
    advanceTime({ minutes: 1 });
    await firstChat.teacher.sendFromNewSocket('Later');

    const firstPage = await getConversationPage(student, { limit: 1 });
    const secondPage = await getConversationPage(student, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: firstChat.conversationId }]);
    expect(secondPage).toMatchObject({
      items: [{ id: secondChat.conversationId }],
      nextCursor: null,
    });
  });
});

describe('GET /me/conversations/unread-count', () => {
  it('sums the received messages of every conversation', async () => {
    const student = await createTestStudent();
    const firstChat = await createTestChat({ student });
    const secondChat = await createTestChat({ student });
    await firstChat.student.sendMessage('Sent');
    await firstChat.teacher.sendMessage('Received');
    await secondChat.teacher.sendMessage('Received');

    const { body } = await student.api.get('/me/conversations/unread-count');

    expect(body).toEqual({ unreadCount: 2 });
  });
});
