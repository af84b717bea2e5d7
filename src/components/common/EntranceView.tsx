import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../theme/metrics';

const RISE_DISTANCE = 12;

/** Fades in and rises on mount. With reduced motion, `withTiming` jumps to its end. */
export function EntranceView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.entrance }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
