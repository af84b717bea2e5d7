import type { ReactElement } from 'react';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import { RatingSummaryCard } from '../components/reviews/RatingSummaryCard';
import { ReviewListItem } from '../components/reviews/ReviewListItem';
import { usePagedItems } from '../hooks/usePagedItems';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetTeacherQuery } from '../services/api/generatedApi';
import { pagedApi } from '../services/api/pagedApi';

export function ReviewsScreen({ route }: MainScreenProps<'Reviews'>): ReactElement {
  const { teacherId } = route.params;
  const teacherQuery = useGetTeacherQuery({ teacherId });
  const teacher = teacherQuery.currentData;
  const query = pagedApi.useListReviewPagesInfiniteQuery({ teacherId });
  const reviews = usePagedItems(query);
  return (
    <Screen>
      <StackHeader title="Reviews" />
      <OfflineBanner />
      <PagedList
        query={query}
        relatedQuery={teacherQuery}
        items={reviews}
        renderItem={({ item }) => <ReviewListItem review={item} teacher={teacher} />}
        header={teacher && <RatingSummaryCard teacher={teacher} />}
        emptyState={
          <StateView
            illustration="lotus"
            title="No reviews yet"
            message="After a class, students can review it from Past in My Yoga Space."
          />
        }
        errorTitle="We couldn’t load the reviews"
      />
    </Screen>
  );
}
