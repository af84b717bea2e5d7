import type { ReactElement } from 'react';
import { BookingConfirmation } from '../components/bookings/BookingConfirmation';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { BookingCancellation } from '../components/payments/BookingCancellation';
import { PaymentFailure } from '../components/payments/PaymentFailure';
import { PaymentWaiting } from '../components/payments/PaymentWaiting';
import type { MainScreenProps } from '../navigation/routeTypes';
import { api, useGetBookingQuery } from '../services/api/generatedApi';

/** The provider's webhook can arrive after the student has returned from the browser. */
const PENDING_POLL_INTERVAL_MS = 3000;

export function BookingScreen({ route }: MainScreenProps<'Booking'>): ReactElement {
  const { bookingId } = route.params;
  const { currentData: booking } = api.endpoints.getBooking.useQueryState({ bookingId });
  const isPending = booking?.status === 'pending_payment';
  const query = useGetBookingQuery(
    { bookingId },
    { pollingInterval: isPending ? PENDING_POLL_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );

  if (!booking) {
    return (
      <PlaceholderScreen title="Booking" query={query} errorTitle="We couldn’t load your booking" />
    );
  }
  if (
    (isPending && booking.paymentStatus === 'failed') ||
    booking.cancellationCause === 'payment_failed'
  ) {
    return <PaymentFailure booking={booking} />;
  }
  if (booking.status === 'cancelled') return <BookingCancellation booking={booking} />;
  if (booking.paymentDeadline) {
    return <PaymentWaiting booking={booking} deadline={booking.paymentDeadline} />;
  }
  return <BookingConfirmation booking={booking} />;
}
