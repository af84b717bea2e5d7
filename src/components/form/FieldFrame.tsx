import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, typography } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { Icon, type IconName } from '../common/Icon';
import { Column } from '../common/Layout';

const ICON_WIDTH_WITH_GAP = 28;
const RESTING_LABEL_SCALE = typography.input.fontSize / typography.micro.fontSize;
const LABEL_COLOR_BY_STATE = {
  idle: 'textSecondary',
  focused: 'brandForeground',
  invalid: 'dangerForeground',
} as const;

export interface FieldProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  isEmpty: boolean;
  children: ReactNode;
}

/** The outline, floating label, hint and error that every field shares. It sits on `surface`. */
export function FieldFrame({
  label,
  icon,
  hint,
  error,
  isDisabled,
  isFocused,
  isEmpty,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const focusState = isFocused ? 'focused' : 'idle';
  const state = error ? 'invalid' : focusState;

  const isLabelResting = isEmpty && !isFocused;
  const restingOffsetX = icon ? ICON_WIDTH_WITH_GAP : 0;
  const restProgress = useDerivedValue(() =>
    withTiming(isLabelResting ? 1 : 0, { duration: durationsMs.label }),
  );
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: restProgress.get() * restingOffsetX },
      { translateY: (restProgress.get() * sizes.field) / 2 },
      { scale: interpolate(restProgress.get(), [0, 1], [1, RESTING_LABEL_SCALE]) },
    ],
  }));

  return (
    <Column gap="sm">
      <View style={styles.field}>
        <View style={[styles.outline, styles[state], isDisabled && styles.disabled]} />
        <Animated.View aria-hidden style={[styles.label, labelStyle]}>
          <AppText
            variant="micro"
            color={LABEL_COLOR_BY_STATE[state]}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={isLabelResting && styles.restingLabel}
          >
            {label}
          </AppText>
        </Animated.View>
        {icon && <Icon name={icon} color={LABEL_COLOR_BY_STATE[focusState]} />}
        {children}
      </View>
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: sizes.controlPadding,
  },
  // Drawn apart from the content, so that a thicker border does not move the text.
  outline: { position: 'absolute', inset: 0, borderRadius: radii.control, pointerEvents: 'none' },
  idle: { borderWidth: 1, borderColor: colors.borderControl },
  focused: { borderWidth: 2, borderColor: colors.brand },
  invalid: { borderWidth: 2, borderColor: colors.dangerForeground },
  disabled: { borderColor: colors.divider },
  label: {
    position: 'absolute',
    top: -8,
    left: 10,
    maxWidth: '90%',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
  restingLabel: { fontWeight: typography.input.fontWeight },
}));
