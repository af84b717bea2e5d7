import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { CLASS_LEVELS } from '../classes/classLevels';
import { LevelChips } from '../classes/LevelChips';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { FormTextField } from '../form/FormTextField';
import { MAX_WHAT_TO_BRING_LENGTH, type ClassFormValues } from './classFormSchema';
import { useClassField } from './useClassField';

export function PreparationFields(): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  const level = useClassField('level');
  return (
    <Section title="Good to know" note="Optional">
      <Card gap="xl">
        <Column gap="sm">
          <AppText variant="label">Level</AppText>
          <LevelChips levels={CLASS_LEVELS} value={level.value} onChange={level.onChange} />
        </Column>
        <FormTextField
          control={control}
          name="language"
          label="Language"
          icon="language-outline"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="whatToBring"
          label="What to bring"
          multiline
          characterLimit={MAX_WHAT_TO_BRING_LENGTH}
        />
      </Card>
    </Section>
  );
}
