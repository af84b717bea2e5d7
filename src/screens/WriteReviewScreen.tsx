import type { ReactElement } from 'react';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { ReviewForm } from '../components/reviews/ReviewForm';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetBookingQuery } from '../services/api/generatedApi';

export function WriteReviewScreen({ route }: MainScreenProps<'WriteReview'>): ReactElement {
  const query = useGetBookingQuery({ bookingId: route.params.bookingId });
  const booking = query.currentData;
  if (!booking) {
    return (
      <PlaceholderScreen
        title="Your review"
        query={query}
        errorTitle="We couldn’t load this booking"
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Your review" exit="close" />
      <OfflineBanner detail="Connect to post your review." />
      <ReviewForm booking={booking} />
    </Screen>
  );
}
