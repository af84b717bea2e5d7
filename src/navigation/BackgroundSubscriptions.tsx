import type { ReactElement } from 'react';
import { useCurrentUser } from '../contexts/CurrentUserContext';
import { api } from '../services/api/generatedApi';
import { pagedApi } from '../services/api/pagedApi';
import { useAppSelector } from '../store/hooks';

function ClassSubscription({ classId }: { classId: string }): null {
  api.endpoints.getClass.useQuerySubscription({ classId });
  return null;
}

function TeacherHubSubscription(): null {
  const { listMyClassPages } = pagedApi.endpoints;
  listMyClassPages.useInfiniteQuerySubscription({ tab: 'draft' });
  listMyClassPages.useInfiniteQuerySubscription({ tab: 'published' });
  api.endpoints.getMyClassCounts.useQuerySubscription();
  api.endpoints.getPayouts.useQuerySubscription();
  return null;
}

/**
 * Keeps the hub, the next booked classes and those in the calendar current while no screen shows
 * them. That saves them for offline use and drives the calendar sync.
 */
export function BackgroundSubscriptions(): ReactElement {
  const { isTeacher } = useCurrentUser();
  const { data } = pagedApi.useListMyBookingPagesInfiniteQuery({ period: 'upcoming' });
  pagedApi.endpoints.listMyWaitlistPages.useInfiniteQuerySubscription(undefined);
  const calendarEntries = useAppSelector((state) => state.calendar.entries);
  const bookings = data?.pages[0]?.items ?? [];
  const classIds = new Set([...bookings, ...calendarEntries].map(({ classId }) => classId));
  return (
    <>
      {isTeacher && <TeacherHubSubscription />}
      {Array.from(classIds, (classId) => (
        <ClassSubscription key={classId} classId={classId} />
      ))}
    </>
  );
}
