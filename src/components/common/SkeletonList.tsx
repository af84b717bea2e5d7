import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const ITEM_COUNT = 4;
const MIN_OPACITY = 0.5;
const LINE_WIDTHS = ['45%', '85%', '55%', '65%'] as const;

export function SkeletonList(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.skeletonPulse / 2 }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: ITEM_COUNT }, (_, index) => (
        <Card key={index} style={styles.item}>
          <Row gap="md">
            <View style={styles.cover} />
            <Column flex={1} gap="md">
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: spacing.md },
  item: { padding: spacing.md },
  cover: { width: 92, height: 92, borderRadius: radii.control, backgroundColor: colors.divider },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.divider },
}));
