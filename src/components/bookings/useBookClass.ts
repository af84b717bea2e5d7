import { useMainNavigation } from '../../navigation/useMainNavigation';
import {
  useCreateBookingMutation,
  type ClassSummary,
  type PaymentMethod,
} from '../../services/api/generatedApi';
import { showErrorToast } from '../common/Toast';
import { useCheckout } from '../payments/useCheckout';

export interface ClassBooking {
  bookClass: (paymentMethod?: PaymentMethod) => Promise<void>;
  isBooking: boolean;
}

/** A refusal also refetches the class, so the screen shows its new price or "Full". */
export function useBookClass({ id, priceMinor, currency }: ClassSummary): ClassBooking {
  const navigation = useMainNavigation();
  const [createBooking, { isLoading }] = useCreateBookingMutation();
  const { openCheckout, isOpening } = useCheckout();

  async function bookClass(paymentMethod?: PaymentMethod): Promise<void> {
    const body = { paymentMethod, expectedPriceMinor: priceMinor, expectedCurrency: currency };
    const { data: booking, error } = await createBooking({ classId: id, body });
    if (error) {
      showErrorToast(
        error.code === 'class_full' ? 'Class just filled' : 'We couldn’t book this class',
        error,
      );
      return;
    }
    if (booking.status === 'pending_payment') await openCheckout(booking.id);
    navigation.navigate('Booking', { bookingId: booking.id });
  }

  return { bookClass, isBooking: isLoading || isOpening };
}
