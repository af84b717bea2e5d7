import type { ReactElement } from 'react';
import { useSignOutMutation } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutSheet(sheetProps: SheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [endServerSession, { isLoading }] = useSignOutMutation();

  // The device forgets the token even when the server cannot be reached; unused, it expires.
  async function signOut(): Promise<void> {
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
      isLoading={isLoading}
      onConfirm={signOut}
    />
  );
}
