import { differenceInMinutes } from 'date-fns';
import type { Message } from '../../services/api/generatedApi';
import type { QueuedMessage } from '../../store/sendQueueSlice';

/** Messages with the same status share one caption unless this much time separates them. */
const GROUP_GAP_MINUTES = 5;

export type MessageStatus = QueuedMessage['status'] | 'sent' | 'read' | 'received';

interface MessageContent extends Pick<QueuedMessage, 'tempId' | 'body' | 'refusal'> {
  /** Stays the same when a queued message becomes a stored one. */
  id: string;
  /** The server's id. A queued message has none. */
  messageId?: string;
  status: MessageStatus;
  sentAt: string;
}

/** Flat, so that `memo` skips a row whose values did not change. */
export interface MessageItem extends MessageContent {
  previousSentAt?: string;
  hasCaption: boolean;
}

function getStoredStatus({ senderId, readAt }: Message, userId: string): MessageStatus {
  if (senderId !== userId) return 'received';
  return readAt ? 'read' : 'sent';
}

function isLastInGroup(message: MessageContent, nextMessage?: MessageContent): boolean {
  if (message.status === 'refused' || message.status !== nextMessage?.status) return true;
  return differenceInMinutes(nextMessage.sentAt, message.sentAt) >= GROUP_GAP_MINUTES;
}

/** The stored messages in the server's order, then the queued ones that are not among them. */
export function buildMessageItems(
  storedMessages: Message[],
  queuedMessages: QueuedMessage[],
  userId: string,
): MessageItem[] {
  const stored = [...storedMessages]
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map((message) => ({
      ...message,
      id: `${message.senderId}:${message.tempId}`,
      messageId: message.id,
      status: getStoredStatus(message, userId),
    }));
  const storedIds = new Set(stored.map(({ id }) => id));
  const queued = queuedMessages
    .map((message) => ({ ...message, id: `${userId}:${message.tempId}`, sentAt: message.queuedAt }))
    .filter(({ id }) => !storedIds.has(id));

  return [...stored, ...queued].map((message, index, messages) => ({
    ...message,
    previousSentAt: messages[index - 1]?.sentAt,
    hasCaption: isLastInGroup(message, messages[index + 1]),
  }));
}
