import type { ReactElement } from 'react';
import { useDeleteReviewMutation } from '../../services/api/generatedApi';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LabelButton } from '../common/LabelButton';
import { useConfirmation } from '../common/useConfirmation';

interface DeleteReviewButtonProps {
  reviewId: string;
  onDeleted: () => void;
}

export function DeleteReviewButton({ reviewId, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const [deleteReview] = useDeleteReviewMutation();
  const { openSheet, sheetProps } = useConfirmation(() => deleteReview({ reviewId }), onDeleted);
  return (
    <>
      <LabelButton label="Delete review" variant="dangerOutline" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        icon="trash-outline"
        title="Delete your review?"
        message="It’s removed from the teacher’s profile, along with any reply."
        confirmLabel="Yes, delete it"
        dismissLabel="Keep review"
      />
    </>
  );
}
