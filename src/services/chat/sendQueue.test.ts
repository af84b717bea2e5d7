import { configureStore } from '@reduxjs/toolkit';
import { EventEmitter } from 'node:events';
import { messageQueued, sendQueueSlice } from '../../store/sendQueueSlice';
import { startSendQueue } from './sendQueue';

const ACKNOWLEDGEMENT = { id: 'message-id', sentAt: '2027-06-08T08:41:00.000Z' };

beforeEach(() => jest.useFakeTimers());

/** Runs the queue on a connected socket stub whose acknowledgements the test supplies. */
function startTestQueue() {
  const store = configureStore({ reducer: { sendQueue: sendQueueSlice.reducer } });
  const emittedBodies = [];
  let resolveLastEmit;
  const socket = Object.assign(new EventEmitter(), {
    connected: true,
    timeout: (timeoutMs) => ({
      emitWithAck: (_eventName, { body }) =>
        new Promise((resolve, reject) => {
          emittedBodies.push(body);
          resolveLastEmit = resolve;
          setTimeout(reject, timeoutMs);
        }),
    }),
  });
  return {
    socket,
    emittedBodies,
    stopQueue: startSendQueue(store, socket),
    enqueueMessage: (body, conversationId = 'first') =>
      store.dispatch(messageQueued({ conversationId, body })),
    getStatuses: () => store.getState().sendQueue.map(({ status }) => status),
    async acknowledgeMessage(response) {
      resolveLastEmit(response);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

it('emits the next message only after the previous one is acknowledged', async () => {
  const queue = startTestQueue();
  queue.enqueueMessage('First');
  queue.enqueueMessage('Second');
  expect(queue.emittedBodies).toEqual(['First']);

  await queue.acknowledgeMessage(ACKNOWLEDGEMENT);

  expect(queue.emittedBodies).toEqual(['First', 'Second']);
});

it('keeps a message as sending while the socket is disconnected', async () => {
  const queue = startTestQueue();
  queue.socket.connected = false;
  queue.enqueueMessage('First');

  await jest.advanceTimersByTimeAsync(60_000);

  expect([queue.emittedBodies, queue.getStatuses()]).toEqual([[], ['sending']]);
});

it.each([
  [9999, 'sending'],
  [10_000, 'failed'],
])('after %i ms with no acknowledgement, has the status %s', async (elapsedMs, expectedStatus) => {
  const queue = startTestQueue();
  queue.enqueueMessage('First');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(queue.getStatuses()).toEqual([expectedStatus]);
});

it("blocks only the failed message's conversation", async () => {
  const queue = startTestQueue();
  queue.enqueueMessage('First');
  queue.enqueueMessage('Same conversation');
  queue.enqueueMessage('Other conversation', 'second');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(queue.emittedBodies).toEqual(['First', 'Other conversation']);
});

it('resends a failed message when the socket reconnects', async () => {
  const queue = startTestQueue();
  queue.enqueueMessage('First');
  await jest.advanceTimersByTimeAsync(10_000);

  queue.socket.emit('connect');

  expect(queue.emittedBodies).toEqual(['First', 'First']);
});

it('resends a rate-limited message after 15 seconds', async () => {
  const queue = startTestQueue();
  queue.enqueueMessage('First');
  await queue.acknowledgeMessage({ code: 'rate_limited' });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(queue.emittedBodies).toEqual(['First', 'First']);
});

it.each(['validation_failed', 'forbidden'])(
  'continues past a message refused with %s and never resends it',
  async (code) => {
    const queue = startTestQueue();
    queue.enqueueMessage('Refused');
    queue.enqueueMessage('Next');

    await queue.acknowledgeMessage({ code });
    await queue.acknowledgeMessage(ACKNOWLEDGEMENT);
    queue.socket.emit('connect');

    expect([queue.emittedBodies, queue.getStatuses()]).toEqual([['Refused', 'Next'], ['refused']]);
  },
);

it('does not retry after it is stopped', async () => {
  const queue = startTestQueue();
  queue.enqueueMessage('First');

  queue.stopQueue();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queue.getStatuses()).toEqual(['failed']);
});
