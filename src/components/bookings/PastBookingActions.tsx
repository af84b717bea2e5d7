import type { ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { Booking } from '../../services/api/generatedApi';
import { formatNumber } from '../../utils/textFormat';
import { LabelButton } from '../common/LabelButton';
import { Row } from '../common/Layout';

/** Renders nothing for an upcoming booking. */
export function PastBookingActions({ booking }: { booking: Booking }): ReactElement | null {
  const navigation = useMainNavigation();
  const { review, canReview, canBookAgain, nextClassId } = booking;
  const { title, teacherId } = booking.class;
  if (!review && !canReview && !canBookAgain) return null;

  function openNextClass(): void {
    if (nextClassId) navigation.navigate('ClassDetail', { classId: nextClassId });
    else navigation.navigate('TeacherProfile', { teacherId });
  }

  const reviewLabel = review ? `You rated ${formatNumber(review.rating)}` : 'Review';
  return (
    <Row gap="sm" wrap>
      {(review ?? canReview) && (
        <LabelButton
          label={reviewLabel}
          accessibilityLabel={`${reviewLabel}: ${title}`}
          icon={review ? 'star' : 'star-outline'}
          variant="tint"
          size="compact"
          grow={1}
          onPress={() => navigation.navigate('WriteReview', { bookingId: booking.id })}
        />
      )}
      {canBookAgain && (
        <LabelButton
          label="Book again"
          icon="repeat"
          accessibilityLabel={`Book again: ${title}`}
          variant="tint"
          size="compact"
          grow={1}
          onPress={openNextClass}
        />
      )}
    </Row>
  );
}
