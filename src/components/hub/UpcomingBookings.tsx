import { compareAsc } from 'date-fns';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { Booking, WaitlistEntry } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { spacing } from '../../theme/metrics';
import { BookingListItem } from '../bookings/BookingListItem';
import { NextBookingCard } from '../bookings/NextBookingCard';
import { Notice } from '../common/Notice';
import { loadNextPage, PagedList } from '../common/PagedList';
import { WaitlistEntryListItem } from '../waitlist/WaitlistEntryListItem';
import { NoBookingsState } from './NoBookingsState';

type UpcomingItem = Booking | WaitlistEntry;

function isWaitlistEntry(item: UpcomingItem): item is WaitlistEntry {
  return 'position' in item;
}

/** Offers come first, because they expire. The rest are sorted by start. */
function compareItems(first: UpcomingItem, second: UpcomingItem): number {
  const getRank = (item: UpcomingItem): number =>
    isWaitlistEntry(item) && item.offerExpiresAt ? 0 : 1;
  return (
    getRank(first) - getRank(second) || compareAsc(first.class.startsAt, second.class.startsAt)
  );
}

/** The student's upcoming bookings and waitlist entries, in one list. */
export function UpcomingBookings(): ReactElement {
  const query = pagedApi.useListMyBookingPagesInfiniteQuery({ period: 'upcoming' });
  const bookings = usePagedItems(query);
  const waitlistQuery = pagedApi.useListMyWaitlistPagesInfiniteQuery(undefined);
  const entries = usePagedItems(waitlistQuery);

  // Any page can hold an offer, so all of them are loaded.
  useEffect(() => loadNextPage(waitlistQuery), [waitlistQuery]);

  function renderItem({ item }: { item: UpcomingItem }): ReactElement {
    if (isWaitlistEntry(item)) return <WaitlistEntryListItem entry={item} />;
    return item === bookings?.[0] ? (
      <NextBookingCard booking={item} />
    ) : (
      <BookingListItem booking={item} />
    );
  }

  const waitlistError = (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        title="We couldn’t load your waitlists"
        message="Pull down to try again."
      />
    </View>
  );
  return (
    <PagedList
      query={query}
      relatedQuery={waitlistQuery}
      items={bookings && [...bookings, ...(entries ?? [])].sort(compareItems)}
      renderItem={renderItem}
      header={bookings && !entries && waitlistQuery.isError ? waitlistError : undefined}
      emptyState={
        <NoBookingsState
          illustration="sunrise"
          title="No upcoming bookings"
          message="When you book a class, you’ll find it here."
        />
      }
      errorTitle="We couldn’t load your bookings"
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
