import { useState, type ReactElement } from 'react';
import type { RequestError } from '../../services/api/errorMessages';
import { useSaveReviewReplyMutation, type Review } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { BottomSheet } from '../common/BottomSheet';
import { TextLink } from '../common/TextLink';
import { SingleFieldForm } from '../form/SingleFieldForm';
import { createTextSchema } from '../form/textSchema';
import { MAX_REVIEW_LENGTH } from './reviewFormat';

const replySchema = createTextSchema(1, MAX_REVIEW_LENGTH);

export function ReplyLink({ review }: { review: Review }): ReactElement {
  const [saveReply] = useSaveReviewReplyMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Dismissing the sheet unmounts its form, so the typed text is kept here.
  const [draftText, setDraftText] = useState<string>();
  const label = review.reply === null ? 'Reply' : 'Edit reply';
  const studentName = getFirstName(review.student.displayName);

  async function submitReply(text: string): Promise<RequestError | undefined> {
    const { error } = await saveReply({ reviewId: review.id, body: { text } });
    if (error) return error;
    setDraftText(undefined);
    setIsSheetVisible(false);
  }

  return (
    <>
      <TextLink
        label={label}
        accessibilityLabel={`${label} to ${studentName}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={`Reply to ${studentName}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <SingleFieldForm
          field={{
            label: 'Your reply',
            hint: 'Everyone who reads this review sees it.',
            multiline: true,
            characterLimit: MAX_REVIEW_LENGTH,
            onChange: ({ nativeEvent }) => setDraftText(nativeEvent.text),
          }}
          schema={replySchema}
          initialText={draftText ?? review.reply ?? ''}
          submitLabel="Post reply"
          onSubmit={submitReply}
        />
      </BottomSheet>
    </>
  );
}
