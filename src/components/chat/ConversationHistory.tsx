import { useMemo, type ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { usePagedItems } from '../../hooks/usePagedItems';
import { pagedApi } from '../../services/api/pagedApi';
import { useAppSelector } from '../../store/hooks';
import { LabelButton } from '../common/LabelButton';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';
import { buildMessageItems } from './messageItems';
import { MessageList } from './MessageList';
import { useMarkMessagesRead } from './useMarkMessagesRead';

interface ConversationHistoryProps {
  conversationId: string;
  otherMemberName: string;
  canSendMessage: boolean;
}

export function ConversationHistory({
  conversationId,
  otherMemberName,
  canSendMessage,
}: ConversationHistoryProps): ReactElement {
  const user = useCurrentUser();
  const query = pagedApi.useListMessagePagesInfiniteQuery({ conversationId });
  const storedMessages = usePagedItems(query);
  const sendQueue = useAppSelector((state) => state.sendQueue);
  const items = useMemo(() => {
    const queuedMessages = sendQueue.filter((message) => message.conversationId === conversationId);
    return buildMessageItems(storedMessages ?? [], queuedMessages, user.id);
  }, [storedMessages, sendQueue, conversationId, user.id]);
  useMarkMessagesRead(conversationId, storedMessages);

  if (items.length === 0) {
    const emptyText = canSendMessage
      ? {
          title: `Say hello to ${otherMemberName}`,
          message: 'Ask about the class, what to bring or where to meet.',
        }
      : { title: 'No messages', message: 'This chat is closed.' };
    return (
      <ScrollContent>
        {storedMessages ? (
          <StateView illustration="lotus" {...emptyText} />
        ) : (
          <QueryPlaceholder query={query} errorTitle="We couldn’t load your messages" />
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      {!storedMessages && (
        <LabelButton
          label="Load earlier messages"
          variant="text"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      )}
      <MessageList items={items} query={query} />
    </>
  );
}
