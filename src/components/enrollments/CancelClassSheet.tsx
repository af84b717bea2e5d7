import { useState, type ReactElement } from 'react';
import {
  useCancelClassMutation,
  useCancelFollowingClassesMutation,
  type ClassDetail,
} from '../../services/api/generatedApi';
import { formatCount } from '../../utils/textFormat';
import type { SheetProps, SheetResult } from '../common/BottomSheet';
import { LabelButton } from '../common/LabelButton';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import { showToast } from '../common/Toast';
import { SingleFieldSheet } from '../form/SingleFieldSheet';
import { useClassSeries } from '../series/useClassSeries';
import { reasonSchema } from './reasonSchema';

const SCOPE_OPTIONS = [
  { value: 'single', label: 'This class' },
  { value: 'following', label: 'This and following' },
];

export function CancelClassSheet({
  yogaClass,
  isVisible,
  onClose,
}: SheetProps & { yogaClass: ClassDetail }): ReactElement {
  const [cancelClass] = useCancelClassMutation();
  const [cancelFollowingClasses] = useCancelFollowingClassesMutation();
  const [scope, setScope] = useState('single');
  const series = useClassSeries(yogaClass);
  const selectedSeries = scope === 'following' ? series : undefined;
  const enrolledCount = selectedSeries?.followingBookingCount ?? yogaClass.enrolledCount;
  const countText =
    selectedSeries && formatCount(selectedSeries.followingClassCount, 'class', 'classes');

  function closeSheet(): void {
    setScope('single');
    onClose();
  }

  async function submitReason(reason: string): Promise<SheetResult> {
    const cancelClasses = selectedSeries ? cancelFollowingClasses : cancelClass;
    const { error } = await cancelClasses({ classId: yogaClass.id, body: { reason } });
    if (error) return error;
    showToast('success', `${countText ?? 'Class'} cancelled`);
  }

  return (
    <SingleFieldSheet
      title={`Cancel ${countText ?? 'this class'}?`}
      isVisible={isVisible}
      onClose={closeSheet}
      field={{ label: 'Reason', multiline: true }}
      schema={reasonSchema}
      submitLabel={`Cancel ${countText ?? 'class'}`}
      submitVariant="danger"
      onSubmit={submitReason}
      secondaryAction={
        <LabelButton
          label={selectedSeries ? 'Keep classes' : 'Keep class'}
          variant="outline"
          onPress={closeSheet}
        />
      }
    >
      {series && series.followingClassCount > 1 && (
        <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      )}
      {enrolledCount > 0 && (
        <Notice
          tone="warning"
          title={`${enrolledCount === 1 ? '1 booking' : `All ${enrolledCount} bookings`} will be cancelled`}
          message="Paid amounts are refunded in full and every student is notified."
        />
      )}
    </SingleFieldSheet>
  );
}
