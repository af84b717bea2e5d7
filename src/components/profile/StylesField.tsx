import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useListCategoriesQuery } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { ErrorText } from '../common/ErrorText';
import { Column, Row } from '../common/Layout';
import { SingleFieldSheet } from '../form/SingleFieldSheet';
import { createTextSchema } from '../form/textSchema';
import type { ProfileFormValues } from './profileFormValues';

const MAX_STYLE_COUNT = 12;
const styleSchema = createTextSchema(2, 30);

export function StylesField(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController({ control, name: 'styles' });
  const { data: categories } = useListCategoriesQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const suggestions = categories?.items.filter(
    ({ name, isGlobal }) => isGlobal && !field.value.includes(name),
  );

  function addStyle(style: string): undefined {
    if (!field.value.includes(style)) field.onChange([...field.value, style]);
    setIsSheetVisible(false);
  }

  return (
    <Column gap="sm">
      <AppText variant="label">Styles</AppText>
      <Row gap="sm" wrap>
        {field.value.map((style) => (
          <ChoiceChip
            key={style}
            label={style}
            accessibilityLabel={`Remove ${style}`}
            isSelected
            trailingIcon="close"
            onPress={() => field.onChange(field.value.filter((otherStyle) => otherStyle !== style))}
          />
        ))}
        {field.value.length < MAX_STYLE_COUNT && (
          <ChoiceChip label="Add style" icon="add" onPress={() => setIsSheetVisible(true)} />
        )}
      </Row>
      <ErrorText message={fieldState.error?.message} />
      <SingleFieldSheet
        title="Add a style"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        field={{ label: 'Another style', autoCapitalize: 'words' }}
        schema={styleSchema}
        submitLabel="Add"
        onSubmit={addStyle}
      >
        <Row gap="sm" wrap>
          {suggestions?.map(({ id, name }) => (
            <ChoiceChip key={id} label={name} onPress={() => addStyle(name)} />
          ))}
        </Row>
      </SingleFieldSheet>
    </Column>
  );
}
