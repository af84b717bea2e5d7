import { memo, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReportMessageContext } from '../../contexts/ReportMessageContext';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { getDeviceDate } from '../../utils/dateFormat';
import { formatPastDay } from '../../utils/pastTime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { MessageCaption } from './MessageCaption';
import type { MessageItem, MessageStatus } from './messageItems';
import { UnsentMessageButton } from './UnsentMessageButton';

const PALETTE_BY_STATUS: Record<MessageStatus, { background: ColorName; foreground: ColorName }> = {
  received: { background: 'surface', foreground: 'textPrimary' },
  sending: { background: 'brandTint', foreground: 'textPrimary' },
  sent: { background: 'brand', foreground: 'onBrand' },
  read: { background: 'brand', foreground: 'onBrand' },
  failed: { background: 'dangerTint', foreground: 'textPrimary' },
  refused: { background: 'dangerTint', foreground: 'textPrimary' },
};

/** Includes the day separator: as a row of its own, it would anchor the list when a page is prepended. */
export const MessageRow = memo(function MessageRow(message: MessageItem): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportMessage = use(ReportMessageContext);
  const { messageId, tempId, body, status, sentAt, previousSentAt, hasCaption } = message;
  const { background, foreground } = PALETTE_BY_STATUS[status];
  const isOwn = status !== 'received';
  const isFirstOfDay = !previousSentAt || getDeviceDate(sentAt) > getDeviceDate(previousSentAt);

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {isFirstOfDay && (
        <View role="heading" accessible style={styles.daySeparator}>
          <StatusTag label={formatPastDay(sentAt)} tone="muted" />
        </View>
      )}
      <Row style={styles.bubbleRow}>
        {(status === 'failed' || status === 'refused') && (
          <UnsentMessageButton key={tempId} tempId={tempId} status={status} />
        )}
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.receivedBubble,
            { backgroundColor: colors[background] },
          ]}
        >
          <AppText
            variant="input"
            color={foreground}
            selectable
            aria-label={isOwn ? `You: ${body}` : body}
          >
            {body}
          </AppText>
        </View>
        {reportMessage && messageId && !isOwn && (
          <IconButton
            icon="flag-outline"
            accessibilityLabel={`Report message: ${body}`}
            variant="danger"
            onPress={() => reportMessage(messageId, body)}
          />
        )}
      </Row>
      {hasCaption && <MessageCaption message={message} />}
    </Column>
  );
});

const useStyles = createStyleHook(({ shadows }) => ({
  row: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xs },
  daySeparator: { alignSelf: 'center', paddingTop: spacing.xs, paddingBottom: 6 },
  bubbleRow: { maxWidth: '90%' },
  bubble: {
    flexShrink: 1,
    maxWidth: 272,
    paddingVertical: 10,
    paddingHorizontal: sizes.controlPadding,
    borderRadius: 18,
  },
  ownBubble: { borderBottomRightRadius: 4 },
  receivedBubble: { borderBottomLeftRadius: 4, boxShadow: shadows.card },
}));
