import { useState, type ReactElement } from 'react';
import type { SheetResult } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconName } from './Icon';
import { LabelButton } from './LabelButton';

interface DeleteButtonProps {
  label: string;
  icon?: IconName;
  title: string;
  message: string;
  dismissLabel: string;
  sendRequest: () => Promise<{ error?: SheetResult }>;
  onDeleted: () => void;
}

/** Calls `sendRequest` after a confirmation, and `onDeleted` when the request succeeds. */
export function DeleteButton({
  label,
  icon,
  sendRequest,
  onDeleted,
  ...sheetText
}: DeleteButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmDeletion(): Promise<SheetResult> {
    const { error } = await sendRequest();
    if (error) return error;
    onDeleted();
  }

  return (
    <>
      <LabelButton
        label={label}
        icon={icon}
        variant="dangerOutline"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        {...sheetText}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="trash-outline"
        confirmLabel="Yes, delete it"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
