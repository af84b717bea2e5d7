import type { ReactElement } from 'react';
import { useClassFilters } from '../../hooks/useClassFilters';
import { ChoiceChip } from '../common/ChoiceChip';

/** Turns the filter on. ActiveFilterChips then shows it. */
export function FollowingChip(): ReactElement | null {
  const [filters, changeFilters] = useClassFilters();
  if (filters.following) return null;
  return (
    <ChoiceChip
      label="Following"
      icon="heart-outline"
      onPress={() => changeFilters({ following: true })}
    />
  );
}
