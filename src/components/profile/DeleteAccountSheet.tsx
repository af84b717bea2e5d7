import type { ReactElement } from 'react';
import {
  useDeleteMeMutation,
  useGetDeletionEffectsQuery,
  type DeletionEffects,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';
import { formatCount } from '../../utils/textFormat';
import type { SheetProps, SheetResult } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { InlineError } from '../common/InlineError';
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
  const [deleteMe] = useDeleteMeMutation();

  async function deleteAccount(): Promise<SheetResult> {
    const { error } = await deleteMe();
    if (error) return error;
    dispatch(signedOut());
    showToast('success', 'Your account is deleted');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash-outline"
      title="Delete your account?"
      message="This removes your profile, your classes without bookings and your messages, then signs you out. Booking and payment records stay, without your name. It can’t be undone."
      confirmLabel="Delete account"
      dismissLabel="Keep my account"
      isConfirmDisabled={effectsQuery.isFetching || effectsQuery.isError}
      onConfirm={deleteAccount}
    >
      {effectsQuery.isError && (
        <InlineError error={effectsQuery.error} onRetry={effectsQuery.refetch} />
      )}
      {effectsQuery.data && <EffectNotices effects={effectsQuery.data} />}
    </ConfirmSheet>
  );
}
