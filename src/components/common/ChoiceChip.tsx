import type { ReactElement } from 'react';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'textPrimary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, trailingIcon && styles.withTrailingIcon]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: sizes.controlPadding,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  withTrailingIcon: { gap: 3, paddingLeft: 13, paddingRight: 9 },
}));
