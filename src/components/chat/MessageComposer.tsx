import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageDraftChanged } from '../../store/messageDraftsSlice';
import { messageQueued } from '../../store/sendQueueSlice';
import { sizes, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { countCodePoints, formatCount } from '../../utils/textFormat';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { StickyFooter } from '../common/StickyFooter';

const MAX_MESSAGE_LENGTH = 2000;

interface MessageComposerProps {
  conversationId: string;
  otherMemberName: string;
}

export function MessageComposer({
  conversationId,
  otherMemberName,
}: MessageComposerProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.messageDrafts[conversationId] ?? '');
  const body = draft.trim();
  const excessLength = countCodePoints(body) - MAX_MESSAGE_LENGTH;
  const canSend = body !== '' && excessLength <= 0;

  return (
    <StickyFooter>
      {excessLength > 0 && (
        <ErrorText message={`This message is ${formatCount(excessLength, 'character')} too long`} />
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          aria-label="Message"
          placeholder={`Message ${otherMemberName}`}
          multiline
          value={draft}
          onChangeText={(text) => dispatch(messageDraftChanged({ conversationId, text }))}
          keyboardAppearance={scheme}
          cursorColor={colors.brand}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          accessibilityLabel="Send"
          variant={canSend ? 'filled' : 'muted'}
          isDisabled={!canSend}
          onPress={() => dispatch(messageQueued({ conversationId, body }))}
        />
      </Row>
    </StickyFooter>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceMuted,
  },
}));
