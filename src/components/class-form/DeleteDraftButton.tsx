import { useState, type ReactElement } from 'react';
import { useDeleteClassMutation } from '../../services/api/generatedApi';
import type { SheetResult } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LabelButton } from '../common/LabelButton';

interface DeleteDraftButtonProps {
  classId: string;
  onDeleted: () => void;
}

export function DeleteDraftButton({ classId, onDeleted }: DeleteDraftButtonProps): ReactElement {
  const [deleteClass] = useDeleteClassMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function deleteDraft(): Promise<SheetResult> {
    const { error } = await deleteClass({ classId });
    if (error) return error;
    onDeleted();
  }

  return (
    <>
      <LabelButton
        label="Delete draft"
        icon="trash-outline"
        variant="dangerOutline"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="trash-outline"
        title="Delete this draft?"
        message="It can’t be undone."
        confirmLabel="Yes, delete it"
        dismissLabel="Keep draft"

        onConfirm={deleteDraft}
      />
    </>
  );
}
