import type { ReactElement } from 'react';
import { useBlockUserMutation, type UserSummary } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { showToast } from '../common/Toast';

export function BlockSheet({
  user,
  ...sheetProps
}: SheetProps & { user: UserSummary }): ReactElement {
  const [blockUser, { isLoading, error }] = useBlockUserMutation();
  const firstName = getFirstName(user.displayName);

  async function handleConfirm(): Promise<void> {
    if ((await blockUser({ userId: user.id })).error) return;
    sheetProps.onClose();
    showToast('success', `${firstName} is blocked`, 'You can undo this in Settings.');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="ban-outline"
      title={`Block ${firstName}?`}
      message="You won’t be able to message each other or book each other’s classes. We won’t notify them."
      confirmLabel="Yes, block"
      dismissLabel="Not now"
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
    >
      <Notice
        tone="warning"
        title="Existing bookings stay"
        message="Cancel any that you no longer want."
      />
    </ConfirmSheet>
  );
}
