import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { Conversation } from '../../services/api/generatedApi';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { GradientHeader } from '../common/GradientHeader';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { UserAvatar } from '../common/UserAvatar';
import { SafetyMenu } from '../safety/SafetyMenu';

const HEADER_TEXT_PROPS = {
  color: 'onHeader',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

/** A member who also teaches is a student in the context of the current user's class. */
function describeOtherMember(conversation: Conversation): string {
  const { otherMember, otherMemberTeacherProfile: teacherProfile } = conversation;
  const isOwnClass = conversation.class !== null && conversation.class.teacherId !== otherMember.id;
  if (!teacherProfile || isOwnClass) return 'Student';
  return joinDetails('Teacher', teacherProfile.homeCity?.split(',')[0]);
}

interface ConversationHeaderProps {
  conversation: Conversation;
  onReportMessage: () => void;
}

export function ConversationHeader({
  conversation,
  onReportMessage,
}: ConversationHeaderProps): ReactElement {
  const navigation = useMainNavigation();
  return (
    <GradientHeader style={styles.header}>
      <Row gap="md">
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Back"
          variant="header"
          onPress={() => navigation.goBack()}
        />
        <UserAvatar user={conversation.otherMember} />
        <Column flex={1}>
          <AppText {...HEADER_TEXT_PROPS} role="heading" variant="heading">
            {conversation.otherMember.displayName}
          </AppText>
          <AppText {...HEADER_TEXT_PROPS} variant="footnote">
            {describeOtherMember(conversation)}
          </AppText>
        </Column>
        <SafetyMenu
          user={conversation.otherMember}
          variant="header"
          onReportMessage={conversation.lastMessage ? onReportMessage : undefined}
        />
      </Row>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 11 } });
