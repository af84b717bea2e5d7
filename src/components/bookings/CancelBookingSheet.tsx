import type { ReactElement } from 'react';
import { useCancelBookingMutation, type BookingSummary } from '../../services/api/generatedApi';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { showToast } from '../common/Toast';

function describeCancellation({ paymentMethod, paymentStatus }: BookingSummary): string {
  if (paymentMethod === null || paymentStatus !== 'paid')
    return 'Your spot will be released for someone else.';
  if (paymentMethod === 'cash')
    return 'Your spot will be released, and the teacher will return your cash.';
  return 'Your spot will be released, and you’ll be refunded in full.';
}

export function CancelBookingSheet({
  booking,
  isVisible,
  onClose,
}: SheetProps & { booking: BookingSummary }): ReactElement {
  const [cancelBooking, { isLoading, error, reset }] = useCancelBookingMutation();

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function confirmCancellation(): Promise<void> {
    const result = await cancelBooking({ bookingId: booking.id });
    if (result.error) return;
    onClose();
    showToast('success', 'Booking cancelled');
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={closeSheet}
      icon="close-circle-outline"
      title="Cancel this booking?"
      message={describeCancellation(booking)}
      confirmLabel="Yes, cancel it"
      dismissLabel="Keep my spot"
      isLoading={isLoading}
      error={error}
      onConfirm={confirmCancellation}
    />
  );
}
