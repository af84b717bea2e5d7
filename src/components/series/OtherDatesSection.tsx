import { useState, type ReactElement } from 'react';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassSummary } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { formatClassTime } from '../../utils/classTime';
import { formatInstant } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import { getSeatTag } from '../classes/seatTag';
import { LabelButton } from '../common/LabelButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

function DateRow({ yogaClass }: { yogaClass: ClassSummary }): ReactElement {
  const navigation = useMainNavigation();
  return (
    <ListRow
      icon="calendar-clear-outline"
      title={formatInstant(yogaClass.startsAt, 'mediumDate', yogaClass.timeZone)}
      description={joinDetails(formatClassTime(yogaClass), getSeatTag(yogaClass)?.label)}
      onPress={() => navigation.push('ClassDetail', { classId: yogaClass.id })}
    />
  );
}

interface OtherDatesSectionProps {
  classId: string;
  seriesId: string;
}

export function OtherDatesSection({
  classId,
  seriesId,
}: OtherDatesSectionProps): ReactElement | null {
  const query = pagedApi.useListSeriesClassPagesInfiniteQuery({ seriesId });
  const classes = usePagedItems(query)?.filter(({ id }) => id !== classId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (classes?.length === 0) return null;

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (query.hasNextPage) void query.fetchNextPage();
  }

  return (
    <Section title="Other dates">
      <ListCard>
        {classes?.slice(0, rowCount).map((yogaClass) => (
          <DateRow key={yogaClass.id} yogaClass={yogaClass} />
        ))}
        {classes && (classes.length > rowCount || query.hasNextPage) && (
          <LabelButton
            label="Show more dates"
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={showMoreRows}
          />
        )}
        {!classes && (
          <LabelButton
            label={query.isFetching ? 'Loading dates' : 'Reload dates'}
            icon="refresh"
            variant="text"
            isLoading={query.isFetching}
            onPress={query.refetch}
          />
        )}
      </ListCard>
    </Section>
  );
}
