import type { ReactElement } from 'react';
import { useDeleteReviewReplyMutation } from '../../services/api/generatedApi';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { TextLink } from '../common/TextLink';
import { useConfirmation } from '../common/useConfirmation';

export function DeleteReplyLink({ reviewId }: { reviewId: string }): ReactElement {
  const [deleteReply] = useDeleteReviewReplyMutation();
  const { openSheet, sheetProps } = useConfirmation(() => deleteReply({ reviewId }));
  return (
    <>
      <TextLink label="Delete reply" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        icon="trash-outline"
        title="Delete your reply?"
        message="The student’s review stays on your profile."
        confirmLabel="Yes, delete it"
        dismissLabel="Keep reply"
      />
    </>
  );
}
