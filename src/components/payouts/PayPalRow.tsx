import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useUpdateTeacherProfileMutation } from '../../services/api/generatedApi';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import type { SheetResult } from '../common/BottomSheet';
import { ErrorText } from '../common/ErrorText';
import { LabelButton } from '../common/LabelButton';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { emailSchema } from '../form/emailSchema';
import { SingleFieldSheet } from '../form/SingleFieldSheet';

function RemovePayPalButton({ onRemoved }: { onRemoved: () => void }): ReactElement {
  const [updateTeacherProfile, { isLoading, error }] = useUpdateTeacherProfileMutation();

  async function removeEmail(): Promise<void> {
    const result = await updateTeacherProfile({ body: { paypalEmail: null } });
    if (!result.error) onRemoved();
  }

  return (
    <>
      <LabelButton
        label="Stop accepting PayPal"
        variant="dangerOutline"
        isLoading={isLoading}
        onPress={removeEmail}
      />
      <ErrorText message={error && getErrorMessage(error)} />
    </>
  );
}

export function PayPalRow(): ReactElement {
  const { paypalEmail } = useCurrentUser().teacherProfile;
  const [updateTeacherProfile] = useUpdateTeacherProfileMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actionLabel = paypalEmail === null ? 'Add' : 'Edit';

  async function saveEmail(email: string): Promise<SheetResult> {
    const { error } = await updateTeacherProfile({ body: { paypalEmail: email } });
    return error;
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
      <SingleFieldSheet
        title="Get paid with PayPal"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        field={{
          label: 'PayPal email',
          icon: 'mail-outline',
          inputMode: 'email',
          autoComplete: 'email',
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        schema={emailSchema}
        savedText={paypalEmail ?? ''}
        submitLabel="Save email"
        onSubmit={saveEmail}
        secondaryAction={
          paypalEmail !== null && <RemovePayPalButton onRemoved={() => setIsSheetVisible(false)} />
        }
      >
        <Notice
          tone="warning"
          title="Check the address carefully"
          message="Students’ money goes straight to it. It must be confirmed on your PayPal account."
        />
      </SingleFieldSheet>
    </>
  );
}
