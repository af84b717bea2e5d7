import type { ReactElement } from 'react';
import type { RequestError } from '../../services/api/errorMessages';
import { useCancelClassMutation, type ClassDetail } from '../../services/api/generatedApi';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { LabelButton } from '../common/LabelButton';
import { Notice } from '../common/Notice';
import { showToast } from '../common/Toast';
import { SingleFieldForm } from '../form/SingleFieldForm';
import { createTextSchema } from '../form/textSchema';

const reasonSchema = createTextSchema(1, 500);

export function CancelClassSheet({
  yogaClass,
  isVisible,
  onClose,
}: SheetProps & { yogaClass: ClassDetail }): ReactElement {
  const [cancelClass] = useCancelClassMutation();
  const { id: classId, enrolledCount } = yogaClass;

  async function submitReason(reason: string): Promise<RequestError | undefined> {
    const { error } = await cancelClass({ classId, body: { reason } });
    if (error) return error;
    onClose();
    showToast('success', 'Class cancelled');
  }

  return (
    <BottomSheet title="Cancel this class?" isVisible={isVisible} onClose={onClose}>
      {enrolledCount > 0 && (
        <Notice
          tone="warning"
          title={`${enrolledCount === 1 ? '1 booking' : `All ${enrolledCount} bookings`} will be cancelled`}
          message="Paid amounts are refunded in full and every student is notified."
        />
      )}
      <SingleFieldForm
        field={{ label: 'Reason', multiline: true }}
        schema={reasonSchema}
        submitLabel="Cancel class"
        submitVariant="danger"
        onSubmit={submitReason}
      >
        <LabelButton label="Keep class" variant="outline" onPress={onClose} />
      </SingleFieldForm>
    </BottomSheet>
  );
}
