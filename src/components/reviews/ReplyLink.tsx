import { useState, type ReactElement } from 'react';
import { useSaveReviewReplyMutation, type Review } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import type { SheetResult } from '../common/BottomSheet';
import { TextLink } from '../common/TextLink';
import { SingleFieldSheet } from '../form/SingleFieldSheet';
import { createTextSchema } from '../form/textSchema';
import { MAX_REVIEW_LENGTH } from './reviewFormat';

const replySchema = createTextSchema(1, MAX_REVIEW_LENGTH);

export function ReplyLink({ review }: { review: Review }): ReactElement {
  const [saveReply] = useSaveReviewReplyMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = review.reply === null ? 'Reply' : 'Edit reply';
  const studentName = getFirstName(review.student.displayName);

  async function submitReply(text: string): Promise<SheetResult> {
    const { error } = await saveReply({ reviewId: review.id, body: { text } });
    return error;
  }

  return (
    <>
      <TextLink
        label={label}
        accessibilityLabel={`${label} to ${studentName}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <SingleFieldSheet
        title={`Reply to ${studentName}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        field={{
          label: 'Your reply',
          hint: 'Everyone who reads this review sees it.',
          multiline: true,
          characterLimit: MAX_REVIEW_LENGTH,
        }}
        schema={replySchema}
        savedText={review.reply ?? ''}
        submitLabel="Post reply"
        onSubmit={submitReply}
      />
    </>
  );
}
