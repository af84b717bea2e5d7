import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { BookingRefusal, ClassDetail, PaymentMethod } from '../../services/api/generatedApi';
import { LabelButton } from '../common/LabelButton';
import { PaymentSheet } from './PaymentSheet';
import { useBookClass } from './useBookClass';

const LABEL_BY_REFUSAL: Partial<Record<BookingRefusal, string>> = {
  class_full: 'Full',
  class_cancelled: 'Cancelled',
  class_started: 'Started',
  class_ended: 'Ended',
};

export function BookButton({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const { bookClass, isBooking } = useBookClass(yogaClass);
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { bookingRefusal, priceMinor } = yogaClass;

  async function confirmPaymentMethod(paymentMethod: PaymentMethod): Promise<void> {
    await bookClass(paymentMethod);
    setIsSheetVisible(false);
  }

  if (bookingRefusal) {
    return <LabelButton label={LABEL_BY_REFUSAL[bookingRefusal] ?? 'Unavailable'} isDisabled />;
  }
  return (
    <>
      <LabelButton
        label="Book"
        isDisabled={!isOnline}
        isLoading={isBooking}
        onPress={priceMinor === 0 ? bookClass : () => setIsSheetVisible(true)}
      />
      <PaymentSheet
        yogaClass={yogaClass}
        isVisible={isSheetVisible}
        isLoading={isBooking}
        onConfirm={confirmPaymentMethod}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
