import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { BookingPeriod } from '../../navigation/routeTypes';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { pagedApi } from '../../services/api/pagedApi';
import { sizes, spacing } from '../../theme/metrics';
import { BookingListItem } from '../bookings/BookingListItem';
import { NextBookingCard } from '../bookings/NextBookingCard';
import { LabelButton } from '../common/LabelButton';
import { PagedList } from '../common/PagedList';
import { StateView } from '../common/StateView';
import { UnderlineTabs } from '../common/UnderlineTabs';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY_STATE_BY_PERIOD = {
  upcoming: {
    illustration: 'sunrise',
    title: 'No upcoming bookings',
    message: 'When you book a class, you’ll find it here.',
  },
  past: {
    illustration: 'dunes',
    title: 'No past bookings',
    message: 'After a class, you can look back on it here.',
  },
} as const;

interface StudentHubProps {
  period: BookingPeriod;
  onPeriodChange: (period: BookingPeriod) => void;
}

export function StudentHub({ period, onPeriodChange }: StudentHubProps): ReactElement {
  const navigation = useMainNavigation();
  const query = pagedApi.useListMyBookingPagesInfiniteQuery({ period });
  const bookings = usePagedItems(query);
  return (
    <>
      <View style={styles.tabs}>
        <UnderlineTabs options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
      </View>
      <PagedList
        key={period}
        query={query}
        items={bookings}
        renderItem={({ item, index }) =>
          period === 'upcoming' && index === 0 ? (
            <NextBookingCard booking={item} />
          ) : (
            <BookingListItem booking={item} />
          )
        }
        emptyState={
          <StateView {...EMPTY_STATE_BY_PERIOD[period]}>
            <LabelButton
              label="Find a class"
              icon="compass-outline"
              onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
            />
          </StateView>
        }
        errorTitle="We couldn’t load your bookings"
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.xs, paddingHorizontal: sizes.screenPadding },
});
