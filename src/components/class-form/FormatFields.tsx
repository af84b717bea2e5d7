import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FORMAT_OPTIONS } from '../classes/classFormats';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { FormTextField } from '../form/FormTextField';
import type { ClassFormValues } from './classFormSchema';
import { useClassField } from './useClassField';
import { VenueFields } from './VenueFields';

export function FormatFields(): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  const format = useClassField('format');
  const paymentMethods = useClassField('paymentMethods');

  function selectFormat(value: ClassFormValues['format']): void {
    format.onChange(value);
    if (value === 'online') {
      paymentMethods.onChange(paymentMethods.value.filter((method) => method !== 'cash'));
    }
  }

  return (
    <Section title="Format">
      <Card gap="xl">
        <SegmentedControl options={FORMAT_OPTIONS} value={format.value} onChange={selectFormat} />
        {format.value === 'online' ? (
          <FormTextField
            control={control}
            name="meetingUrl"
            label="Meeting link"
            icon="videocam-outline"
            hint="Only confirmed students see this link."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ) : (
          <VenueFields />
        )}
      </Card>
    </Section>
  );
}
