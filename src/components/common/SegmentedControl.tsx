import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import type { SelectionProps } from '../../types/selection';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

const PALETTE_BY_VARIANT = {
  surface: {
    track: 'surfaceMuted',
    label: 'textSecondary',
    selection: 'brand',
    selectedLabel: 'onBrand',
  },
  header: {
    track: 'headerTrack',
    label: 'onHeader',
    selection: 'headerSelection',
    selectedLabel: 'onHeaderSelection',
  },
  disabled: {
    track: 'surfaceMuted',
    label: 'borderControl',
    selection: 'divider',
    selectedLabel: 'textSecondary',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  variant?: keyof typeof PALETTE_BY_VARIANT;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const palette = PALETTE_BY_VARIANT[variant];
  return (
    <Row
      role="radiogroup"
      align="stretch"
      style={[styles.track, { backgroundColor: colors[palette.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={variant === 'disabled'}
            hitSlop={{ top: TRACK_INSET, bottom: TRACK_INSET }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors[palette.selection] }]}
          >
            <AppText
              variant="label"
              color={isSelected ? palette.selectedLabel : palette.label}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { minHeight: sizes.touchTarget, padding: TRACK_INSET, borderRadius: radii.control },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control - TRACK_INSET,
  },
});
