import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../services/api/baseApi';
import type { OutgoingMessage } from '../services/api/generatedApi';

export interface QueuedMessage extends OutgoingMessage {
  queuedAt: string;
  /** A `failed` message is sent again; a `refused` one would only be refused again. */
  status: 'sending' | 'failed' | 'refused';
  refusal?: ApiError;
}

/** The messages that the server has not acknowledged, oldest first. */
export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: (): QueuedMessage[] => [],
  reducers: {
    messageQueued: {
      prepare: (message: Omit<OutgoingMessage, 'tempId'>) => ({
        payload: { ...message, tempId: nanoid(), queuedAt: new Date().toISOString() },
      }),
      reducer(queue, { payload }: PayloadAction<Omit<QueuedMessage, 'status'>>) {
        queue.push({ ...payload, status: 'sending' });
      },
    },
    messageFailed(queue, { payload: tempId }: PayloadAction<string>) {
      const message = queue.find((queuedMessage) => queuedMessage.tempId === tempId);
      if (message) message.status = 'failed';
    },
    messageRefused(queue, { payload }: PayloadAction<{ tempId: string; refusal: ApiError }>) {
      const message = queue.find(({ tempId }) => tempId === payload.tempId);
      if (!message) return;
      message.status = 'refused';
      message.refusal = payload.refusal;
    },
    messageDequeued: (queue, { payload: tempId }: PayloadAction<string>) =>
      queue.filter((message) => message.tempId !== tempId),
    failedMessagesRetried(queue) {
      for (const message of queue) {
        if (message.status === 'failed') message.status = 'sending';
      }
    },
  },
});

export const {
  messageQueued,
  messageFailed,
  messageRefused,
  messageDequeued,
  failedMessagesRetried,
} = sendQueueSlice.actions;
