import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';

interface ScreenProps {
  color?: 'background' | 'surface';
  children: ReactNode;
}

export function Screen({ color = 'background', children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ flex: 1, backgroundColor: colors[color] }}>{children}</View>;
}
