import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkMessagesReadMutation, type Message } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';

/** Reports the received `messages` as read while the user can see their screen. */
export function useMarkMessagesRead(conversationId: string, messages: Message[] = []): void {
  const user = useCurrentUser();
  const isScreenFocused = useIsFocused();
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const canReport = useIsOnline() && isScreenFocused && isInForeground;
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const sequenceNumber = messages
    .filter(({ senderId, readAt }) => senderId !== user.id && readAt === null)
    .reduce((maximum, message) => Math.max(maximum, message.sequenceNumber), 0);

  useEffect(() => {
    if (canReport && sequenceNumber > 0) {
      void markMessagesRead({ conversationId, body: { sequenceNumber } });
    }
  }, [canReport, conversationId, sequenceNumber, markMessagesRead]);
}
