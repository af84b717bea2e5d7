import type { ReactElement } from 'react';
import type { TeacherRating } from '../../services/api/generatedApi';
import { formatNumber } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { describeRating, formatAverage } from './reviewFormat';

/** "★ 4.8 (23)". Renders nothing for a teacher with no review. */
export function RatingLabel({ rating }: { rating: TeacherRating | null }): ReactElement | null {
  if (!rating) return null;
  return (
    <Row gap="xxs" accessible role="img" aria-label={describeRating(rating)}>
      <Icon name="star" size={13} color="star" />
      <AppText variant="footnote" color="textSecondary">
        <AppText variant="footnoteStrong">{formatAverage(rating)}</AppText>
        {` (${formatNumber(rating.count)})`}
      </AppText>
    </Row>
  );
}
