import { subMinutes } from 'date-fns';
import type { Pool } from 'pg';
import { createBlockError } from '../blocks/block-access.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database, type Transaction } from '../database/queries.js';
import { ApiError, createValidationError } from '../http/api-error.js';
import type { Page } from '../http/pagination.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { createNotifications } from '../notifications/create-notifications.js';
import {
  markMessageNotificationsRead,
  updateUnreadMessageNotification,
} from '../notifications/notification-repository.js';
import { getUserRoom } from '../realtime/rooms.js';
import type { Message, MessagePageQuery, OutgoingMessage, ReadReceipt } from './chat-schemas.js';
import { findMembership, lockMembership } from './conversation-repository.js';
import { assertMembership } from './conversation-service.js';
import {
  findSentMessage,
  getMessagePage,
  insertMessage,
  updateReadAt,
} from './message-repository.js';

export const MESSAGE_LIMIT: RateLimit = {
  name: 'messages_per_user',
  maxCount: 60,
  windowSeconds: 60,
};
/** A message that follows an unread one within this time is not pushed again. */
const BURST_GAP_MINUTES = 5;

interface StoredMessage {
  message: Message;
  recipientId: string;
  /** True when an earlier call with the same `tempId` stored the message. */
  isDuplicate: boolean;
}

async function notifyRecipient(
  transaction: Transaction,
  recipientId: string,
  { id, conversationId, sentAt }: Message,
): Promise<void> {
  const references = { userId: recipientId, conversationId, messageId: id };
  const isSameBurst = await updateUnreadMessageNotification(transaction, references, {
    createdAfter: subMinutes(sentAt, BURST_GAP_MINUTES),
    now: sentAt,
  });
  if (!isSameBurst) {
    await createNotifications(transaction, [{ type: 'message', ...references }], sentAt);
  }
}

/** Stores a message and notifies its recipient. The caller holds the conversation's lock. */
export async function appendMessage(
  transaction: Transaction,
  outgoingMessage: OutgoingMessage & { senderId: string; recipientId: string },
  now: Date,
): Promise<Message> {
  const message = await insertMessage(transaction, outgoingMessage, now);
  if (!message) throw createValidationError({ tempId: 'invalid' });
  await notifyRecipient(transaction, outgoingMessage.recipientId, message);
  return message;
}

export function storeMessage(
  pool: Pool,
  senderId: string,
  outgoingMessage: OutgoingMessage,
  now: Date,
): Promise<StoredMessage> {
  return runInTransaction(pool, async (transaction) => {
    const membership = await lockMembership(transaction, senderId, outgoingMessage.conversationId);
    assertMembership(membership, outgoingMessage.conversationId);
    const recipientId = membership.otherMemberId;

    // A retry is acknowledged like its original, so this precedes every other refusal.
    const sentMessage = await findSentMessage(transaction, senderId, outgoingMessage);
    if (sentMessage) return { message: sentMessage, recipientId, isDuplicate: true };

    if (membership.hasBlock) throw createBlockError(recipientId);
    if (!membership.isOtherMemberActive) {
      throw new ApiError('forbidden', `recipientId (${recipientId}) is deleted or suspended`);
    }
    await consumeRateLimit(transaction, MESSAGE_LIMIT, senderId);
    const message = await appendMessage(
      transaction,
      { ...outgoingMessage, senderId, recipientId },
      now,
    );
    return { message, recipientId, isDuplicate: false };
  });
}

export async function listMessages(
  database: Database,
  userId: string,
  conversationId: string,
  query: MessagePageQuery,
): Promise<Page<Message>> {
  assertMembership(await findMembership(database, userId, conversationId), conversationId);
  return getMessagePage(database, conversationId, query);
}

export async function markMessagesRead(
  { pool, socketServer }: AppContext,
  receipt: ReadReceipt,
): Promise<void> {
  const membership = await findMembership(pool, receipt.readerId, receipt.conversationId);
  assertMembership(membership, receipt.conversationId);

  const newestMessage = await runInTransaction(pool, async (transaction) => {
    const messages = await updateReadAt(transaction, receipt);
    await markMessageNotificationsRead(
      transaction,
      messages.map(({ id }) => id),
    );
    return messages[0];
  });
  if (!newestMessage) return;

  // The requested sequenceNumber can exceed that of the last stored message.
  socketServer
    .to([getUserRoom(receipt.readerId), getUserRoom(membership.otherMemberId)])
    .emit('message:read', { ...receipt, sequenceNumber: newestMessage.sequenceNumber });
}
