import { useState, type ReactElement } from 'react';
import { useCreateCategoryMutation, useListCategoriesQuery } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import type { SheetResult } from '../common/BottomSheet';
import { ChoiceChip } from '../common/ChoiceChip';
import { ErrorText } from '../common/ErrorText';
import { Column, Row } from '../common/Layout';
import { SingleFieldSheet } from '../form/SingleFieldSheet';
import { createTextSchema } from '../form/textSchema';
import { useClassField } from './useClassField';

const MAX_CHIP_COUNT = 12;
const categoryNameSchema = createTextSchema(2, 30);

export function CategoryField(): ReactElement {
  const { value: selectedCategory, onChange, error } = useClassField('category');
  const categoriesQuery = useListCategoriesQuery();
  const [createCategory] = useCreateCategoryMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const categories: { id: string; name: string }[] =
    categoriesQuery.data?.items.slice(0, MAX_CHIP_COUNT) ?? [];
  if (selectedCategory && !categories.some(({ id }) => id === selectedCategory.id)) {
    categories.push(selectedCategory);
  }

  async function addCategory(name: string): Promise<SheetResult> {
    const result = await createCategory({ body: { name } });
    if (result.error) return result.error;
    onChange(result.data);
  }

  return (
    <Column gap="sm">
      <AppText variant="label">Category</AppText>
      <Row gap="sm" wrap>
        {categories.map(({ id, name }) => {
          const isSelected = id === selectedCategory?.id;
          return (
            <ChoiceChip
              key={id}
              label={name}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() => onChange({ id, name })}
            />
          );
        })}
        {categoriesQuery.isError && (
          <ChoiceChip label="Reload categories" icon="refresh" onPress={categoriesQuery.refetch} />
        )}
        <ChoiceChip label="New category" icon="add" onPress={() => setIsSheetVisible(true)} />
      </Row>
      <ErrorText message={error} />
      <SingleFieldSheet
        title="New category"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        field={{ label: 'Category name', autoCapitalize: 'words' }}
        schema={categoryNameSchema}
        submitLabel="Add category"
        onSubmit={addCategory}
      />
    </Column>
  );
}
