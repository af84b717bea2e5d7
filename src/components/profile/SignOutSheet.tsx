import type { ReactElement } from 'react';
import { useSignOutMutation } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';
import { formatCount } from '../../utils/textFormat';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

export function SignOutSheet(sheetProps: SheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector((state) => state.sendQueue.length);
  const [endServerSession] = useSignOutMutation();

  // The token is deleted even when the request fails. The unused session then expires.
  async function signOut(): Promise<undefined> {
    await endServerSession();
    dispatch(signedOut());
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="log-out-outline"
      title="Sign out?"
      message="Your bookings and chats stay in your account. You’ll need a new code to sign in again."
      confirmLabel="Yes, sign out"
      dismissLabel="Stay signed in"
      onConfirm={signOut}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'unsent message')} will be deleted`}
        />
      )}
    </ConfirmSheet>
  );
}
