import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingPeriod } from '../../navigation/routeTypes';
import { sizes, spacing } from '../../theme/metrics';
import { UnderlineTabs } from '../common/UnderlineTabs';
import { PastBookings } from './PastBookings';
import { UpcomingBookings } from './UpcomingBookings';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

interface StudentHubProps {
  period: BookingPeriod;
  onPeriodChange: (period: BookingPeriod) => void;
}

export function StudentHub({ period, onPeriodChange }: StudentHubProps): ReactElement {
  return (
    <>
      <View style={styles.tabs}>
        <UnderlineTabs options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
      </View>
      {period === 'upcoming' ? <UpcomingBookings /> : <PastBookings />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.xs, paddingHorizontal: sizes.screenPadding },
});
