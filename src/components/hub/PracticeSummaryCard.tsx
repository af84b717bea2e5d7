import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PracticeSummary } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { createStatistic } from '../../utils/textFormat';
import { Card } from '../common/Card';
import { StatisticsRow } from '../common/StatisticsRow';

/** The header of the past bookings. Renders nothing before the first class. */
export function PracticeSummaryCard({
  summary,
}: {
  summary: PracticeSummary;
}): ReactElement | null {
  const { classCount, totalMinutes, consecutiveWeekCount } = summary;
  if (classCount === 0) return null;
  const hourCount = Number((totalMinutes / minutesInHour).toFixed(1));
  return (
    <Card style={styles.card}>
      <StatisticsRow
        valueVariant="title"
        statistics={[
          createStatistic(classCount, 'class', 'classes'),
          createStatistic(hourCount, 'hour', 'hours'),
          createStatistic(consecutiveWeekCount, 'week in a row', 'weeks in a row'),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
});
