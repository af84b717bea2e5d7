import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { server } from '../support/test-server.js';

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Returns a list that grows with the payload of each `eventName` event. */
export function recordEvents(socket: Socket, eventName: string) {
  const payloads: unknown[] = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** The socket never reconnects, and closes when the test ends. */
export function createSocket(auth: object, serverUrl = server.url) {
  const socket = io(serverUrl, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  return socket;
}

export async function connectSocket({ token }: { token: string }, serverUrl = server.url) {
  const socket = createSocket({ token }, serverUrl);
  await waitForEvent(socket, 'connect');
  return socket;
}
