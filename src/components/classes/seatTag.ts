import type { ClassSummary } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/textFormat';
import type { StatusTagProps } from '../common/StatusTag';

const LOW_SEAT_COUNT = 3;

/** "Full" or "2 spots left". Null while `freeSeatCount` exceeds LOW_SEAT_COUNT. */
export function getSeatTag({ freeSeatCount, status }: ClassSummary): StatusTagProps | null {
  if (status !== 'published' || freeSeatCount > LOW_SEAT_COUNT) return null;
  if (freeSeatCount === 0) return { label: 'Full', tone: 'muted' };
  return { label: `${formatCount(freeSeatCount, 'spot')} left`, tone: 'accent' };
}
