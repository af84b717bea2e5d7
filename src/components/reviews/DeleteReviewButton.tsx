import { useState, type ReactElement } from 'react';
import { useDeleteReviewMutation } from '../../services/api/generatedApi';
import type { SheetResult } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LabelButton } from '../common/LabelButton';

interface DeleteReviewButtonProps {
  reviewId: string;
  onDeleted: () => void;
}

export function DeleteReviewButton({ reviewId, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const [deleteReview] = useDeleteReviewMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmDeletion(): Promise<SheetResult> {
    const { error } = await deleteReview({ reviewId });
    if (error) return error;
    onDeleted();
  }

  return (
    <>
      <LabelButton
        label="Delete review"
        variant="dangerOutline"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="trash-outline"
        title="Delete your review?"
        message="It’s removed from the teacher’s profile, along with any reply."
        confirmLabel="Yes, delete it"
        dismissLabel="Keep review"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
