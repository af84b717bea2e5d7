import { io, type Socket } from 'socket.io-client';
import type {
  ErrorResponse,
  Message,
  MessageAcknowledgement,
  Notification,
  OutgoingMessage,
  ReadReceipt,
} from '../api/generatedApi';

export type SendResponse = MessageAcknowledgement | ErrorResponse;

interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  'notification:new': (notification: Notification) => void;
}

interface ClientEvents {
  'message:send': (message: OutgoingMessage, acknowledge: (response: SendResponse) => void) => void;
}

export type ChatSocket = Socket<ServerEvents, ClientEvents>;

export function createChatSocket(apiUrl: string, token: string): ChatSocket {
  // Long polling would need every request of a client to reach the same server process.
  return io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
}
