import type { AppStore } from '../../store/createAppStore';
import {
  failedMessagesRetried,
  messageDequeued,
  messageFailed,
  messageRefused,
  type QueuedMessage,
} from '../../store/sendQueueSlice';
import type { ErrorCode } from '../api/generatedApi';
import type { ChatSocket, SendResponse } from './chatSocket';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 15_000;
const PERMANENT_ERROR_CODES: ErrorCode[] = ['validation_failed', 'forbidden', 'blocked'];

/** A failed message blocks the later ones of its conversation, so that they keep their order. */
function findNextMessage(queue: QueuedMessage[]): QueuedMessage | undefined {
  const blockedConversationIds = new Set<string>();
  for (const message of queue) {
    const { status, conversationId } = message;
    if (status === 'failed') blockedConversationIds.add(conversationId);
    if (status === 'sending' && !blockedConversationIds.has(conversationId)) return message;
  }
  return undefined;
}

/** Emits the store's queued messages one at a time. Returns the function that stops it. */
export function startSendQueue(store: AppStore, socket: ChatSocket): () => void {
  let isAwaitingAck = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retryFailedMessages(): void {
    store.dispatch(failedMessagesRetried());
  }

  async function emitMessage({ tempId, conversationId, body }: QueuedMessage): Promise<void> {
    const response = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck('message:send', { tempId, conversationId, body })
      // socket.io-client types the result as `any` after `timeout`.
      .then((acknowledgement: SendResponse) => acknowledgement)
      // A timeout or a disconnect. The server may have stored the message; `tempId` makes a retry safe.
      .catch(() => null);

    if (response && 'id' in response) {
      store.dispatch(messageDequeued(tempId));
    } else if (response && PERMANENT_ERROR_CODES.includes(response.code)) {
      store.dispatch(messageRefused({ tempId, refusal: response }));
    } else {
      store.dispatch(messageFailed(tempId));
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(retryFailedMessages, RETRY_DELAY_MS);
    }
  }

  function emitNextMessage(): void {
    if (isAwaitingAck || !socket.connected) return;
    const message = findNextMessage(store.getState().sendQueue);
    if (!message) return;
    isAwaitingAck = true;
    void emitMessage(message).then(() => {
      isAwaitingAck = false;
      emitNextMessage();
    });
  }

  const unsubscribe = store.subscribe(emitNextMessage);
  socket.on('connect', () => {
    retryFailedMessages();
    emitNextMessage();
  });
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
