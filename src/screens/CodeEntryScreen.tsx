import { useState, type ReactElement } from 'react';
import { CODE_DIGIT_COUNT, CodeInput } from '../components/auth/CodeInput';
import { AppText } from '../components/common/AppText';
import { ErrorText } from '../components/common/ErrorText';
import { LabelButton } from '../components/common/LabelButton';
import { Column } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackHeader } from '../components/common/StackHeader';
import { showErrorToast, showToast } from '../components/common/Toast';
import type { SignInScreenProps } from '../navigation/routeTypes';
import { getErrorMessage } from '../services/api/errorMessages';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../services/api/generatedApi';
import { useAppDispatch } from '../store/hooks';
import { signedIn } from '../store/sessionSlice';

export function CodeEntryScreen({ route }: SignInScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [verifyCode, verification] = useVerifySignInCodeMutation();
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();

  async function submitCode(completeCode: string): Promise<void> {
    const { data } = await verifyCode({ body: { email, code: completeCode } });
    if (data) dispatch(signedIn(data.token));
  }

  function handleCodeChange(nextCode: string): void {
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_DIGIT_COUNT) void submitCode(nextCode);
  }

  async function requestNewCode(): Promise<void> {
    const { error } = await requestCode({ body: { email } });
    if (error) {
      showErrorToast('We couldn’t send a new code', error);
      return;
    }
    handleCodeChange('');
    showToast('success', 'New code sent', 'Earlier codes no longer work.');
  }

  return (
    <Screen color="surface">
      <StackHeader title="Sign in" />
      <ScrollContent gap="xxl">
        <Column gap="sm">
          <AppText role="heading" variant="display">
            Check your email
          </AppText>
          <Column>
            <AppText variant="paragraph" color="textSecondary">
              Enter the six-digit code we sent to
            </AppText>
            <AppText variant="paragraphStrong">{email}</AppText>
          </Column>
        </Column>
        <Column gap="md">
          <CodeInput
            value={code}
            hasError={verification.error?.code === 'code_invalid'}
            onChange={handleCodeChange}
          />
          {verification.error ? (
            <ErrorText message={getErrorMessage(verification.error)} />
          ) : (
            <AppText variant="footnote" color="textSecondary">
              The code works for 10 minutes.
            </AppText>
          )}
        </Column>
        <Column gap="xs">
          <LabelButton
            label="Continue"
            isDisabled={code.length < CODE_DIGIT_COUNT}
            isLoading={verification.isLoading}
            onPress={() => submitCode(code)}
          />
          <LabelButton
            label="Send a new code"
            variant="text"
            isLoading={codeRequest.isLoading}
            onPress={requestNewCode}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
