import type { ReactElement } from 'react';
import { useCancelBookingMutation, type BookingSummary } from '../../services/api/generatedApi';
import type { SheetProps, SheetResult } from '../common/BottomSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { showToast } from '../common/Toast';

function describeCancellation({ paymentMethod, paymentStatus }: BookingSummary): string {
  if (paymentMethod === null || paymentStatus !== 'paid') {
    return 'Your spot will be released for someone else.';
  }
  if (paymentMethod === 'cash') {
    return 'Your spot will be released, and the teacher will return your cash.';
  }
  return 'Your spot will be released, and you’ll be refunded in full.';
}

export function CancelBookingSheet({
  booking,
  ...sheetProps
}: SheetProps & { booking: BookingSummary }): ReactElement {
  const [cancelBooking] = useCancelBookingMutation();

  async function confirmCancellation(): Promise<SheetResult> {
    const { error } = await cancelBooking({ bookingId: booking.id });
    if (error) return error;
    showToast('success', 'Booking cancelled');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="close-circle-outline"
      title="Cancel this booking?"
      message={describeCancellation(booking)}
      confirmLabel="Yes, cancel it"
      dismissLabel="Keep my spot"
      onConfirm={confirmCancellation}
    />
  );
}
