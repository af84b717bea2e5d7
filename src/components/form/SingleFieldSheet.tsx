import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useSheetErrorToast } from '../../hooks/useSheetErrorToast';
import { getErrorMessage } from '../../services/api/errorMessages';
import { BottomSheet, type SheetProps, type SheetResult } from '../common/BottomSheet';
import { LabelButton } from '../common/LabelButton';
import { Column } from '../common/Layout';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface SingleFieldSheetProps extends SheetProps {
  title: string;
  field: Omit<TextFieldProps, 'value'>;
  schema: yup.StringSchema<string>;
  savedText?: string;
  submitLabel: string;
  submitVariant?: ComponentProps<typeof LabelButton>['variant'];
  onSubmit: (text: string) => SheetResult | Promise<SheetResult>;
  /** Shown under the submit button. */
  secondaryAction?: ReactNode;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A sheet with one text field. Dismissing it keeps the typed text; a successful submit clears it. */
export function SingleFieldSheet({
  title,
  isVisible,
  onClose,
  field,
  schema,
  savedText = '',
  submitLabel,
  submitVariant,
  onSubmit,
  secondaryAction,
  children,
}: SingleFieldSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError, clearErrors, reset } = useForm({
    resolver: yupResolver(yup.object({ text: schema })),
    values: { text: savedText },
  });
  const { isSubmitting, isSubmitSuccessful } = formState;
  const showToastIfDismissed = useSheetErrorToast(isVisible);

  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  useEffect(() => {
    if (!isVisible) clearErrors();
  }, [isVisible, clearErrors]);

  const submitForm = handleSubmit(async ({ text }) => {
    const error = await onSubmit(text);
    if (error) {
      setError('text', { message: getErrorMessage(error) });
      showToastIfDismissed(error);
    } else {
      onClose();
    }
  });

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose}>
      {children}
      <FormTextField
        control={control}
        name="text"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
        {...field}
      />
      <Column gap="sm">
        <LabelButton
          label={submitLabel}
          variant={submitVariant}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        {secondaryAction}
      </Column>
    </BottomSheet>
  );
}
