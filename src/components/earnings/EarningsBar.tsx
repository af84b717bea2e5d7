import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatMonth } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;

interface EarningsBarProps {
  month: string;
  amountText: string;
  /** From 0 to 1. */
  heightRatio: number;
  isSelected: boolean;
  onPress: () => void;
}

export function EarningsBar({
  month,
  amountText,
  heightRatio,
  isSelected,
  onPress,
}: EarningsBarProps): ReactElement {
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT);
  return (
    <Touchable
      role="radio"
      aria-label={`${formatMonth(month)}: ${amountText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.track}>
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      </View>
      <AppText
        variant={isSelected ? 'badge' : 'micro'}
        color={isSelected ? 'brandForeground' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatMonth(month, { month: 'short' })}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  column: { flex: 1, gap: spacing.sm },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.brand, opacity: 0.45 },
  selectedBar: { opacity: 1 },
}));
