import type { ReactElement } from 'react';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import type { DateRange } from '../../types/classFilters';
import type { SelectionProps } from '../../types/selection';
import { isSameDateRange } from '../../utils/classFilters';
import { formatCalendarDate } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ScrollRow } from './ScrollRow';

export function DaySelector({ options, value, onChange }: SelectionProps<DateRange>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollRow>
      {options.map((option) => {
        const date = option.value.from;
        const isSelected = isSameDateRange(option.value, value);
        const color = isSelected ? 'onBrand' : 'textPrimary';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={date ? formatCalendarDate(date, 'longDate') : 'All days'}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.cell, isSelected && styles.selected]}
          >
            <AppText variant="micro" color={isSelected ? 'onBrand' : 'textSecondary'}>
              {option.label}
            </AppText>
            <AppText variant="heading" color={color}>
              {date ? (
                formatCalendarDate(date, 'dayOfMonth')
              ) : (
                <Icon name="calendar-clear-outline" size={18} color={color} />
              )}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: 54,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.brand },
}));
