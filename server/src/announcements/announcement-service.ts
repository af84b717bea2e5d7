import { upsertConversation } from '../chat/conversation-repository.js';
import { findSentMessage } from '../chat/message-repository.js';
import { appendMessage, MESSAGE_LIMIT } from '../chat/message-service.js';
import { getOwnClass } from '../classes/class-access.js';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { consumeRateLimit } from '../http/rate-limit.js';
import { getUserRoom } from '../realtime/rooms.js';
import { listRecipientIds } from './announcement-repository.js';
import type { AnnouncementReceipt, NewAnnouncement } from './announcement-schemas.js';

/** Stores an ordinary chat message for each student who does not have this announcement yet. */
export async function sendAnnouncement(
  { pool, socketServer }: AppContext,
  senderId: string,
  classId: string,
  announcement: NewAnnouncement,
): Promise<AnnouncementReceipt> {
  await getOwnClass(pool, senderId, classId);
  const recipientIds = await listRecipientIds(pool, classId);

  const deliveries = await runInTransaction(pool, async (transaction) => {
    const unsentMessages = [];
    for (const recipientId of recipientIds) {
      // The upsert locks the conversation, so a concurrent retry waits and then finds the message.
      const conversationId = await upsertConversation(transaction, senderId, {
        otherMemberId: recipientId,
        classId,
      });
      const tempId = `${announcement.tempId}:${classId}:${recipientId}`;
      const message = { conversationId, tempId, body: announcement.body, senderId, recipientId };
      if (!(await findSentMessage(transaction, senderId, message))) unsentMessages.push(message);
    }
    if (unsentMessages.length > 0) await consumeRateLimit(transaction, MESSAGE_LIMIT, senderId);
    const storedMessages = [];
    for (const unsentMessage of unsentMessages) {
      const message = await appendMessage(transaction, unsentMessage, new Date());
      storedMessages.push({ message, recipientId: unsentMessage.recipientId });
    }
    return storedMessages;
  });

  for (const { message, recipientId } of deliveries) {
    socketServer.to([getUserRoom(senderId), getUserRoom(recipientId)]).emit('message:new', message);
  }
  return { recipientCount: recipientIds.length };
}
