import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import {
  useCreateReviewMutation,
  useUpdateReviewMutation,
  type Booking,
} from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { LabelButton } from '../common/LabelButton';
import { ScrollContent } from '../common/ScrollContent';
import { StickyFooter } from '../common/StickyFooter';
import { showToast } from '../common/Toast';
import { DiscardChangesGuard } from '../form/DiscardChangesGuard';
import { showServerErrors } from '../form/formErrors';
import { FormTextField } from '../form/FormTextField';
import { createTextSchema } from '../form/textSchema';
import { DeleteReviewButton } from './DeleteReviewButton';
import { RatingField } from './RatingField';
import { MAX_REVIEW_LENGTH } from './reviewFormat';
import { ReviewReply } from './ReviewReply';

const reviewSchema = yup.object({
  rating: yup.number().defined().min(1, 'Choose 1 to 5 stars'),
  text: createTextSchema(0, MAX_REVIEW_LENGTH),
});

export function ReviewForm({ booking }: { booking: Booking }): ReactElement {
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const [createReview] = useCreateReviewMutation();
  const [updateReview] = useUpdateReviewMutation();
  const { review } = booking;
  const form = useForm({
    resolver: yupResolver(reviewSchema),
    // `booking` can come from the cache first, and from the server after the user has typed.
    values: { rating: review?.rating ?? 0, text: review?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'rating' });

  function closeForm(message: string): void {
    navigation.popTo('Tabs');
    showToast('success', message);
  }

  const submitForm = form.handleSubmit(async (body) => {
    const { error } = review
      ? await updateReview({ reviewId: review.id, body })
      : await createReview({ bookingId: booking.id, body });
    if (error) showServerErrors(form, error);
    else closeForm(review ? 'Review updated' : 'Thank you for your review');
  });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <Card gap="lg">
          <ClassSummaryRow yogaClass={booking.class} />
          <Divider />
          <RatingField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
          <FormTextField
            control={form.control}
            name="text"
            label="Comment (optional)"
            hint={`Shown on ${getFirstName(booking.class.teacher.displayName)}’s profile with your name and photo.`}
            multiline
            characterLimit={MAX_REVIEW_LENGTH}
          />
          {review && <ReviewReply reply={review.reply} />}
        </Card>
        {review && (
          <DeleteReviewButton reviewId={review.id} onDeleted={() => closeForm('Review deleted')} />
        )}
      </ScrollContent>
      <StickyFooter>
        <LabelButton
          label={review ? 'Save review' : 'Post review'}
          isLoading={form.formState.isSubmitting}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      </StickyFooter>
      <DiscardChangesGuard />
    </FormProvider>
  );
}
