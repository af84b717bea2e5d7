import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useListCategoriesQuery } from '../../services/api/generatedApi';
import { ChoiceChip } from '../common/ChoiceChip';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import type { FilterProps } from './filterFormValues';

const COLLAPSED_CHIP_COUNT = 6;

export function CategoryFilter({ control }: FilterProps): ReactElement {
  const { value: selection, onChange } = useController({ control, name: 'categories' }).field;
  const categoriesQuery = useListCategoriesQuery();
  const [isExpanded, setIsExpanded] = useState(false);

  const selectedIds = new Set(selection.map(({ id }) => id));
  const categories = categoriesQuery.data?.items ?? [];
  const visibleCategories = categories.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || selectedIds.has(id),
  );

  function toggleCategory(id: string, name: string): void {
    onChange(
      selectedIds.has(id)
        ? selection.filter((category) => category.id !== id)
        : [...selection, { id, name }],
    );
  }

  return (
    <Section title="Category" note={categoriesQuery.isLoading ? 'Loading…' : undefined}>
      <Row gap="sm" wrap>
        {visibleCategories.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            icon={selectedIds.has(id) ? 'checkmark' : undefined}
            isSelected={selectedIds.has(id)}
            onPress={() => toggleCategory(id, name)}
          />
        ))}
        {visibleCategories.length < categories.length && (
          <ChoiceChip
            label="More"
            accessibilityLabel="More categories"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {categoriesQuery.isError && (
          <ChoiceChip label="Reload categories" icon="refresh" onPress={categoriesQuery.refetch} />
        )}
      </Row>
    </Section>
  );
}
