import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { NotificationBell } from '../components/notifications/NotificationBell';
import { listActiveFilters } from '../components/search/activeFilters';
import { listDayOptions } from '../components/search/dateOptions';
import { DaySelector } from '../components/search/DaySelector';
import { FilterChips } from '../components/search/FilterChips';
import { FilterSheet } from '../components/search/FilterSheet';
import { OriginButton } from '../components/search/OriginButton';
import { OriginSheet } from '../components/search/OriginSheet';
import { SavedResultsBanner } from '../components/search/SavedResultsBanner';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { useClassFilters } from '../hooks/useClassFilters';
import { useToday } from '../hooks/useToday';
import { spacing } from '../theme/metrics';
import type { FilterName } from '../types/classFilters';

const ALL_FILTER_NAMES: FilterName[] = [
  'categories',
  'format',
  'level',
  'dates',
  'price',
  'radiusKm',
];

export function DiscoverScreen(): ReactElement {
  const [filters, changeFilters] = useClassFilters();
  const [visibleSheet, setVisibleSheet] = useState<'filters' | 'origin' | null>(null);
  const [sheetFilterNames, setSheetFilterNames] = useState(ALL_FILTER_NAMES);
  const dayOptions = listDayOptions(useToday());
  const activeFilters = listActiveFilters(filters, dayOptions);

  function openFilters(filterNames: FilterName[]): void {
    setSheetFilterNames(filterNames);
    setVisibleSheet('filters');
  }
  const openAllFilters = (): void => openFilters(ALL_FILTER_NAMES);
  const openOrigin = (): void => setVisibleSheet('origin');
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <Screen>
      <TabHeader
        title="Find your practice"
        overline={<OriginButton onPress={openOrigin} />}
        action={<NotificationBell />}
      >
        <SearchField activeFilterCount={activeFilters.length} onOpenFilters={openAllFilters} />
      </TabHeader>
      <SavedResultsBanner />
      <Column gap="xxs" style={styles.filters}>
        <DaySelector
          options={dayOptions}
          value={filters.dates}
          onChange={(dates) => changeFilters({ dates })}
        />
        <FilterChips activeFilters={activeFilters} onOpenFilter={(name) => openFilters([name])} />
      </Column>
      <SearchResults onEditFilters={openAllFilters} onEditOrigin={openOrigin} />
      <FilterSheet
        filterNames={sheetFilterNames}
        isVisible={visibleSheet === 'filters'}
        onClose={closeSheet}
      />
      <OriginSheet isVisible={visibleSheet === 'origin'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.sm } });
