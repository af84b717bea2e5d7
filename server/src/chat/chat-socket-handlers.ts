import { getUserRoom } from '../realtime/rooms.js';
import { defineSocketEventHandler } from '../realtime/socket-event.js';
import { outgoingMessageSchema, type MessageAcknowledgement } from './chat-schemas.js';
import { storeMessage } from './message-service.js';

export const chatSocketHandlers = [
  defineSocketEventHandler(
    'message:send',
    outgoingMessageSchema,
    async ({ context, socket, userId, payload }): Promise<MessageAcknowledgement> => {
      const { message, recipientId, isDuplicate } = await storeMessage(
        context.pool,
        userId,
        payload,
        new Date(),
      );
      // A direct emit bypasses the adapter, so the sender has the message before its acknowledgement.
      socket.emit('message:new', message);
      if (!isDuplicate) {
        socket.to([getUserRoom(userId), getUserRoom(recipientId)]).emit('message:new', message);
      }
      return { id: message.id, sentAt: message.sentAt };
    },
  ),
];
