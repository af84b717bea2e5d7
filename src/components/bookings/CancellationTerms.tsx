import type { ReactElement } from 'react';
import type { ClassSummary, PaymentMethod } from '../../services/api/generatedApi';
import { formatLocalDeadline } from '../../utils/classTime';
import { AppText } from '../common/AppText';

interface CancellationTermsProps {
  yogaClass: ClassSummary;
  paymentMethod: PaymentMethod | null;
  /** Null once it has passed. */
  deadline: string | null;
}

export function CancellationTerms({
  yogaClass,
  paymentMethod,
  deadline,
}: CancellationTermsProps): ReactElement {
  const isPrepaid = paymentMethod === 'card' || paymentMethod === 'paypal';
  const terms = isPrepaid ? 'Full refund if you cancel by' : 'You can cancel by';
  return (
    <AppText variant="footnote" color="textSecondary" align="center">
      {deadline
        ? `${terms} ${formatLocalDeadline(deadline, yogaClass)}`
        : 'Bookings are final from 12 hours before class'}
    </AppText>
  );
}
