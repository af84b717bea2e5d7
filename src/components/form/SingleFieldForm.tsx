import { yupResolver } from '@hookform/resolvers/yup';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { LabelButton } from '../common/LabelButton';
import { Column } from '../common/Layout';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

type SubmitResult = RequestError | undefined;

interface SingleFieldFormProps {
  field: Omit<TextFieldProps, 'value'>;
  schema: yup.StringSchema<string>;
  initialText?: string;
  submitLabel: string;
  submitVariant?: ComponentProps<typeof LabelButton>['variant'];
  /** A returned error is shown under the field. */
  onSubmit: (text: string) => SubmitResult | Promise<SubmitResult>;
  /** Further buttons under the submit button. */
  children?: ReactNode;
}

/** One text field and its submit button, for a BottomSheet. */
export function SingleFieldForm({
  field,
  schema,
  initialText = '',
  submitLabel,
  submitVariant,
  onSubmit,
  children,
}: SingleFieldFormProps): ReactElement {
  const form = useForm({
    resolver: yupResolver(yup.object({ text: schema })),
    defaultValues: { text: initialText },
  });

  const submitForm = form.handleSubmit(async ({ text }) => {
    const error = await onSubmit(text);
    if (error) form.setError('text', { message: getErrorMessage(error) });
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        onSubmitEditing={() => void submitForm()}
        {...field}
      />
      <Column gap="sm">
        <LabelButton
          label={submitLabel}
          variant={submitVariant}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        {children}
      </Column>
    </>
  );
}
