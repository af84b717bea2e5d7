import type { ReactElement } from 'react';
import { createStyleHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import type { SelectionProps } from '../../types/selection';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="paragraphStrong"
              color={isSelected ? 'brandForeground' : 'textSecondary'}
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

const useStyles = createStyleHook(({ colors }) => ({
  tabs: { borderBottomWidth: 1, borderColor: colors.divider },
  tab: {
    flex: 1,
    minHeight: 46,
    marginBottom: -1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.brand },
}));
