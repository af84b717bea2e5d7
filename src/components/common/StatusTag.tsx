import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusTag({ label, tone, icon }: StatusTagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={`${tone}Foreground`} />}
      <AppText variant="micro" color={`${tone}Foreground`}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 24, maxWidth: '100%', paddingHorizontal: 9, borderRadius: radii.full },
});
