import type { AppDispatch } from '../../store/createAppStore';
import type { Message, MessagePage, ReadReceipt } from '../api/generatedApi';
import { pagedApi } from '../api/pagedApi';

/** `updatePages` must be idempotent: a response in flight replaces the pages, so it runs again. */
async function updateMessagePages(
  dispatch: AppDispatch,
  conversationId: string,
  updatePages: (pages: MessagePage[]) => void,
): Promise<void> {
  const update = pagedApi.util.updateQueryData(
    'listMessagePages',
    { conversationId },
    ({ pages }) => updatePages(pages),
  );
  dispatch(update);
  const runningQuery = dispatch(
    pagedApi.util.getRunningQueryThunk('listMessagePages', { conversationId }),
  );
  if (!runningQuery) return;
  await runningQuery;
  dispatch(update);
}

/** Events can arrive in any order, so readers of the cache sort by `sequenceNumber`. */
export function addCachedMessage(dispatch: AppDispatch, message: Message): Promise<void> {
  return updateMessagePages(dispatch, message.conversationId, (pages) => {
    const isCached = pages.some(({ items }) => items.some(({ id }) => id === message.id));
    if (!isCached) pages[0]?.items.unshift(message);
  });
}

export function applyReadReceipt(dispatch: AppDispatch, receipt: ReadReceipt): Promise<void> {
  return updateMessagePages(dispatch, receipt.conversationId, (pages) => {
    for (const message of pages.flatMap(({ items }) => items)) {
      if (
        message.senderId !== receipt.readerId &&
        message.sequenceNumber <= receipt.sequenceNumber
      ) {
        message.readAt ??= receipt.readAt;
      }
    }
  });
}
