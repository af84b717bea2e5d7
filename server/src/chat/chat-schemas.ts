import { z } from 'zod';
import { classSummarySchema } from '../classes/class-summary.js';
import { createTextSchema, idSchema, timestampSchema } from '../http/field-schemas.js';
import { createCursorSchema, createPageSchema, limitSchema } from '../http/pagination.js';
import { userSummarySchema } from '../users/user-schemas.js';

const sequenceNumberSchema = z.int32().positive();

export const conversationParamsSchema = z.object({ conversationId: idSchema });

export const conversationRequestSchema = z.object({
  otherMemberId: idSchema,
  classId: idSchema.optional().describe('A class that one of the two members teaches'),
});
export type ConversationRequest = z.output<typeof conversationRequestSchema>;

export const conversationSchema = z
  .object({
    id: idSchema,
    memberIds: z.array(idSchema),
    otherMember: userSummarySchema,
    otherMemberTeacherProfile: z
      .object({ homeCity: z.string().nullable() })
      .nullable()
      .describe('Null when the other member does not teach'),
    canSendMessage: z.boolean().describe('False after a block, a suspension or a deletion'),
    classId: idSchema.nullable(),
    class: classSummarySchema.nullable(),
    lastMessageAt: timestampSchema.nullable(),
    lastMessage: z.object({ senderId: idSchema, body: z.string() }).nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.output<typeof conversationSchema>;

export const conversationPageSchema = createPageSchema('ConversationPage', conversationSchema);

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    sequenceNumber: z.int().describe('Rises by one with each message of the conversation'),
    senderId: idSchema,
    tempId: z.string(),
    body: z.string(),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message', description: 'Also the payload of the socket event message:new' });
export type Message = z.output<typeof messageSchema>;

export const messagePageSchema = createPageSchema('MessagePage', messageSchema);

export const messagePageQuerySchema = z.object({
  cursor: createCursorSchema(
    z
      .tuple([z.coerce.number().pipe(sequenceNumberSchema)])
      .transform(([sequenceNumber]) => ({ sequenceNumber })),
  ).optional(),
  limit: limitSchema,
});
export type MessagePageQuery = z.output<typeof messagePageQuerySchema>;

export const outgoingMessageSchema = z
  .object({
    tempId: createTextSchema(1, 64),
    conversationId: idSchema,
    body: createTextSchema(1, 2000),
  })
  .meta({ id: 'OutgoingMessage', description: 'The payload of the socket event message:send' });
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

export const messageAcknowledgementSchema = z
  .object({ id: idSchema, sentAt: timestampSchema })
  .meta({
    id: 'MessageAcknowledgement',
    description: 'Acknowledges message:send. A refusal is acknowledged with an ErrorResponse',
  });
export type MessageAcknowledgement = z.output<typeof messageAcknowledgementSchema>;

export const readRequestSchema = z.object({ sequenceNumber: sequenceNumberSchema });

export const readReceiptSchema = z
  .object({
    conversationId: idSchema,
    readerId: idSchema,
    sequenceNumber: z.int().describe('The reader has read every message up to this one'),
    readAt: timestampSchema,
  })
  .meta({ id: 'ReadReceipt', description: 'The payload of the socket event message:read' });
export type ReadReceipt = z.output<typeof readReceiptSchema>;
