import { buildMessageItems } from './messageItems';

const USER_ID = 'maya';
const SENT_AT = '2027-06-08T08:00:00.000Z';

function createMessage(sequenceNumber: number, fields = {}) {
  return {
    sequenceNumber,
    senderId: USER_ID,
    tempId: `temp-${sequenceNumber}`,
    sentAt: SENT_AT,
    readAt: null,
    ...fields,
  };
}

it('sorts stored messages by sequenceNumber, before the queued ones', () => {
  const queuedMessage = { tempId: 'queued', status: 'sending', queuedAt: SENT_AT };

  const items = buildMessageItems(
    [createMessage(2), createMessage(3), createMessage(1)],
    [queuedMessage],
    USER_ID,
  );

  expect(items.map(({ tempId }) => tempId)).toEqual(['temp-1', 'temp-2', 'temp-3', 'queued']);
});

it('shows a message once when it is stored and still queued', () => {
  const items = buildMessageItems(
    [createMessage(1)],
    [{ tempId: 'temp-1', status: 'failed' }],
    USER_ID,
  );

  expect(items).toMatchObject([{ status: 'sent' }]);
});

it('keeps a queued message whose tempId the other member has also used', () => {
  const items = buildMessageItems(
    [createMessage(1, { senderId: 'ines' })],
    [{ tempId: 'temp-1', status: 'failed' }],
    USER_ID,
  );

  expect(items).toMatchObject([{ status: 'received' }, { status: 'failed' }]);
});

it('captions a message only when the next one is five minutes later or absent', () => {
  const messages = [
    createMessage(1),
    createMessage(2),
    createMessage(3, { sentAt: '2027-06-08T08:05:00.000Z' }),
  ];

  const items = buildMessageItems(messages, [], USER_ID);

  expect(items.map(({ hasCaption }) => hasCaption)).toEqual([false, true, true]);
});
