import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ClassSummary } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

interface CapacityBarProps {
  yogaClass: ClassSummary;
  height: number;
}

export function CapacityBar({
  yogaClass: { enrolledCount, capacity, freeSeatCount },
  height,
}: CapacityBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          freeSeatCount === 0 && styles.full,
          { height, width: `${(100 * enrolledCount) / capacity}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexGrow: 1, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  fill: { borderRadius: radii.full, backgroundColor: colors.brand },
  full: { backgroundColor: colors.borderControl },
}));
