import type { ReactElement } from 'react';
import type { RequestError } from '../../services/api/errorMessages';
import {
  useMarkCashReceivedMutation,
  useMarkRefundReturnedMutation,
  useRecordAttendanceMutation,
  type Enrollment,
} from '../../services/api/generatedApi';
import { formatMinorAmount } from '../../utils/money';
import { AppText } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelButton } from '../common/LabelButton';
import { Row } from '../common/Layout';
import { showErrorToast } from '../common/Toast';

const ATTENDANCE_CHOICES = [
  { status: 'attended', label: 'Attended', icon: 'checkmark' },
  { status: 'no_show', label: 'No-show', icon: 'close' },
] as const;

function reportFailure({ error }: { error?: RequestError }): void {
  if (error) showErrorToast('That wasn’t saved', error);
}

export function EnrollmentActions({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { id: bookingId, student, refundDueMinor, currency } = enrollment;
  const [markCashReceived, cashRequest] = useMarkCashReceivedMutation();
  const [markRefundReturned, refundRequest] = useMarkRefundReturnedMutation();
  const [recordAttendance] = useRecordAttendanceMutation();

  async function toggleAttendance(pressedStatus: 'attended' | 'no_show'): Promise<void> {
    const status = pressedStatus === enrollment.status ? 'confirmed' : pressedStatus;
    reportFailure(await recordAttendance({ bookingId, body: { status } }));
  }

  return (
    <>
      {enrollment.canMarkCashReceived && (
        <LabelButton
          label="Mark cash as received"
          icon="checkmark-circle-outline"
          variant="tint"
          size="compact"
          isLoading={cashRequest.isLoading}
          onPress={() => markCashReceived({ bookingId }).then(reportFailure)}
        />
      )}
      {enrollment.canMarkRefundReturned && (
        <>
          <AppText variant="footnote" color="warningForeground">
            Return {formatMinorAmount(refundDueMinor, currency)} to {student.displayName} yourself.
          </AppText>
          <LabelButton
            label="Mark refund as returned"
            icon="arrow-undo-outline"
            variant="tint"
            size="compact"
            isLoading={refundRequest.isLoading}
            onPress={() => markRefundReturned({ bookingId }).then(reportFailure)}
          />
        </>
      )}
      {enrollment.canRecordAttendance && (
        <Row gap="sm" wrap>
          {ATTENDANCE_CHOICES.map(({ status, label, icon }) => (
            <ChoiceChip
              key={status}
              label={label}
              accessibilityLabel={`${label}: ${student.displayName}`}
              icon={icon}
              isSelected={status === enrollment.status}
              onPress={() => toggleAttendance(status)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
