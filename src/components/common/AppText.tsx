import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  align?: 'auto' | 'left' | 'center' | 'right';
}

/** Wraps instead of overflowing when it is in a Row. */
export function AppText({
  variant,
  color = 'textPrimary',
  // A paragraph follows its own script's direction. Shorter text lines up with its neighbours.
  align = variant === 'paragraph' ? 'auto' : 'left',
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
