import type { ReactElement } from 'react';
import { useClassFilters } from '../../hooks/useClassFilters';
import { ChoiceChip } from '../common/ChoiceChip';
import type { ActiveFilter } from './activeFilters';

export function ActiveFilterChips({
  activeFilters,
}: {
  activeFilters: ActiveFilter[];
}): ReactElement[] {
  const [, changeFilters] = useClassFilters();
  return activeFilters.map(({ name, label, removal }) => (
    <ChoiceChip
      key={`${name} ${label}`}
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      trailingIcon="close"
      isSelected
      onPress={() => changeFilters(removal)}
    />
  ));
}
