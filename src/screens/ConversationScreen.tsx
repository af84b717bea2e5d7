import type { ReactElement } from 'react';
import { ClassContextCard } from '../components/chat/ClassContextCard';
import { ConversationHeader } from '../components/chat/ConversationHeader';
import { ConversationHistory } from '../components/chat/ConversationHistory';
import { MessageComposer } from '../components/chat/MessageComposer';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { useIsOnline } from '../hooks/useIsOnline';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetConversationQuery } from '../services/api/generatedApi';
import { getFirstName } from '../utils/textFormat';

export function ConversationScreen({ route }: MainScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const isOnline = useIsOnline();
  const query = useGetConversationQuery({ conversationId });
  const conversation = query.currentData;
  if (!conversation)
    return <PlaceholderScreen title="Chat" query={query} errorTitle="We couldn’t load this chat" />;

  const otherMemberName = getFirstName(conversation.otherMember.displayName);
  return (
    <Screen key={conversationId}>
      <ConversationHeader conversation={conversation} />
      <OfflineBanner detail="We’ll send when you’re back." />
      {isOnline && conversation.class && <ClassContextCard yogaClass={conversation.class} />}
      <ConversationHistory conversationId={conversationId} otherMemberName={otherMemberName} />
      <MessageComposer conversationId={conversationId} otherMemberName={otherMemberName} />
    </Screen>
  );
}
