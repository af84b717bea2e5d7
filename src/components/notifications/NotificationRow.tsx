import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Notification } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { formatPastTime } from '../../utils/pastTime';
import { forceLeftToRight, joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Disc } from '../common/Disc';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { getNotificationContent } from './notificationContent';
import { useOpenNotification } from './useOpenNotification';

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const openNotification = useOpenNotification();
  const { icon, tone, title, text } = getNotificationContent(notification);
  const isUnread = !notification.read;
  const time = formatPastTime(notification.createdAt);

  return (
    <Touchable
      aria-label={joinDetails(title, isUnread && 'unread', time, text)}
      onPress={() => openNotification(notification)}
    >
      <Row gap="md" align="flex-start" style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap="xxs">
          <Row gap="sm">
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <AppText
              variant={isUnread ? 'footnoteStrong' : 'footnote'}
              color={isUnread ? 'brandForeground' : 'textSecondary'}
            >
              {time}
            </AppText>
            {isUnread && <Disc size={8} color="brand" />}
          </Row>
          <AppText
            variant="footnote"
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={notification.message ? 2 : undefined}
          >
            {forceLeftToRight(text)}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: sizes.controlPadding },
  title: { flex: 1 },
});
