import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertBookedClass } from '../notifications/notification-factories.js';
import { insertClassRow } from '../support/row-factories.js';
import { createTestStudent, createTestTeacher, type TestUser } from '../support/user-factories.js';
import { createTestChat, openConversation } from './chat-factories.js';

async function openWithNewTeacher(student: TestUser, classFields = {}) {
  const teacher = await createTestTeacher();
  const { id: classId } = await insertClassRow(teacher, classFields);
  return openConversation(student, teacher, classId);
}

async function exhaustConversationLimit(student: TestUser) {
  for (let count = 0; count < 30; count += 1) {
    expect((await openWithNewTeacher(student)).status).toBe(200);
  }
}

describe('POST /conversations', () => {
  it('lets a student open a conversation from a published class', async () => {
    const { body } = await openWithNewTeacher(await createTestStudent());

    expect(body).toMatchObject({
      otherMember: { displayName: 'Inés Ferrer' },
      class: { title: 'Golden Hour Hatha' },
      lastMessage: null,
      unreadCount: 0,
    });
  });

  it.each(['confirmed', 'cancelled'])(
    'lets a teacher open a conversation with a student whose booking is %s',
    async (status) => {
      const { teacher, student, classId } = await insertBookedClass({ status });

      const { body } = await openConversation(teacher, student, classId);

      expect(body.memberIds).toEqual([teacher.id, student.id].toSorted());
    },
  );

  it('returns 403 to a teacher who shares no booking with the student', async () => {
    const teacher = await createTestTeacher();
    const { id: classId } = await insertClassRow(teacher);

    const response = await openConversation(teacher, await createTestStudent(), classId);

    expect([response.status, response.body.code]).toEqual([403, 'forbidden']);
  });

  it.each(['draft', 'cancelled', 'completed'])(
    'returns 403 from a %s class with no shared booking',
    async (status) => {
      const response = await openWithNewTeacher(await createTestStudent(), { status });

      expect(response.status).toBe(403);
    },
  );

  it('returns 403 with neither a class nor a shared booking', async () => {
    const response = await openConversation(await createTestStudent(), await createTestTeacher());

    expect(response.status).toBe(403);
  });

  it('returns 403 between two students of a class', async () => {
    const { student, classId } = await insertBookedClass();

    expect((await openConversation(await createTestStudent(), student, classId)).status).toBe(403);
  });

  it('returns 403 when otherMemberId is the caller', async () => {
    const { teacher, classId } = await insertBookedClass();

    expect((await openConversation(teacher, teacher, classId)).status).toBe(403);
  });

  it('returns 403 when otherMemberId is unknown', async () => {
    const response = await openConversation(await createTestStudent(), { id: randomUUID() });

    expect(response.status).toBe(403);
  });

  it('refuses a draft as the context of an existing conversation', async () => {
    const { student, teacher } = await createTestChat();
    const draft = await insertClassRow(teacher, { status: 'draft' });

    expect((await openConversation(student, teacher, draft.id)).status).toBe(403);
  });

  it('creates one conversation when both members open it concurrently', async () => {
    const { teacher, student } = await insertBookedClass();

    const [first, second] = await Promise.all([
      openConversation(student, teacher).expect(200),
      openConversation(teacher, student).expect(200),
    ]);

    expect(first.body.id).toBe(second.body.id);
  });

  it('makes the latest class the context of the existing conversation', async () => {
    const { student, teacher, conversationId } = await createTestChat();
    const laterClass = await insertClassRow(teacher);

    const { body } = await openConversation(student, teacher, laterClass.id);

    expect(body).toMatchObject({ id: conversationId, classId: laterClass.id });
  });

  it('keeps the context when classId is omitted', async () => {
    const { student, teacher, classId } = await createTestChat();

    expect((await openConversation(teacher, student)).body.classId).toBe(classId);
  });

  it('returns 429 for the 31st conversation of a day with no shared booking', async () => {
    const student = await createTestStudent();
    await exhaustConversationLimit(student);

    expect((await openWithNewTeacher(student)).status).toBe(429);
  });

  it('does not limit conversations with a shared booking', async () => {
    const { student, teacher, classId } = await insertBookedClass();
    await exhaustConversationLimit(student);

    expect((await openConversation(student, teacher, classId)).status).toBe(200);
  });
});
