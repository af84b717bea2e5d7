import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tint' | 'outline' | 'text' | 'danger' | 'dangerOutline';

interface ButtonPalette {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const PALETTE_BY_VARIANT: Record<ButtonVariant, ButtonPalette> = {
  filled: { background: 'brand', foreground: 'onBrand' },
  tint: { background: 'brandTint', foreground: 'brandForeground' },
  outline: { background: 'surface', foreground: 'textPrimary', border: 'divider' },
  text: { background: 'transparent', foreground: 'brandForeground' },
  danger: { background: 'dangerForeground', foreground: 'surface' },
  dangerOutline: { background: 'surface', foreground: 'dangerForeground', border: 'divider' },
};

function getDisabledPalette(variant: ButtonVariant): ButtonPalette {
  return {
    background: variant === 'text' ? 'transparent' : 'surfaceMuted',
    foreground: 'textSecondary',
  };
}

interface LabelButtonProps {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Needed when `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  /** The button's share of the free space in a Row. */
  grow?: number;
  style?: StyleProp<ViewStyle>;
}

export function LabelButton({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  grow,
  style,
}: LabelButtonProps): ReactElement {
  const { colors } = useTheme();
  const {
    background,
    foreground,
    border = 'transparent',
  } = isDisabled ? getDisabledPalette(variant) : PALETTE_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border], flexGrow: grow },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={size === 'regular' ? 20 : 17} color={foreground} />
      )}
      <AppText
        variant={size === 'regular' ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
  regular: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: 21,
    gap: spacing.sm,
  },
  compact: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    paddingHorizontal: 13,
    gap: 6,
  },
});
