import type { ReactElement } from 'react';
import type { FilterName } from '../../types/classFilters';
import { ChoiceChip } from '../common/ChoiceChip';
import { ActiveFilterChips } from './ActiveFilterChips';
import type { ActiveFilter } from './activeFilters';
import { FollowingChip } from './FollowingChip';
import { ScrollRow } from './ScrollRow';

const FILTER_CHIPS = [
  { name: 'categories', label: 'Category' },
  { name: 'format', label: 'Format' },
  { name: 'price', label: 'Price' },
  { name: 'radiusKm', label: 'Distance' },
  { name: 'level', label: 'Level' },
] as const;

interface FilterChipsProps {
  activeFilters: ActiveFilter[];
  onOpenFilter: (name: FilterName) => void;
}

/** The active filters, then a chip that opens each of the others. */
export function FilterChips({ activeFilters, onOpenFilter }: FilterChipsProps): ReactElement {
  const activeNames = new Set(activeFilters.map(({ name }) => name));
  return (
    // The key returns the row to its start, where a new filter appears.
    <ScrollRow key={activeFilters.length}>
      <ActiveFilterChips activeFilters={activeFilters} />
      <FollowingChip />
      {FILTER_CHIPS.filter(({ name }) => !activeNames.has(name)).map(({ name, label }) => (
        <ChoiceChip
          key={name}
          label={label}
          trailingIcon="chevron-down"
          onPress={() => onOpenFilter(name)}
        />
      ))}
    </ScrollRow>
  );
}
