import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClassFilters } from '../../hooks/useClassFilters';
import { useToday } from '../../hooks/useToday';
import { sizes } from '../../theme/metrics';
import type { FilterName } from '../../types/classFilters';
import { isSameDateRange } from '../../utils/classFilters';
import { ChoiceChip } from '../common/ChoiceChip';
import { ActiveFilterChips } from '../search/ActiveFilterChips';
import { listActiveFilters } from '../search/activeFilters';
import { listPeriodOptions } from '../search/dateOptions';
import { FilterSheet } from '../search/FilterSheet';
import { FollowingChip } from '../search/FollowingChip';
import { ScrollRow } from '../search/ScrollRow';
import { SearchField } from '../search/SearchField';

/** The visible area replaces the radius. */
const MAP_FILTER_NAMES: FilterName[] = ['categories', 'format', 'level', 'dates', 'price'];

export function MapSearchControls(): ReactElement {
  const [filters, changeFilters] = useClassFilters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const periodOptions = listPeriodOptions(useToday());
  const activeFilters = listActiveFilters({ ...filters, radiusKm: null }, periodOptions);

  return (
    <View style={styles.container}>
      <View style={styles.searchField}>
        <SearchField
          activeFilterCount={activeFilters.length}
          onOpenFilters={() => setIsSheetVisible(true)}
        />
      </View>
      <ScrollRow key={activeFilters.length}>
        <ActiveFilterChips activeFilters={activeFilters} />
        {periodOptions.map(({ label, value: dates }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={isSameDateRange(dates, filters.dates)}
            onPress={() => changeFilters({ dates })}
          />
        ))}
        {filters.format === null && (
          <ChoiceChip label="Retreats" onPress={() => changeFilters({ format: 'retreat' })} />
        )}
        <FollowingChip />
      </ScrollRow>
      <FilterSheet
        filterNames={MAP_FILTER_NAMES}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 6, pointerEvents: 'box-none' },
  searchField: { marginHorizontal: sizes.screenPadding, marginBottom: 6 },
});
