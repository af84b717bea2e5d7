import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
}

interface ListRowProps
  extends ListRowContent, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  description,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column flex={1}>
        <AppText
          variant="bodyStrong"
          color={tone === 'danger' ? 'dangerForeground' : 'textPrimary'}
        >
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 60, paddingVertical: spacing.sm } });
