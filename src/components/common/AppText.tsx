import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Wraps instead of overflowing when it is in a Row. */
export function AppText({
  variant,
  color = 'textPrimary',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
