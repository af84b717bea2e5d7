import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { formatLocalDeadline } from '../../utils/classTime';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function CancellationSection({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const refundTerms = yogaClass.priceMinor > 0 ? ' Paid bookings are refunded in full.' : '';
  return (
    <Section title="Cancellation">
      <ListCard>
        {yogaClass.isPastCancellationDeadline ? (
          <ListRow
            icon="time-outline"
            tone="warning"
            title="Bookings are final"
            description="Cancellation closed 12 hours before the start."
          />
        ) : (
          <ListRow
            icon="shield-checkmark-outline"
            title={`Cancel by ${formatLocalDeadline(yogaClass.cancellationDeadline, yogaClass)}`}
            description={`That’s 12 hours before the start.${refundTerms}`}
          />
        )}
      </ListCard>
    </Section>
  );
}
