import type { ReactElement } from 'react';
import {
  useDeleteMeMutation,
  useGetDeletionEffectsQuery,
  type DeletionEffects,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';
import { formatCount } from '../../utils/textFormat';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { showToast } from '../common/Toast';

function EffectNotices({ effects }: { effects: DeletionEffects }): ReactElement {
  const { cancelledBookingCount, forfeitedBookingCount, cancelledClassCount } = effects;
  const refundTerms =
    forfeitedBookingCount === 0
      ? 'Anything you paid is refunded.'
      : `${formatCount(forfeitedBookingCount, 'paid booking')} less than 12 hours away won’t be refunded.`;
  return (
    <>
      {cancelledBookingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(cancelledBookingCount, 'upcoming booking')} will be cancelled`}
          message={refundTerms}
        />
      )}
      {cancelledClassCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(cancelledClassCount, 'class', 'classes')} with students will be cancelled`}
          message="Students are refunded. We’ll email you any refund that you need to make yourself."
        />
      )}
    </>
  );
}

export function DeleteAccountSheet(sheetProps: SheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const effectsQuery = useGetDeletionEffectsQuery(undefined, { skip: !sheetProps.isVisible });
  const [deleteMe, deletion] = useDeleteMeMutation();

  async function deleteAccount(): Promise<void> {
    const { error } = await deleteMe();
    if (error) return;
    dispatch(signedOut());
    showToast('success', 'Your account is deleted');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash-outline"
      title="Delete your account?"
      message="This removes your profile, your classes without bookings and your messages, then signs you out. Booking and payment records stay, without your name. It can’t be undone."
      confirmLabel={effectsQuery.isError ? 'Try again' : 'Delete account'}
      dismissLabel="Keep my account"
      isLoading={effectsQuery.isFetching || deletion.isLoading}
      error={effectsQuery.error ?? deletion.error}
      onConfirm={effectsQuery.isError ? effectsQuery.refetch : deleteAccount}
    >
      {effectsQuery.data && <EffectNotices effects={effectsQuery.data} />}
    </ConfirmSheet>
  );
}
