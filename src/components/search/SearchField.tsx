import type { ReactElement } from 'react';
import { Keyboard, TextInput, useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchTextChanged } from '../../store/searchSlice';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, typography } from '../../theme/typography';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const LABEL = 'Search classes or teachers';
const MIN_WIDTH_FOR_FULL_LABEL = 360;
const MAX_SEARCH_TEXT_LENGTH = 100;

interface SearchFieldProps {
  activeFilterCount: number;
  onOpenFilters: () => void;
}

export function SearchField({ activeFilterCount, onOpenFilters }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector((state) => state.search.text);

  function handleFiltersPress(): void {
    Keyboard.dismiss();
    onOpenFilters();
  }

  return (
    <Row style={styles.field}>
      <Icon name="search-outline" />
      <TextInput
        aria-label={LABEL}
        placeholder={width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? 'Class or teacher' : LABEL}
        value={searchText}
        onChangeText={(text) => dispatch(searchTextChanged(text))}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={scheme}
        cursorColor={colors.brand}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.input}
      />
      {searchText !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => dispatch(searchTextChanged(''))}
          style={styles.button}
        >
          <Icon name="close-circle" />
        </Touchable>
      )}
      <View style={styles.divider} />
      <Touchable
        aria-label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} active` : 'Filters'}
        onPress={handleFiltersPress}
        style={styles.button}
      >
        <Icon name="options-outline" size={22} color="brandForeground" />
        <CountBadge count={activeFilterCount} />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  field: {
    paddingLeft: sizes.controlPadding,
    paddingRight: spacing.xxs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    paddingLeft: 10,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
  },
  divider: { width: 1, height: 24, backgroundColor: colors.divider },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
}));
