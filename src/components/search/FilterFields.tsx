import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useIsLocationPromptDue, useSearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing } from '../../theme/metrics';
import { formatDistance } from '../../utils/distance';
import { CURRENCY_OPTIONS } from '../../utils/money';
import { FORMAT_OPTIONS } from '../classes/classFormats';
import { LevelChips } from '../classes/LevelChips';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { SearchSelectField } from '../form/SearchSelectField';
import type { FilterProps } from './filterFormValues';

const RADII_KM = [5, 25, 100];
const STUDENT_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
const MIN_DATE_FIELD_WIDTHS = [150, 150];
const MIN_PRICE_FIELD_WIDTHS = [100, 100, 100];

export function FormatFilter({ control }: FilterProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'format' }).field;
  const options = [{ value: null, label: 'Any' }, ...FORMAT_OPTIONS];
  return (
    <Section title="Format">
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Section>
  );
}

export function LevelFilter({ control }: FilterProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'level' }).field;
  return (
    <Section title="Level" note="Includes classes for all levels">
      <LevelChips levels={STUDENT_LEVELS} value={value} onChange={onChange} />
    </Section>
  );
}

function DateField({
  control,
  name,
  label,
}: FilterProps & { name: 'dates.from' | 'dates.to'; label: string }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateTimeField
      mode="date"
      label={label}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function DatesFilter({ control }: FilterProps): ReactElement {
  return (
    <Section title="Date range">
      <FieldRow minWidths={MIN_DATE_FIELD_WIDTHS} style={styles.fields}>
        <DateField control={control} name="dates.from" label="From" />
        <DateField control={control} name="dates.to" label="To" />
      </FieldRow>
    </Section>
  );
}

export function PriceFilter({ control }: FilterProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'price.currency' }).field;
  return (
    <Section title="Price range">
      <FieldRow minWidths={MIN_PRICE_FIELD_WIDTHS} style={styles.fields}>
        <FormTextField
          control={control}
          name="price.min"
          label="Min"
          placeholder="0"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="price.max"
          label="Max"
          placeholder="Any"
          inputMode="decimal"
        />
        <SearchSelectField
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={value}
          onChange={onChange}
        />
      </FieldRow>
    </Section>
  );
}

export function DistanceFilter({ control }: FilterProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'radiusKm' }).field;
  const isOnline = useWatch({ control, name: 'format' }) === 'online';
  const origin = useSearchOrigin();
  const originName = useIsLocationPromptDue() ? undefined : origin?.cityName;
  const options = [
    ...RADII_KM.map((radiusKm) => ({ value: radiusKm, label: formatDistance(radiusKm) })),
    { value: null, label: 'Anywhere' },
  ];
  return (
    <Section
      title="Distance"
      note={isOnline ? 'Not used for online classes' : `From ${originName ?? 'your location'}`}
    >
      <SegmentedControl
        options={options}
        value={value}
        onChange={onChange}
        variant={isOnline ? 'disabled' : 'surface'}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: spacing.xs } });
