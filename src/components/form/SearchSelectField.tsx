import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SelectionProps } from '../../types/selection';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ButtonField } from './ButtonField';
import type { FieldProps } from './FieldFrame';
import { OptionRow } from './OptionRow';
import { TextField } from './TextField';

const MAX_VISIBLE_OPTION_COUNT = 30;

function normalizeOptionText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

function OptionSearch({ options, value, onChange }: SelectionProps<string>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = options
    .filter(({ label, description = '' }) =>
      normalizeOptionText(`${label} ${description}`).includes(normalizeOptionText(searchText)),
    )
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));

  return (
    <>
      <TextField
        label="Search"
        icon="search"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <AppText variant="footnote" color="textSecondary" align="center">
        {matches.length === 0 && 'Nothing matches. Try another spelling.'}
        {matches.length > MAX_VISIBLE_OPTION_COUNT && 'Search to see more.'}
      </AppText>
    </>
  );
}

/** Selects from a list that is too long for a picker, such as time zones. */
export function SearchSelectField({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SelectionProps<string>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;

  function handleChange(selectedValue: string): void {
    setIsSheetVisible(false);
    onChange(selectedValue);
  }

  return (
    <View>
      <ButtonField {...fieldProps} text={selectedLabel} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <OptionSearch options={options} value={value} onChange={handleChange} />
      </BottomSheet>
    </View>
  );
}
