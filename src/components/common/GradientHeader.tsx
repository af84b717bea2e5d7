import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../contexts/EnvironmentContext';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Disc } from './Disc';
import { ScreenStatusBar } from './ScreenStatusBar';

const TOP_PADDING = 6;
const CIRCLE_SIZES = [240, 150];
const CIRCLE_CENTER = { right: 42, top: 20 };

interface GradientHeaderProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientHeader({ style, children }: GradientHeaderProps): ReactElement {
  const { Gradient } = useAdapters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + TOP_PADDING }, style]}>
      <ScreenStatusBar content="light" />
      <Gradient
        colors={[colors.headerStart, colors.headerMiddle, colors.headerEnd]}
        locations={[0, 0.6, 1]}
        angle={150}
      />
      {CIRCLE_SIZES.map((size) => (
        <Disc
          key={size}
          size={size}
          color="headerCircle"
          style={{
            position: 'absolute',
            right: CIRCLE_CENTER.right - size / 2,
            top: CIRCLE_CENTER.top - size / 2,
          }}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 14,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
});
