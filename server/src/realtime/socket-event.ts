import type { Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { Session } from '../auth/session-service.js';
import type { Message, ReadReceipt } from '../chat/chat-schemas.js';
import type { AppContext } from '../context.js';
import { parseInput } from '../http/parse-input.js';
import type { Notification, NotificationAddress } from '../notifications/notification-schemas.js';

/** A client can send anything, so its arguments are `unknown` until a schema has parsed them. */
type ClientEvents = Record<string, (...eventArguments: unknown[]) => void>;

interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  'notification:new': (notification: Notification) => void;
}

/** Events between server processes. */
interface ProcessEvents {
  'notifications:created': (addresses: NotificationAddress[]) => void;
}

export type SocketServer = Server<ClientEvents, ServerEvents, ProcessEvents, Session>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, Session>;

interface HandlerInput<Payload> extends Session {
  context: AppContext;
  socket: ClientSocket;
  payload: Payload;
}

/** The result of `handle` is the event's acknowledgement. */
export interface SocketEventHandler {
  eventName: string;
  handle: (input: HandlerInput<unknown>) => Promise<object>;
}

export function defineSocketEventHandler<Payload>(
  eventName: string,
  payloadSchema: z.ZodType<Payload>,
  handle: (input: HandlerInput<Payload>) => Promise<object>,
): SocketEventHandler {
  return {
    eventName,
    handle: (input) => handle({ ...input, payload: parseInput(payloadSchema, input.payload) }),
  };
}
