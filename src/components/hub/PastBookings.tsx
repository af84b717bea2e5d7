import type { ReactElement } from 'react';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useGetPracticeSummaryQuery } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { BookingListItem } from '../bookings/BookingListItem';
import { PagedList } from '../common/PagedList';
import { NoBookingsState } from './NoBookingsState';
import { PracticeSummaryCard } from './PracticeSummaryCard';

export function PastBookings(): ReactElement {
  const query = pagedApi.useListMyBookingPagesInfiniteQuery({ period: 'past' });
  const bookings = usePagedItems(query);
  const summaryQuery = useGetPracticeSummaryQuery({ timeZone: getDeviceTimeZone() });
  return (
    <PagedList
      query={query}
      relatedQuery={summaryQuery}
      items={bookings}
      renderItem={({ item }) => <BookingListItem booking={item} />}
      header={summaryQuery.data && <PracticeSummaryCard summary={summaryQuery.data} />}
      emptyState={
        <NoBookingsState
          illustration="dunes"
          title="No past bookings"
          message="After a class, you can look back on it here."
        />
      }
      errorTitle="We couldn’t load your bookings"
    />
  );
}
