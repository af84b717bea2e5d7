import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePreviewSeriesQuery, type NewSeries } from '../../services/api/generatedApi';
import { convertToInstant } from '../../utils/wallTime';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { DateTimeField } from '../form/DateTimeField';
import { OccurrencePicker } from '../series/OccurrencePicker';
import type { ClassFormValues } from './classFormSchema';
import { convertToNewSeries } from './classFormValues';
import { useClassField } from './useClassField';
import { WeekdayField } from './WeekdayField';

const INTERVAL_OPTIONS = [
  { value: null, label: 'Once' },
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Every 2 weeks' },
];

function SeriesFields({ series }: { series: NewSeries }): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  const [date, time, timeZone] = useWatch({ control, name: ['date', 'time', 'timeZone'] });
  const weekdaysField = useClassField('weekdays');
  const endDateField = useClassField('endDate');
  const excludedDates = useClassField('excludedDates');
  const { weekdays, intervalWeeks, endDate } = series;
  const startsAt = convertToInstant({ date, time }, timeZone)?.toISOString();
  const query = usePreviewSeriesQuery(
    startsAt && weekdays.length > 0
      ? { startsAt, timeZone, weekdays, intervalWeeks, endDate }
      : skipToken,
  );
  return (
    <>
      <WeekdayField {...weekdaysField} value={weekdays} />
      <DateTimeField
        label="End date"
        mode="date"
        hint="Up to 26 weeks. You can extend the series later."
        {...endDateField}
        value={endDate}
      />
      {!query.isUninitialized && (
        <OccurrencePicker
          query={query}
          excludedDates={excludedDates.value}
          onChange={excludedDates.onChange}
        />
      )}
    </>
  );
}

export function RepeatFields(): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  const { value, onChange } = useClassField('intervalWeeks');
  const series = useWatch({ control, compute: convertToNewSeries });
  return (
    <Section title="Repeat">
      <Card gap="xl">
        <SegmentedControl options={INTERVAL_OPTIONS} value={value} onChange={onChange} />
        {series && <SeriesFields series={series} />}
      </Card>
    </Section>
  );
}
