import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs, radii } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { ListRow, type ListRowContent } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch; the track only shows its value. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.label }) },
    ],
  }));
  const track = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { width: 51, padding: 2, borderRadius: radii.full, backgroundColor: colors.borderControl },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 27, height: 27, borderRadius: radii.full, backgroundColor: colors.switchThumb },
}));
