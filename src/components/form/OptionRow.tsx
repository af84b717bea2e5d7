import type { ReactElement } from 'react';
import { sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

/** One result of a search inside a form. */
export function OptionRow({
  label,
  description,
  icon,
  isSelected = false,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color="brandForeground" />}
      <Column flex={1}>
        <AppText variant="paragraphStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {description}
          </AppText>
        )}
      </Column>
      {isSelected && <Icon name="checkmark" color="brandForeground" />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
