import type { ReactElement } from 'react';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { formatCalendarDate, formatMonth } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface DateCheckboxProps {
  date: string;
  isChecked: boolean;
  onPress: () => void;
}

export function DateCheckbox({ date, isChecked, onPress }: DateCheckboxProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? 'brandForeground' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-label={formatCalendarDate(date, 'longDate')}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.cell, isChecked && styles.checked]}
    >
      <AppText variant="micro" color={color}>
        {formatCalendarDate(date, 'shortWeekday')}
      </AppText>
      <AppText variant="heading" color={color} style={!isChecked && styles.removedDay}>
        {formatCalendarDate(date, 'dayOfMonth')}
      </AppText>
      <AppText variant="micro" color={color}>
        {formatMonth(date, { month: 'short' })}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    alignItems: 'center',
    minWidth: 56,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  checked: { backgroundColor: colors.brandTint, borderColor: colors.brandTint },
  removedDay: { textDecorationLine: 'line-through' },
}));
