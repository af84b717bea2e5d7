import type { ReactElement } from 'react';
import { useBlockUserMutation, type UserSummary } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import type { SheetProps, SheetResult } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { showToast } from '../common/Toast';

export function BlockSheet({
  user,
  ...sheetProps
}: SheetProps & { user: UserSummary }): ReactElement {
  const [blockUser] = useBlockUserMutation();
  const firstName = getFirstName(user.displayName);

  async function confirmBlock(): Promise<SheetResult> {
    const { error } = await blockUser({ userId: user.id });
    if (error) return error;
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
      onConfirm={confirmBlock}
    >
      <Notice
        tone="warning"
        title="Existing bookings stay"
        message="Cancel any that you no longer want."
      />
    </ConfirmSheet>
  );
}
