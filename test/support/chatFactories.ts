import { randomUUID } from 'node:crypto';
import { createChatSocket } from '../../src/services/chat/chatSocket';
import { createTestClass, createTestStudent, createTestTeacher } from './factories';
import { getServerUrl } from './testServer';

/** Sends each of `bodies` from another device of `user`. */
async function sendMessages(user, conversationId: string, ...bodies: string[]) {
  const socket = createChatSocket(getServerUrl(), user.token);
  for (const body of bodies) {
    const response = await socket.emitWithAck('message:send', {
      tempId: randomUUID(),
      conversationId,
      body,
    });
    if (response.code) throw new Error(`message:send was refused: ${response.message}`);
  }
  socket.close();
}

/** A conversation between Maya and Inés about Golden Hour Hatha. `path` is its route and its link. */
export async function createTestChat() {
  const [student, teacher] = await Promise.all([createTestStudent(), createTestTeacher()]);
  const yogaClass = await createTestClass({ teacher });
  const { id } = await student.api.post('/conversations', {
    otherMemberId: teacher.id,
    classId: yogaClass.id,
  });
  const path = `conversations/${id}`;
  return {
    student,
    teacher,
    path,
    sendMessagesAs: (user, ...bodies: string[]) => sendMessages(user, id, ...bodies),
    listStoredMessages: async () => (await teacher.api.get(`/${path}/messages`)).items.reverse(),
  };
}
