import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Teacher } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RatingStars } from './RatingStars';
import { formatAverage } from './reviewFormat';

/** The header of a teacher's list of reviews. */
export function RatingSummaryCard({
  teacher: { rating, displayName },
}: {
  teacher: Teacher;
}): ReactElement | null {
  if (!rating) return null;
  return (
    <Card gap="xs" align="center" style={styles.card}>
      <AppText variant="wordmark">{formatAverage(rating)}</AppText>
      <RatingStars rating={rating.average} size={20} />
      <AppText variant="footnote" color="textSecondary" align="center">
        {joinDetails(displayName, formatCount(rating.count, 'review'))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
