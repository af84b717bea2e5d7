import { useState, type ReactElement } from 'react';
import { useRemoveEnrollmentMutation, type Enrollment } from '../../services/api/generatedApi';
import { formatMinorAmount } from '../../utils/money';
import { getFirstName } from '../../utils/textFormat';
import type { SheetResult } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { LabelButton } from '../common/LabelButton';
import { Notice } from '../common/Notice';
import { showToast } from '../common/Toast';
import { SingleFieldSheet } from '../form/SingleFieldSheet';
import { reasonSchema } from './reasonSchema';

function describeRefund(enrollment: Enrollment): string {
  const { paymentStatus, paymentMethod, amountMinor, refundedAmountMinor, currency } = enrollment;
  if (paymentStatus !== 'paid' || paymentMethod === null) return 'There is nothing to refund.';
  const amount = formatMinorAmount(amountMinor - refundedAmountMinor, currency);
  return paymentMethod === 'cash'
    ? `You’ll need to return their ${amount} in cash yourself.`
    : `Their ${amount} is refunded in full.`;
}

export function RemoveStudentButton({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const [removeEnrollment] = useRemoveEnrollmentMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const { displayName } = enrollment.student;

  async function submitReason(reason: string): Promise<SheetResult> {
    const { error } = await removeEnrollment({ bookingId: enrollment.id, body: { reason } });
    if (error) return error;
    showToast('success', `${displayName} was removed`);
  }

  return (
    <>
      {enrollment.canRemove && (
        <IconButton
          icon="person-remove-outline"
          variant="danger"
          accessibilityLabel={`Remove ${displayName}`}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <SingleFieldSheet
        title={`Remove ${getFirstName(displayName)}?`}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        field={{ label: 'Reason', multiline: true }}
        schema={reasonSchema}
        submitLabel="Remove student"
        submitVariant="danger"
        onSubmit={submitReason}
        secondaryAction={
          <LabelButton label="Keep student" variant="outline" onPress={closeSheet} />
        }
      >
        <Notice
          tone="warning"
          title={`${displayName}’s booking will be cancelled`}
          message={`${describeRefund(enrollment)} They’ll see your reason.`}
        />
      </SingleFieldSheet>
    </>
  );
}
