import type { ReactElement } from 'react';
import { BookingConfirmation } from '../components/bookings/BookingConfirmation';
import { getBookingNote } from '../components/bookings/bookingNote';
import { BookingReceipt } from '../components/bookings/BookingReceipt';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetBookingQuery } from '../services/api/generatedApi';

export function BookingScreen({ route }: MainScreenProps<'Booking'>): ReactElement {
  const query = useGetBookingQuery({ bookingId: route.params.bookingId });
  const booking = query.currentData;
  if (!booking)
    return (
      <PlaceholderScreen title="Booking" query={query} errorTitle="We couldn’t load your booking" />
    );
  if (booking.status !== 'cancelled') return <BookingConfirmation booking={booking} />;
  return (
    <Screen>
      <StackHeader title="Booking" exit="close" />
      <ScrollContent>
        <StateView
          illustration={{ icon: 'close-circle-outline', tone: 'danger' }}
          title="This booking was cancelled"
          message={getBookingNote(booking) ?? 'The spot was released.'}
        />
        <BookingReceipt booking={booking} />
      </ScrollContent>
    </Screen>
  );
}
