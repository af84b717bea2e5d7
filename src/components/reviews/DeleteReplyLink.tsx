import { useState, type ReactElement } from 'react';
import { useDeleteReviewReplyMutation } from '../../services/api/generatedApi';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { TextLink } from '../common/TextLink';

export function DeleteReplyLink({ reviewId }: { reviewId: string }): ReactElement {
  const [deleteReply] = useDeleteReviewReplyMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <TextLink label="Delete reply" onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="trash-outline"
        title="Delete your reply?"
        message="The student’s review stays on your profile."
        confirmLabel="Yes, delete it"
        dismissLabel="Keep reply"
        onConfirm={async () => (await deleteReply({ reviewId })).error}
      />
    </>
  );
}
