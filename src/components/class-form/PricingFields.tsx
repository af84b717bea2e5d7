import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { convertToAsciiDigits } from '../../utils/asciiDigits';
import { CURRENCY_OPTIONS } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { SearchSelectField } from '../form/SearchSelectField';
import { MAX_CAPACITY, type ClassFormValues } from './classFormSchema';
import { useClassField } from './useClassField';

function CapacityStepper(): ReactElement {
  const { value, onChange } = useClassField('capacity');
  const capacity = Number.parseInt(convertToAsciiDigits(value), 10) || 0;
  return (
    <>
      <IconButton
        icon="remove"
        accessibilityLabel="Decrease capacity"
        variant="plain"
        isDisabled={capacity <= 1}
        onPress={() => onChange(String(capacity - 1))}
      />
      <IconButton
        icon="add"
        accessibilityLabel="Increase capacity"
        variant="plain"
        isDisabled={capacity >= MAX_CAPACITY}
        onPress={() => onChange(String(capacity + 1))}
      />
    </>
  );
}

export function PricingFields({ isPriceLocked }: { isPriceLocked: boolean }): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  const currency = useClassField('currency');
  return (
    <Section title="Capacity and price">
      <Card gap="xl">
        <FormTextField
          control={control}
          name="capacity"
          label="Capacity"
          icon="people-outline"
          inputMode="numeric"
          trailing={<CapacityStepper />}
        />
        <Column gap="sm">
          <FieldRow>
            <FormTextField
              control={control}
              name="price"
              label="Price"
              inputMode="decimal"
              isDisabled={isPriceLocked}
            />
            <SearchSelectField
              label="Currency"
              options={CURRENCY_OPTIONS}
              isDisabled={isPriceLocked}
              {...currency}
            />
          </FieldRow>
          <AppText variant="footnote" color="textSecondary">
            {isPriceLocked
              ? 'Price and currency are locked, because someone has booked.'
              : 'Price and currency lock after the first booking.'}
          </AppText>
        </Column>
      </Card>
    </Section>
  );
}
