import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { ClassSummary, ListClassesApiArg } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { spacing } from '../../theme/metrics';
import { formatCalendarDate, getDeviceDate, getRelativeDayName } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { PagedList } from '../common/PagedList';
import { ClassListItem } from './ClassListItem';

type DayListItem =
  { type: 'day'; id: string } | { type: 'class'; id: string; yogaClass: ClassSummary };

/** Days are the device's, so that classes in different zones stay in start order. */
function insertDayHeadings(classes: ClassSummary[]): DayListItem[] {
  const items: DayListItem[] = [];
  let currentDate = '';
  for (const yogaClass of classes) {
    const date = getDeviceDate(yogaClass.startsAt);
    if (date > currentDate) {
      items.push({ type: 'day', id: date });
      currentDate = date;
    }
    items.push({ type: 'class', id: yogaClass.id, yogaClass });
  }
  return items;
}

function DayHeading({ date }: { date: string }): ReactElement {
  const dayName = getRelativeDayName(date);
  return (
    <Row role="heading" accessible gap="sm" align="baseline" style={styles.heading}>
      <AppText variant="title">{dayName ?? formatCalendarDate(date, 'weekday')}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {formatCalendarDate(date, dayName ? 'mediumDate' : 'dayAndMonth')}
      </AppText>
    </Row>
  );
}

function renderItem({ item }: { item: DayListItem }): ReactElement {
  return item.type === 'day' ? (
    <DayHeading date={item.id} />
  ) : (
    <ClassListItem yogaClass={item.yogaClass} variant="day" />
  );
}

interface ClassesByDayListProps {
  queryArgs: ListClassesApiArg;
  emptyState: ReactElement;
}

export function ClassesByDayList({ queryArgs, emptyState }: ClassesByDayListProps): ReactElement {
  const query = pagedApi.useListClassPagesInfiniteQuery(queryArgs);
  // The rows of the previous search text stay, dimmed, so that typing does not flash a skeleton.
  const isOutdated = query.isFetching && !query.currentData && query.data !== undefined;
  const classes = usePagedItems(isOutdated ? { currentData: query.data } : query);
  const items = useMemo(() => classes && insertDayHeadings(classes), [classes]);
  const listRef = useRef<FlashListRef<DayListItem>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [queryArgs.searchText]);

  return (
    <View aria-busy={isOutdated} style={[styles.list, isOutdated && styles.outdated]}>
      <PagedList
        ref={listRef}
        query={query}
        items={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        emptyState={emptyState}
        errorTitle="We couldn’t load classes"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  outdated: { opacity: 0.6 },
  heading: { paddingTop: spacing.xs },
});
