import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import { connectSocket } from '../realtime/test-sockets.js';
import { insertClassRow } from '../support/row-factories.js';
import { createTestStudent, createTestTeacher, type TestUser } from '../support/user-factories.js';

export function openConversation(user: TestUser, otherMember: { id: string }, classId?: string) {
  return user.api.post('/conversations').send({ otherMemberId: otherMember.id, classId });
}

export function emitMessage(
  socket: Socket,
  conversationId: string,
  body: unknown,
  tempId: string = randomUUID(),
) {
  return socket.emitWithAck('message:send', { tempId, conversationId, body });
}

async function connectMember(user: TestUser, conversationId: string) {
  const socket = await connectSocket(user);
  const path = `/conversations/${conversationId}`;
  return {
    ...user,
    socket,
    sendMessage: (body: unknown, tempId?: string) =>
      emitMessage(socket, conversationId, body, tempId),
    /** After `advanceTime`, an existing client socket considers its heartbeat expired and closes. */
    sendFromNewSocket: async (body: string) =>
      emitMessage(await connectSocket(user), conversationId, body),
    listMessages: async () => (await user.api.get(`${path}/messages`).expect(200)).body.items,
    markRead: (sequenceNumber: number) =>
      user.api.post(`${path}/read`).send({ sequenceNumber }).expect(204),
  };
}

/** Opens a conversation from the class page of a new teacher, and connects both members. */
export async function createTestChat({ student }: { student?: TestUser } = {}) {
  const studentUser = student ?? (await createTestStudent({ homeCity: 'Lisbon, Portugal' }));
  const teacher = await createTestTeacher({ homeCity: 'Barcelona, Spain' });
  const { id: classId } = await insertClassRow(teacher);
  const { body: conversation } = await openConversation(studentUser, teacher, classId).expect(200);
  return {
    classId,
    conversationId: conversation.id,
    student: await connectMember(studentUser, conversation.id),
    teacher: await connectMember(teacher, conversation.id),
  };
}
