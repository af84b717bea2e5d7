import type { TeacherRating } from '../../services/api/generatedApi';
import { getDeviceLocale } from '../../utils/deviceLocale';
import { getNumberFormatter } from '../../utils/intlFormatters';
import { formatCount } from '../../utils/textFormat';

export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_REVIEW_LENGTH = 1000;

/** "4.8" */
export function formatAverage({ average }: TeacherRating): string {
  const options = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return getNumberFormatter(getDeviceLocale(), options).format(average);
}

/** For screen readers. */
export function describeRating(rating: TeacherRating): string {
  return `Rated ${formatAverage(rating)} from ${formatCount(rating.count, 'review')}`;
}
