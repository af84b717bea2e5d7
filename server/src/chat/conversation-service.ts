import { secondsInDay } from 'date-fns/constants';
import { createBlockError } from '../blocks/block-access.js';
import { getClassSummariesById } from '../classes/class-summary-repository.js';
import type { Database } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import type { Page, PageQuery } from '../http/pagination.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import type { Conversation, ConversationRequest } from './chat-schemas.js';
import {
  findChatRelationship,
  findConversationRow,
  listConversationRows,
  upsertConversation,
  type ConversationRow,
} from './conversation-repository.js';

const CONVERSATION_WITHOUT_BOOKING_LIMIT: RateLimit = {
  name: 'conversations_without_booking_per_user',
  maxCount: 30,
  windowSeconds: secondsInDay,
};

/** An unknown conversation and another pair's conversation get the same error. */
export function assertMembership<Row>(
  row: Row | null | undefined,
  conversationId: string,
): asserts row is Row {
  if (!row) {
    throw new ApiError('forbidden', `The user is no member of conversationId (${conversationId})`);
  }
}

async function attachClasses(database: Database, rows: ConversationRow[]): Promise<Conversation[]> {
  const classIds = rows.flatMap(({ classId }) => classId ?? []);
  const classesById = await getClassSummariesById(database, classIds);
  return rows.map((row) => ({ ...row, class: classesById.get(row.classId ?? '') ?? null }));
}

export async function getConversation(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const row = await findConversationRow(database, userId, conversationId);
  const [conversation] = row ? await attachClasses(database, [row]) : [];
  assertMembership(conversation, conversationId);
  return conversation;
}

export async function listConversations(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const { items, nextCursor } = await listConversationRows(database, userId, query);
  return { items: await attachClasses(database, items), nextCursor };
}

async function authorizeConversation(
  database: Database,
  userId: string,
  request: ConversationRequest,
): Promise<void> {
  const { otherMemberId, classId } = request;
  const relationship = await findChatRelationship(database, userId, request);
  if (!relationship) {
    throw new ApiError('forbidden', `otherMemberId (${otherMemberId}) is not another active user`);
  }
  const { hasConversation, hasSharedBooking, hasBlock, contextClass } = relationship;
  if (classId && !contextClass) {
    throw new ApiError('forbidden', `classId (${classId}) is not a public class of either member`);
  }
  if (hasConversation) return;
  if (hasBlock) throw createBlockError(otherMemberId);
  if (hasSharedBooking) return;

  if (contextClass?.status !== 'published' || contextClass.teacherId !== otherMemberId) {
    throw new ApiError('forbidden', `No booking is shared with otherMemberId (${otherMemberId})`);
  }
  await consumeRateLimit(database, CONVERSATION_WITHOUT_BOOKING_LIMIT, userId);
}

export async function openConversation(
  database: Database,
  userId: string,
  request: ConversationRequest,
): Promise<Conversation> {
  await authorizeConversation(database, userId, request);
  return getConversation(database, userId, await upsertConversation(database, userId, request));
}
