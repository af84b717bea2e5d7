import type { ReactElement } from 'react';
import { sizes } from '../../theme/metrics';
import { formatCount } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Disc } from '../common/Disc';
import { ErrorText } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { RATINGS } from './reviewFormat';

const CAPTION_BY_RATING = ['Tap a star to rate', 'Poor', 'Fair', 'Good', 'Very good', 'Wonderful'];

interface RatingFieldProps {
  /** 0 until the user chooses. */
  value: number;
  onChange: (rating: number) => void;
  error: string | undefined;
}

export function RatingField({ value, onChange, error }: RatingFieldProps): ReactElement {
  return (
    <Column gap="xs" align="center">
      <AppText role="heading" variant="title" align="center">
        How was your class?
      </AppText>
      <Row gap="xs" role="radiogroup" aria-label="Rating">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
          >
            <Disc size={sizes.touchTarget} color="transparent">
              <Icon name={rating <= value ? 'star' : 'star-outline'} size={34} color="star" />
            </Disc>
          </Touchable>
        ))}
      </Row>
      {error ? (
        <ErrorText message={error} />
      ) : (
        <AppText variant="footnoteStrong" color="textSecondary">
          {CAPTION_BY_RATING[value]}
        </AppText>
      )}
    </Column>
  );
}
