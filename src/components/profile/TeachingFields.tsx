import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ErrorText } from '../common/ErrorText';
import { Column } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { FormTextField } from '../form/FormTextField';
import { PayoutMethods } from '../payouts/PayoutMethods';
import type { ProfileFormValues } from './profileFormValues';
import { StylesField } from './StylesField';

export function TeachingFields(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  const { field: isTeacher, fieldState } = useController({ control, name: 'isTeacher' });
  return (
    <>
      <Column gap="sm">
        <ListCard>
          <SwitchRow
            icon="leaf-outline"
            title="I teach"
            description="Create classes and take bookings"
            value={isTeacher.value}
            onChange={isTeacher.onChange}
          />
          {isTeacher.value && (
            <Column gap="xl" style={styles.details}>
              <StylesField />
              <FormTextField
                control={control}
                name="yearsExperience"
                label="Experience in years"
                inputMode="numeric"
              />
            </Column>
          )}
        </ListCard>
        <ErrorText message={fieldState.error?.message} />
      </Column>
      {isTeacher.value && (
        <Section title="Payout methods">
          <PayoutMethods />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingVertical: spacing.lg } });
