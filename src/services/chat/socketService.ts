import type { AppStore } from '../../store/createAppStore';
import type { RootState } from '../../store/rootReducer';
import { sessionExpired } from '../../store/sessionSlice';
import { api } from '../api/generatedApi';
import { createChatSocket } from './chatSocket';
import { startSendQueue } from './sendQueue';
import { subscribeToServerEvents } from './serverEvents';

const REFUSAL_RETRY_DELAY_MS = 3000;

interface Connection {
  token: string;
  /** Skips the rest of a reconnection delay. */
  reconnectSocket: () => void;
  close: () => void;
}

const selectMeQuery = api.endpoints.getMe.select();

/** Until `getMe` has answered, the persisted send queue may belong to another user. */
function selectConnectionToken(state: RootState): string | null {
  return state.api.config.online && selectMeQuery(state).data ? state.session.token : null;
}

function openConnection(store: AppStore, apiUrl: string, token: string): Connection {
  const socket = createChatSocket(apiUrl, token);
  subscribeToServerEvents(store, socket);
  const stopSendQueue = startSendQueue(store, socket);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnectSocket(): void {
    clearTimeout(retryTimer);
    if (!socket.connected) socket.disconnect().connect();
  }

  // socket.io-client reconnects by itself, except after the server refused or closed the socket.
  socket.on('connect_error', ({ message: errorCode }) => {
    if (errorCode === 'unauthenticated') store.dispatch(sessionExpired());
    else if (!socket.active) retryTimer = setTimeout(reconnectSocket, REFUSAL_RETRY_DELAY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      retryTimer = setTimeout(reconnectSocket, REFUSAL_RETRY_DELAY_MS);
    }
  });

  return {
    token,
    reconnectSocket,
    close() {
      clearTimeout(retryTimer);
      stopSendQueue();
      socket.disconnect();
    },
  };
}

/** Keeps the app's one socket open while it is signed in and online. Returns the stop function. */
export function startSocketService(store: AppStore, apiUrl: string): () => void {
  let connection: Connection | null = null;
  let wasInForeground = true;

  function updateConnection(): void {
    const state = store.getState();
    const token = selectConnectionToken(state);
    const isInForeground = state.api.config.focused;
    if (token !== (connection?.token ?? null)) {
      connection?.close();
      connection = token === null ? null : openConnection(store, apiUrl, token);
    } else if (isInForeground && !wasInForeground) {
      connection?.reconnectSocket();
    }
    wasInForeground = isInForeground;
  }

  updateConnection();
  const unsubscribe = store.subscribe(updateConnection);
  return () => {
    unsubscribe();
    connection?.close();
  };
}
