import type { ReactElement } from 'react';
import { formatCount } from '../../utils/textFormat';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import { RATINGS } from './reviewFormat';

function getStarIcon(starValue: number, rating: number): IconName {
  if (starValue <= rating) return 'star';
  return starValue === Math.ceil(rating) ? 'star-half' : 'star-outline';
}

/** Rounds `rating` to half a star. */
export function RatingStars({
  rating,
  size = 15,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <Row gap="xxs" accessible role="img" aria-label={formatCount(roundedRating, 'star')}>
      {RATINGS.map((value) => (
        <Icon key={value} name={getStarIcon(value, roundedRating)} size={size} color="star" />
      ))}
    </Row>
  );
}
