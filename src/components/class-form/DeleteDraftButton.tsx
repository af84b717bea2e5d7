import type { ReactElement } from 'react';
import { useDeleteClassMutation } from '../../services/api/generatedApi';
import { DeleteButton } from '../common/DeleteButton';

interface DeleteDraftButtonProps {
  classId: string;
  onDeleted: () => void;
}

export function DeleteDraftButton({ classId, onDeleted }: DeleteDraftButtonProps): ReactElement {
  const [deleteClass] = useDeleteClassMutation();
  return (
    <DeleteButton
      label="Delete draft"
      icon="trash-outline"
      title="Delete this draft?"
      message="It can’t be undone."
      dismissLabel="Keep draft"
      sendRequest={() => deleteClass({ classId })}
      onDeleted={onDeleted}
    />
  );
}
