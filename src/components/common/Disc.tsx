import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

interface DiscProps {
  size: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A filled circle that centres its content. */
export function Disc({ size, color, style, children }: DiscProps): ReactElement {
  const { colors } = useTheme();
  const discStyle: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[color],
  };
  return <View style={[discStyle, style]}>{children}</View>;
}
