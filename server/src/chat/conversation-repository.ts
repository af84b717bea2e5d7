import { buildBlockExistsSql } from '../blocks/block-repository.js';
import type { ClassSummary } from '../classes/class-summary.js';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import { buildUserSummarySql } from '../users/user-summary-sql.js';
import type { Conversation, ConversationRequest } from './chat-schemas.js';

export type ConversationRow = Omit<Conversation, 'class'>;

export interface Membership {
  otherMemberId: string;
  /** False when the account is deleted or suspended. */
  isOtherMemberActive: boolean;
  hasBlock: boolean;
}

export interface ChatRelationship {
  hasConversation: boolean;
  hasSharedBooking: boolean;
  hasBlock: boolean;
  /** Null unless one of the two users teaches the requested class and it is not a draft. */
  contextClass: Pick<ClassSummary, 'teacherId' | 'status'> | null;
}

/** Keeps the conversations of user $1, and joins the other member of each. */
const JOIN_OTHER_MEMBER = `
  JOIN users AS other_members ON other_members.id = CASE $1::uuid
    WHEN first_member_id THEN second_member_id
    WHEN second_member_id THEN first_member_id
  END`;

const IS_OTHER_MEMBER_ACTIVE =
  'other_members.deleted_at IS NULL AND other_members.suspended_at IS NULL';
const HAS_BLOCK = buildBlockExistsSql('first_member_id', 'second_member_id');

const CONVERSATION_COLUMNS = `
  conversations.id,
  ARRAY[first_member_id, second_member_id] AS "memberIds",
  ${buildUserSummarySql('other_members')} AS "otherMember",
  CASE
    WHEN other_members.is_teacher THEN json_build_object('homeCity', other_members.home_city)
  END AS "otherMemberTeacherProfile",
  ${IS_OTHER_MEMBER_ACTIVE} AND NOT ${HAS_BLOCK} AS "canSendMessage",
  class_id AS "classId",
  last_message_at AS "lastMessageAt",
  (
    SELECT json_build_object('senderId', sender_id, 'body', body)
    FROM messages
    WHERE conversation_id = conversations.id
    ORDER BY sequence_number DESC
    LIMIT 1
  ) AS "lastMessage",
  (
    SELECT count(*)
    FROM messages
    WHERE recipient_id = $1 AND conversation_id = conversations.id AND read_at IS NULL
  ) AS "unreadCount"`;

const SELECT_MEMBERSHIP = `
  SELECT
    other_members.id AS "otherMemberId",
    ${IS_OTHER_MEMBER_ACTIVE} AS "isOtherMemberActive",
    ${HAS_BLOCK} AS "hasBlock"
  FROM conversations ${JOIN_OTHER_MEMBER}
  WHERE conversations.id = $2`;

export function findMembership(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Membership | null> {
  return queryOptionalRow(database, SELECT_MEMBERSHIP, [userId, conversationId]);
}

/** Locks the conversation's row when `userId` is a member. */
export function lockMembership(
  transaction: Transaction,
  userId: string,
  conversationId: string,
): Promise<Membership | null> {
  return queryOptionalRow(transaction, `${SELECT_MEMBERSHIP} FOR NO KEY UPDATE OF conversations`, [
    userId,
    conversationId,
  ]);
}

export function findConversationRow(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<ConversationRow | null> {
  return queryOptionalRow(
    database,
    `SELECT ${CONVERSATION_COLUMNS}
     FROM conversations ${JOIN_OTHER_MEMBER}
     WHERE conversations.id = $2`,
    [userId, conversationId],
  );
}

export async function listConversationRows(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ConversationRow>> {
  const rows = await queryRows<ConversationRow & { lastMessageAt: Date }>(
    database,
    `SELECT ${CONVERSATION_COLUMNS}
     FROM (
       SELECT *
       FROM conversations
       WHERE (first_member_id = $1 OR second_member_id = $1)
         AND last_message_at IS NOT NULL
         AND ($2::timestamptz IS NULL OR (last_message_at, id) < ($2, $3))
       ORDER BY last_message_at DESC, id DESC
       LIMIT $4
     ) AS conversations ${JOIN_OTHER_MEMBER}
     ORDER BY last_message_at DESC, conversations.id DESC`,
    [userId, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

/** Returns null when `otherMemberId` is `userId` itself, unknown or deleted. */
export function findChatRelationship(
  database: Database,
  userId: string,
  { otherMemberId, classId }: ConversationRequest,
): Promise<ChatRelationship | null> {
  return queryOptionalRow(
    database,
    `SELECT
       EXISTS (
         SELECT FROM conversations
         WHERE first_member_id = LEAST($1::uuid, $2::uuid) AND second_member_id = GREATEST($1, $2)
       ) AS "hasConversation",
       EXISTS (
         SELECT FROM bookings
         JOIN classes ON classes.id = bookings.class_id
         WHERE (bookings.student_id, classes.teacher_id) IN (($1, $2), ($2, $1))
       ) AS "hasSharedBooking",
       ${buildBlockExistsSql('$1', '$2')} AS "hasBlock",
       (
         SELECT json_build_object('teacherId', teacher_id, 'status', status)
         FROM classes
         WHERE id = $3 AND teacher_id IN ($1, $2) AND status <> 'draft'
       ) AS "contextClass"
     FROM users
     WHERE id = $2 AND id <> $1 AND deleted_at IS NULL`,
    [userId, otherMemberId, classId],
  );
}

/** Returns the id of the pair's conversation. */
export async function upsertConversation(
  database: Database,
  userId: string,
  { otherMemberId, classId }: ConversationRequest,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO conversations (first_member_id, second_member_id, class_id)
     VALUES (LEAST($1::uuid, $2::uuid), GREATEST($1, $2), $3)
     ON CONFLICT (first_member_id, second_member_id)
     DO UPDATE SET class_id = COALESCE(excluded.class_id, conversations.class_id)
     RETURNING id`,
    [userId, otherMemberId, classId],
  );
  return id;
}
