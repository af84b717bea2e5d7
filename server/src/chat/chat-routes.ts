import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { unreadCountSchema } from '../notifications/notification-schemas.js';
import {
  conversationPageSchema,
  conversationParamsSchema,
  conversationRequestSchema,
  conversationSchema,
  messagePageQuerySchema,
  messagePageSchema,
  readRequestSchema,
} from './chat-schemas.js';
import { getConversation, listConversations, openConversation } from './conversation-service.js';
import { countUnreadMessages } from './message-repository.js';
import { listMessages, markMessagesRead } from './message-service.js';

export const chatRoutes = [
  defineRoute({
    method: 'post',
    path: '/conversations',
    operationId: 'openConversation',
    summary: 'Returns the conversation with another user, creating it if chat is allowed',
    tags: ['Conversations'],
    body: conversationRequestSchema,
    response: conversationSchema,
    handle: ({ context, userId, body }) => openConversation(context.pool, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/conversations',
    operationId: 'listConversations',
    summary: "Lists the signed-in user's conversations that have a message, latest first",
    tags: ['Conversations'],
    query: pageQuerySchema,
    response: conversationPageSchema,
    handle: ({ context, userId, query }) => listConversations(context.pool, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/conversations/unread-count',
    operationId: 'getUnreadMessageCount',
    summary: "Counts the signed-in user's unread messages",
    tags: ['Conversations'],
    response: unreadCountSchema,
    handle: ({ context, userId }) => countUnreadMessages(context.pool, userId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{conversationId}',
    operationId: 'getConversation',
    summary: 'Returns one conversation',
    tags: ['Conversations'],
    params: conversationParamsSchema,
    response: conversationSchema,
    handle: ({ context, userId, params }) =>
      getConversation(context.pool, userId, params.conversationId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{conversationId}/messages',
    operationId: 'listMessages',
    summary: "Lists a conversation's messages by descending sequenceNumber",
    tags: ['Messages'],
    params: conversationParamsSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
    handle: ({ context, userId, params, query }) =>
      listMessages(context.pool, userId, params.conversationId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{conversationId}/read',
    operationId: 'markMessagesRead',
    summary: 'Marks the received messages up to sequenceNumber as read',
    tags: ['Conversations', 'Notifications'],
    params: conversationParamsSchema,
    body: readRequestSchema,
    handle: ({ context, userId, params, body }) =>
      markMessagesRead(context, { ...params, ...body, readerId: userId, readAt: new Date() }),
  }),
];
