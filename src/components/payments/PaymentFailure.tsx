import { useState, type ReactElement } from 'react';
import {
  useGetClassQuery,
  type Booking,
  type PaymentMethod,
} from '../../services/api/generatedApi';
import { PaymentSheet } from '../bookings/PaymentSheet';
import { useBookClass } from '../bookings/useBookClass';
import { IconHalo } from '../common/IconHalo';
import { LabelButton } from '../common/LabelButton';
import { PaymentLayout } from './PaymentLayout';
import { useCheckout } from './useCheckout';

export function PaymentFailure({ booking }: { booking: Booking }): ReactElement {
  const { currentData: yogaClass } = useGetClassQuery({ classId: booking.classId });
  const { openCheckout, isOpening } = useCheckout();
  const { bookClass, isBooking } = useBookClass(booking.class);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRetrying = isOpening || isBooking;

  // A declined card keeps the seat. Any other failure released it, so the retry books again.
  async function retryPayment(paymentMethod: PaymentMethod | undefined): Promise<void> {
    if (booking.status === 'pending_payment') await openCheckout(booking.id, paymentMethod);
    else await bookClass(paymentMethod);
    setIsSheetVisible(false);
  }

  return (
    <PaymentLayout
      booking={booking}
      illustration={<IconHalo icon="card-outline" tone="danger" />}
      title="Payment failed"
      message={'Your payment didn’t go through.\nTry again or choose another way to pay.'}
    >
      <LabelButton
        label="Try again"
        isLoading={isRetrying}
        onPress={() => retryPayment(booking.paymentMethod ?? undefined)}
      />
      <LabelButton
        label="Choose another method"
        variant="text"
        isDisabled={!yogaClass?.defaultPaymentMethod}
        onPress={() => setIsSheetVisible(true)}
      />
      {yogaClass && (
        <PaymentSheet
          yogaClass={yogaClass}
          isVisible={isSheetVisible}
          isLoading={isRetrying}
          onConfirm={retryPayment}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </PaymentLayout>
  );
}
