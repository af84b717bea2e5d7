import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useRequestSignInCodeMutation } from '../../services/api/generatedApi';
import { LabelButton } from '../common/LabelButton';
import { Column } from '../common/Layout';
import { emailSchema } from '../form/emailSchema';
import { FormTextField } from '../form/FormTextField';

const emailFormSchema = yup.object({ email: emailSchema });

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const [requestCode, { error }] = useRequestSignInCodeMutation();
  const form = useForm({ resolver: yupResolver(emailFormSchema), defaultValues: { email: '' } });
  const { isSubmitting } = form.formState;
  const canRetry = error !== undefined && error.code !== 'validation_failed';

  const submitForm = form.handleSubmit(async ({ email }) => {
    const result = await requestCode({ body: { email } });
    if (result.error) form.setError('email', { message: getErrorMessage(result.error) });
    else onCodeSent(email);
  });

  return (
    <Column gap="xl">
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon="mail-outline"
        hint="We’ll email you a six-digit code. No password needed."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      <LabelButton
        label={canRetry ? 'Try again' : 'Send code'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}
