import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { formatDuration } from '../../utils/dateFormat';
import { TIME_ZONE_OPTIONS } from '../../utils/timeZones';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow } from '../form/FieldRow';
import { PickerField } from '../form/PickerField';
import { SearchSelectField } from '../form/SearchSelectField';
import { useClassField } from './useClassField';

function createRange(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

const DURATIONS_MIN = [
  ...createRange(15, 2 * minutesInHour, 5),
  ...createRange(2.5 * minutesInHour, 12 * minutesInHour, minutesInHour / 2),
  ...createRange(minutesInDay, 14 * minutesInDay, minutesInDay / 2),
];

export function ScheduleFields(): ReactElement {
  const date = useClassField('date');
  const time = useClassField('time');
  const timeZone = useClassField('timeZone');
  const isTimeZoneSelected = useClassField('isTimeZoneSelected');
  const duration = useClassField('durationMin');
  const durationOptions = Array.from(new Set([...DURATIONS_MIN, duration.value]), (value) => ({
    value,
    label: formatDuration(value),
  }));

  function selectTimeZone(value: string): void {
    timeZone.onChange(value);
    isTimeZoneSelected.onChange(true);
  }

  return (
    <Section title="When">
      <Card gap="xl">
        <FieldRow>
          <DateTimeField label="Start date" mode="date" {...date} />
          <DateTimeField label="Start time" mode="time" {...time} />
        </FieldRow>
        <FieldRow>
          <SearchSelectField
            label="Time zone"
            options={TIME_ZONE_OPTIONS}
            {...timeZone}
            onChange={selectTimeZone}
          />
          <PickerField label="Duration" options={durationOptions} {...duration} />
        </FieldRow>
      </Card>
    </Section>
  );
}
