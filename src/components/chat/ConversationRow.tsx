import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Conversation } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { formatPastTime } from '../../utils/pastTime';
import { joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { useShowConversation } from './useShowConversation';

function formatPreview({ lastMessage, otherMember }: Conversation): string {
  if (!lastMessage) return 'No messages';
  const text = lastMessage.body.replace(/\s+/g, ' ');
  return lastMessage.senderId === otherMember.id ? text : `You: ${text}`;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const showConversation = useShowConversation();
  const { otherMember, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const preview = formatPreview(conversation);
  const time = lastMessageAt && formatPastTime(lastMessageAt);

  return (
    <Touchable
      aria-label={joinDetails(
        otherMember.displayName,
        isUnread && `${unreadCount} unread`,
        time,
        preview,
      )}
      onPress={() => showConversation(conversation)}
    >
      <Row gap="md" style={styles.row}>
        <UserAvatar user={otherMember} size={52} />
        <Column flex={1} gap="xxs">
          <Row gap="sm">
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
              {otherMember.displayName}
            </AppText>
            <AppText
              variant={isUnread ? 'footnoteStrong' : 'footnote'}
              color={isUnread ? 'brandForeground' : 'textSecondary'}
            >
              {time}
            </AppText>
          </Row>
          {conversation.class && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
              {conversation.class.title}
            </AppText>
          )}
          <Row gap="sm">
            <AppText
              variant={isUnread ? 'paragraphStrong' : 'paragraph'}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              style={styles.text}
            >
              {preview}
            </AppText>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: sizes.controlPadding },
  text: { flex: 1 },
});
