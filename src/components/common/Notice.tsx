import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
}

export function Notice({ tone, title, message }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const color = `${tone}Foreground` as const;
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name="information-circle-outline" color={color} />
      <Column flex={1} gap="xxs">
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="footnote" color={color}>
            {message}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingVertical: spacing.md,
    paddingHorizontal: sizes.controlPadding,
    borderRadius: radii.control,
  },
});
