import { z } from 'zod';
import { authenticateToken, type Session } from '../auth/session-service.js';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { convertToApiError } from '../http/error-handler.js';
import { getSessionRoom, getUserRoom } from './rooms.js';
import type { ClientSocket, SocketEventHandler } from './socket-event.js';

const MAX_QUEUED_EVENTS_PER_SOCKET = 100;

const handshakeAuthSchema = z.object({ token: z.string() });

function isAcknowledgeCallback(value: unknown): value is (response: object) => void {
  return typeof value === 'function';
}

function authenticateSocket({ pool }: AppContext, socket: ClientSocket): Promise<Session> {
  return authenticateToken(pool, handshakeAuthSchema.safeParse(socket.handshake.auth).data?.token);
}

function createErrorResponse({ logger }: AppContext, error: unknown): Omit<ApiError, 'name'> {
  const { code, message, fieldErrors } = convertToApiError(error, logger);
  return { code, message, fieldErrors };
}

/**
 * Runs the socket's events one at a time, so that messages are stored in the order of sending.
 * Resolves when the socket has disconnected and its last event has been handled.
 */
async function serveSocket(
  context: AppContext,
  socket: ClientSocket,
  handlers: SocketEventHandler[],
): Promise<void> {
  void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
  // A sign-out between the handshake and the join found no socket in the session's room.
  let queueTail: Promise<unknown> = authenticateSocket(context, socket).catch(() =>
    socket.disconnect(true),
  );
  let queuedEventCount = 0;

  for (const { eventName, handle } of handlers) {
    socket.on(eventName, (...eventArguments) => {
      const acknowledge = eventArguments.find(isAcknowledgeCallback);
      if (queuedEventCount >= MAX_QUEUED_EVENTS_PER_SOCKET) {
        const error = new ApiError('rate_limited', `${queuedEventCount} events are unacknowledged`);
        acknowledge?.(createErrorResponse(context, error));
        return;
      }
      queuedEventCount += 1;
      queueTail = queueTail
        .then(() => authenticateSocket(context, socket))
        .then((session) => handle({ ...session, context, socket, payload: eventArguments[0] }))
        .catch((error: unknown) => createErrorResponse(context, error))
        .then((response) => {
          queuedEventCount -= 1;
          acknowledge?.(response);
        });
    });
  }

  await new Promise((resolve) => socket.once('disconnect', resolve));
  await queueTail;
}

/** Returns a function that resolves when every accepted socket has been served to its end. */
export function acceptSocketConnections(
  context: AppContext,
  handlers: SocketEventHandler[],
): () => Promise<unknown> {
  const activeConnections = new Set<Promise<void>>();

  context.socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
      (session) => {
        socket.data = session;
        next();
      },
      (error: unknown) => {
        const response = createErrorResponse(context, error);
        next(Object.assign(new Error(response.code), { data: response }));
      },
    );
  });
  context.socketServer.on('connection', (socket) => {
    const connection = serveSocket(context, socket, handlers).then(() => {
      activeConnections.delete(connection);
    });
    activeConnections.add(connection);
  });

  return () => Promise.all(activeConnections);
}
