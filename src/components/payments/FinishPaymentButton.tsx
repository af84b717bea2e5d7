import type { ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { LabelButton } from '../common/LabelButton';

export function FinishPaymentButton({
  bookingId,
  size,
}: {
  bookingId: string;
  size?: 'compact';
}): ReactElement {
  const navigation = useMainNavigation();
  return (
    <LabelButton
      label="Finish payment"
      size={size}
      onPress={() => navigation.navigate('Booking', { bookingId })}
    />
  );
}
