import { useState, type ReactElement } from 'react';
import { ClassContextCard } from '../components/chat/ClassContextCard';
import { ConversationFooter } from '../components/chat/ConversationFooter';
import { ConversationHeader } from '../components/chat/ConversationHeader';
import { ConversationHistory } from '../components/chat/ConversationHistory';
import { MessageSelectionFooter } from '../components/chat/MessageSelectionFooter';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { ReportMessageContext } from '../contexts/ReportMessageContext';
import { useIsOnline } from '../hooks/useIsOnline';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetConversationQuery } from '../services/api/generatedApi';
import { getFirstName } from '../utils/textFormat';

export function ConversationScreen({
  route,
  navigation,
}: MainScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const isOnline = useIsOnline();
  const [isSelectingMessage, setIsSelectingMessage] = useState(false);
  const query = useGetConversationQuery({ conversationId });
  const conversation = query.currentData;
  if (!conversation) {
    return <PlaceholderScreen title="Chat" query={query} errorTitle="We couldn’t load this chat" />;
  }

  const otherMemberName = getFirstName(conversation.otherMember.displayName);
  const reportMessage = (subjectId: string, excerpt: string): void => {
    setIsSelectingMessage(false);
    navigation.navigate('Report', {
      subjectType: 'message',
      subjectId,
      author: conversation.otherMember,
      excerpt,
    });
  };
  return (
    <Screen key={conversationId}>
      <ConversationHeader
        conversation={conversation}
        onReportMessage={() => setIsSelectingMessage(true)}
      />
      <OfflineBanner detail="We’ll send when you’re back." />
      {isOnline && conversation.class && <ClassContextCard yogaClass={conversation.class} />}
      <ReportMessageContext value={isSelectingMessage ? reportMessage : null}>
        <ConversationHistory
          conversationId={conversationId}
          otherMemberName={otherMemberName}
          canSendMessage={conversation.canSendMessage}
        />
      </ReportMessageContext>
      {isSelectingMessage ? (
        <MessageSelectionFooter onCancel={() => setIsSelectingMessage(false)} />
      ) : (
        <ConversationFooter conversation={conversation} />
      )}
    </Screen>
  );
}
