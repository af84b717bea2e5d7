import { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import {
  messageAcknowledgementSchema,
  messageSchema,
  outgoingMessageSchema,
  readReceiptSchema,
} from '../src/chat/chat-schemas.js';
import { errorResponseSchema } from '../src/http/api-error.js';
import { notificationSchema } from '../src/notifications/notification-schemas.js';

/** OpenAPI has no socket events, and the app's generator types only what an operation refers to. */
export const socketOperation: ZodOpenApiOperationObject = {
  operationId: 'connectSocket',
  summary:
    'Upgrades to a Socket.IO connection, whose handshake carries the session token as auth.token',
  security: [],
  responses: {
    101: {
      description: 'Not a response body: the payload of each event, by event name',
      content: {
        'application/json': {
          schema: z.object({
            'message:send': z.object({
              payload: outgoingMessageSchema,
              acknowledgement: z.union([messageAcknowledgementSchema, errorResponseSchema]),
            }),
            'message:new': messageSchema,
            'message:read': readReceiptSchema,
            'notification:new': notificationSchema,
          }),
        },
      },
    },
  },
};
