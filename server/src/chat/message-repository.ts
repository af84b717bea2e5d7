import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { createPage, type Page } from '../http/pagination.js';
import type { UnreadCount } from '../notifications/notification-schemas.js';
import type { Message, MessagePageQuery, OutgoingMessage, ReadReceipt } from './chat-schemas.js';

const MESSAGE_COLUMNS = `
  id,
  conversation_id AS "conversationId",
  sequence_number AS "sequenceNumber",
  sender_id AS "senderId",
  temp_id AS "tempId",
  body,
  sent_at AS "sentAt",
  read_at AS "readAt"`;

export function findSentMessage(
  database: Database,
  senderId: string,
  { conversationId, tempId }: OutgoingMessage,
): Promise<Message | null> {
  return queryOptionalRow(
    database,
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages
     WHERE sender_id = $1 AND temp_id = $2 AND conversation_id = $3`,
    [senderId, tempId, conversationId],
  );
}

/**
 * Returns null when the sender has used `tempId` before; the caller must then roll back.
 * `sent_at` never decreases within a conversation, even when the processes' clocks differ.
 */
export function insertMessage(
  transaction: Transaction,
  message: OutgoingMessage & { senderId: string; recipientId: string },
  now: Date,
): Promise<Message | null> {
  const { conversationId, senderId, recipientId, tempId, body } = message;
  return queryOptionalRow(
    transaction,
    `WITH conversation AS (
       UPDATE conversations
       SET last_sequence_number = last_sequence_number + 1,
           last_message_at = GREATEST(last_message_at, $6)
       WHERE id = $1
       RETURNING last_sequence_number, last_message_at
     )
     INSERT INTO messages (
       conversation_id, sender_id, recipient_id, temp_id, body, sequence_number, sent_at
     )
     SELECT $1, $2, $3, $4, $5, last_sequence_number, last_message_at
     FROM conversation
     ON CONFLICT (sender_id, temp_id) DO NOTHING
     RETURNING ${MESSAGE_COLUMNS}`,
    [conversationId, senderId, recipientId, tempId, body, now],
  );
}

export async function getMessagePage(
  database: Database,
  conversationId: string,
  { cursor, limit }: MessagePageQuery,
): Promise<Page<Message>> {
  const rows = await queryRows<Message>(
    database,
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages
     WHERE conversation_id = $1
       AND ($2::integer IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC
     LIMIT $3`,
    [conversationId, cursor?.sequenceNumber, limit + 1],
  );
  return createPage(rows, limit, ({ sequenceNumber }) => [sequenceNumber]);
}

/** Returns the messages that were unread until now, newest first. */
export function updateReadAt(
  database: Database,
  { conversationId, readerId, sequenceNumber, readAt }: ReadReceipt,
): Promise<Pick<Message, 'id' | 'sequenceNumber'>[]> {
  return queryRows(
    database,
    `WITH updated AS (
       UPDATE messages
       SET read_at = $4
       WHERE conversation_id = $1 AND recipient_id = $2 AND sequence_number <= $3 AND read_at IS NULL
       RETURNING id, sequence_number
     )
     SELECT id, sequence_number AS "sequenceNumber"
     FROM updated
     ORDER BY sequence_number DESC`,
    [conversationId, readerId, sequenceNumber, readAt],
  );
}

export function countUnreadMessages(database: Database, userId: string): Promise<UnreadCount> {
  return queryRow(
    database,
    'SELECT count(*) AS "unreadCount" FROM messages WHERE recipient_id = $1 AND read_at IS NULL',
    [userId],
  );
}
