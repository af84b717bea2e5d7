import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { OccurrenceList } from '../../services/api/generatedApi';
import { useTheme } from '../../theme/theme';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import type { QueryStatus } from '../common/QueryPlaceholder';
import { DateCheckbox } from './DateCheckbox';

interface OccurrencePickerProps {
  query: QueryStatus & { data?: OccurrenceList };
  excludedDates: string[];
  onChange: (excludedDates: string[]) => void;
}

/** The previous dates stay in view while new ones load, so that the form's height is stable. */
export function OccurrencePicker({
  query,
  excludedDates,
  onChange,
}: OccurrencePickerProps): ReactElement {
  const { colors } = useTheme();
  if (query.error && !query.isFetching) {
    return (
      <Column gap="sm">
        <Notice
          tone="danger"
          title="We can’t list the dates"
          message={getErrorMessage(query.error)}
        />
        {query.error.code !== 'validation_failed' && (
          <LabelButton label="Try again" variant="tint" size="compact" onPress={query.refetch} />
        )}
      </Column>
    );
  }
  if (!query.data) return <ActivityIndicator aria-label="Loading dates" color={colors.brand} />;

  const { items } = query.data;
  const dates = items.filter(({ startsAt }) => startsAt !== null).map(({ date }) => date);
  const skippedDates = items.filter(({ startsAt }) => startsAt === null).map(({ date }) => date);
  const classCount = dates.filter((date) => !excludedDates.includes(date)).length;

  function toggleDate(date: string): void {
    const otherDates = excludedDates.filter((excludedDate) => excludedDate !== date);
    onChange(excludedDates.includes(date) ? otherDates : [...otherDates, date]);
  }

  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <AppText variant="label">{formatCount(classCount, 'class', 'classes')}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {dates.length > 0 ? 'Tap a date to remove it' : 'Choose a later end date'}
        </AppText>
      </Row>
      <Row gap="sm" wrap>
        {dates.map((date) => (
          <DateCheckbox
            key={date}
            date={date}
            isChecked={!excludedDates.includes(date)}
            onPress={() => toggleDate(date)}
          />
        ))}
      </Row>
      {skippedDates.map((date) => (
        <Notice
          key={date}
          tone="warning"
          title={`No class on ${formatCalendarDate(date, 'shortDate')}`}
          message="The clocks skip this start time on that day."
        />
      ))}
    </Column>
  );
}
