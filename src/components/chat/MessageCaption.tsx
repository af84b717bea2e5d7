import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { formatInstant } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import type { MessageItem } from './messageItems';

interface Caption {
  text: string;
  color: ColorName;
  icon?: IconName;
}

function describeRefusal({ refusal }: MessageItem): string | undefined {
  if (refusal?.code === 'forbidden') return 'You can’t message this person';
  return refusal && getErrorMessage(refusal);
}

function getCaption(message: MessageItem): Caption {
  const time = formatInstant(message.sentAt, 'time');
  switch (message.status) {
    case 'received':
      return { text: time, color: 'textSecondary' };
    case 'sending':
      return { text: 'sending', color: 'textSecondary', icon: 'time-outline' };
    case 'sent':
      return { text: joinDetails(time, 'sent'), color: 'textSecondary', icon: 'checkmark' };
    case 'read':
      return { text: joinDetails(time, 'read'), color: 'brandForeground', icon: 'checkmark-done' };
    case 'failed':
      return { text: 'failed — retry', color: 'dangerForeground', icon: 'alert-circle' };
    case 'refused':
      return {
        text: joinDetails('not sent', describeRefusal(message)),
        color: 'dangerForeground',
        icon: 'alert-circle',
      };
  }
}

export function MessageCaption({ message }: { message: MessageItem }): ReactElement {
  const { text, color, icon } = getCaption(message);
  return (
    <Row gap="xs" style={styles.caption}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="micro" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '100%', paddingHorizontal: spacing.xs, paddingBottom: 6 },
});
