import type { ReactElement } from 'react';
import { useDeleteReviewMutation } from '../../services/api/generatedApi';
import { DeleteButton } from '../common/DeleteButton';

interface DeleteReviewButtonProps {
  reviewId: string;
  onDeleted: () => void;
}

export function DeleteReviewButton({ reviewId, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const [deleteReview] = useDeleteReviewMutation();
  return (
    <DeleteButton
      label="Delete review"
      title="Delete your review?"
      message="It’s removed from the teacher’s profile, along with any reply."
      dismissLabel="Keep review"
      sendRequest={() => deleteReview({ reviewId })}
      onDeleted={onDeleted}
    />
  );
}
