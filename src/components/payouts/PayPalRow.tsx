import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { useUpdateTeacherProfileMutation } from '../../services/api/generatedApi';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { BottomSheet } from '../common/BottomSheet';
import { ErrorText } from '../common/ErrorText';
import { LabelButton } from '../common/LabelButton';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { emailSchema } from '../form/emailSchema';
import { SingleFieldForm } from '../form/SingleFieldForm';

export function PayPalRow(): ReactElement {
  const { paypalEmail } = useCurrentUser().teacherProfile;
  const [updateTeacherProfile, { error, originalArgs }] = useUpdateTeacherProfileMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actionLabel = paypalEmail === null ? 'Add' : 'Edit';
  const removalError = originalArgs?.body.paypalEmail === null ? error : undefined;

  async function saveEmail(email: string | null): Promise<RequestError | undefined> {
    const result = await updateTeacherProfile({ body: { paypalEmail: email } });
    if (result.error) return result.error;
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        {...APPEARANCE_BY_METHOD.paypal}
        description={paypalEmail ?? 'Add your PayPal email'}
        trailing={
          <LabelButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel} PayPal email`}
            variant="tint"
            size="compact"
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <BottomSheet
        title="Get paid with PayPal"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <Notice
          tone="warning"
          title="Check the address carefully"
          message="Students’ money goes straight to it. It must be confirmed on your PayPal account."
        />
        <SingleFieldForm
          field={{
            label: 'PayPal email',
            icon: 'mail-outline',
            inputMode: 'email',
            autoComplete: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          schema={emailSchema}
          initialText={paypalEmail ?? ''}
          submitLabel="Save email"
          onSubmit={saveEmail}
        >
          {paypalEmail !== null && (
            <LabelButton
              label="Stop accepting PayPal"
              variant="dangerOutline"
              onPress={() => saveEmail(null)}
            />
          )}
          <ErrorText message={removalError && getErrorMessage(removalError)} />
        </SingleFieldForm>
      </BottomSheet>
    </>
  );
}
