import type { ReactElement } from 'react';
import { useUnblockUserMutation, type UserSummary } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { LabelButton } from '../common/LabelButton';
import { showErrorToast, showToast } from '../common/Toast';

export function UnblockButton({ user, grow }: { user: UserSummary; grow?: number }): ReactElement {
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  const firstName = getFirstName(user.displayName);

  async function handlePress(): Promise<void> {
    const { error } = await unblockUser({ userId: user.id });
    if (error) showErrorToast(`We couldn’t unblock ${firstName}`, error);
    else showToast('success', `${firstName} is unblocked`);
  }

  return (
    <LabelButton
      label="Unblock"
      accessibilityLabel={`Unblock ${user.displayName}`}
      variant="tint"
      size="compact"
      grow={grow}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
