import { differenceInSeconds } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useTheme } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatCountdown } from '../../utils/countdown';
import { AppText } from '../common/AppText';

const DIAMETER = 168;
const STROKE_WIDTH = 8;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface CountdownRingProps {
  startedAt: string;
  deadline: string;
}

export function CountdownRing({ startedAt, deadline }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const totalSeconds = differenceInSeconds(deadline, startedAt);
  const remainingSeconds = Math.min(totalSeconds, useRemainingSeconds(deadline));
  return (
    <View accessible role="timer" style={styles.countdown}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...RING_PROPS} stroke={colors.divider} />
          <Circle
            {...RING_PROPS}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / totalSeconds, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="countdown" allowFontScaling={false} style={styles.digits}>
        {formatCountdown(remainingSeconds)}
      </AppText>
      <AppText
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        left to pay
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
