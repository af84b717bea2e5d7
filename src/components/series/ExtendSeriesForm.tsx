import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useExtendSeriesMutation,
  usePreviewSeriesExtensionQuery,
  type Series,
} from '../../services/api/generatedApi';
import { formatCalendarDate, getDeviceDate } from '../../utils/dateFormat';
import { addCalendarDays } from '../../utils/wallTime';
import { Card } from '../common/Card';
import { LabelButton } from '../common/LabelButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScrollContent } from '../common/ScrollContent';
import { StickyFooter } from '../common/StickyFooter';
import { showErrorToast, showToast } from '../common/Toast';
import { DateTimeField } from '../form/DateTimeField';
import { OccurrencePicker } from './OccurrencePicker';
import { formatWeekday, getDefaultEndDate } from './seriesDates';

function describeRecurrence({ weekdays, intervalWeeks }: Series): string {
  const dayNames = weekdays.map((weekday) => formatWeekday(weekday, 'weekday')).join(', ');
  return `${intervalWeeks === 1 ? 'Weekly' : 'Every 2 weeks'} on ${dayNames}`;
}

function getInitialEndDate({ endDate }: Series): string {
  const today = getDeviceDate();
  return getDefaultEndDate(endDate < today ? today : addCalendarDays(endDate, 1));
}

interface ExtendSeriesFormProps {
  series: Series;
  onExtended: () => void;
}

export function ExtendSeriesForm({ series, onExtended }: ExtendSeriesFormProps): ReactElement {
  const isOnline = useIsOnline();
  const [endDate, setEndDate] = useState(() => getInitialEndDate(series));
  const [excludedDates, setExcludedDates] = useState<string[]>([]);
  const query = usePreviewSeriesExtensionQuery({ seriesId: series.id, endDate });
  const [extendSeries, { isLoading }] = useExtendSeriesMutation();
  const hasNewDates = query.currentData?.items.some(
    ({ date, startsAt }) => startsAt !== null && !excludedDates.includes(date),
  );

  async function submitDates(): Promise<void> {
    const { error } = await extendSeries({
      seriesId: series.id,
      dateSelection: { endDate, excludedDates },
    });
    if (error) {
      showErrorToast('We couldn’t add the dates', error);
      return;
    }
    onExtended();
    showToast('success', 'Series extended');
  }

  return (
    <>
      <OfflineBanner detail="Connect to add dates." />
      <ScrollContent gap="md">
        <ListCard>
          <ListRow
            icon="repeat"
            title={describeRecurrence(series)}
            description={`Until ${formatCalendarDate(series.endDate, 'longDate')}`}
          />
        </ListCard>
        <Card gap="xl">
          <DateTimeField
            label="New end date"
            mode="date"
            hint="Up to 26 more weeks. New classes copy the details of the last one."
            value={endDate}
            onChange={setEndDate}
          />
          <OccurrencePicker
            query={query}
            excludedDates={excludedDates}
            onChange={setExcludedDates}
          />
        </Card>
      </ScrollContent>
      <StickyFooter>
        <LabelButton
          label="Publish new dates"
          isLoading={isLoading}
          isDisabled={!isOnline || !hasNewDates}
          onPress={submitDates}
        />
      </StickyFooter>
    </>
  );
}
