import type { ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { Booking } from '../../services/api/generatedApi';
import { getBookingNote } from '../bookings/bookingNote';
import { IconHalo } from '../common/IconHalo';
import { LabelButton } from '../common/LabelButton';
import { PaymentLayout } from './PaymentLayout';

const OUTCOME_BY_PAYMENT_STATUS: Partial<Record<Booking['paymentStatus'], string>> = {
  refund_pending: 'Your refund is on its way.',
  manual_refund_required: 'The teacher will return it directly.',
  refunded: 'You were refunded in full.',
};

export function BookingCancellation({ booking }: { booking: Booking }): ReactElement {
  const navigation = useMainNavigation();
  const hasExpired = booking.cancellationCause === 'expired';
  const outcome = OUTCOME_BY_PAYMENT_STATUS[booking.paymentStatus] ?? 'You weren’t charged.';
  return (
    <PaymentLayout
      booking={booking}
      illustration={
        hasExpired ? (
          <IconHalo icon="hourglass-outline" tone="warning" />
        ) : (
          <IconHalo icon="close-circle-outline" tone="danger" />
        )
      }
      title={hasExpired ? 'Your booking expired' : 'This booking was cancelled'}
      message={`${getBookingNote(booking) ?? 'The spot was released'}.\n${outcome}`}
    >
      <LabelButton
        label={hasExpired ? 'Book again' : 'View class'}
        onPress={() => navigation.popTo('ClassDetail', { classId: booking.classId })}
      />
      <LabelButton
        label="Back to Discover"
        variant="text"
        onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
      />
    </PaymentLayout>
  );
}
