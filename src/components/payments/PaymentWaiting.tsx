import { useState, type ReactElement } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { CancelBookingSheet } from '../bookings/CancelBookingSheet';
import { LabelButton } from '../common/LabelButton';
import { CountdownRing } from './CountdownRing';
import { PaymentLayout } from './PaymentLayout';
import { useCheckout } from './useCheckout';

export function PaymentWaiting({
  booking,
  deadline,
}: {
  booking: Booking;
  deadline: string;
}): ReactElement {
  const { openCheckout, isOpening } = useCheckout();
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  return (
    <PaymentLayout
      booking={booking}
      illustration={<CountdownRing startedAt={booking.createdAt} deadline={deadline} />}
      title="Waiting for payment"
      message={'Finish paying in your browser.\nWe hold your spot for 15 minutes.'}
    >
      <LabelButton
        label="Return to checkout"
        icon="open-outline"
        isLoading={isOpening}
        onPress={() => openCheckout(booking.id)}
      />
      <LabelButton label="Cancel booking" variant="text" onPress={() => setIsCancelVisible(true)} />
      <CancelBookingSheet
        booking={booking}
        isVisible={isCancelVisible}
        onClose={() => setIsCancelVisible(false)}
      />
    </PaymentLayout>
  );
}
