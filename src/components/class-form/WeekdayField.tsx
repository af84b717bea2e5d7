import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { ErrorText } from '../common/ErrorText';
import { Column, Row } from '../common/Layout';
import { formatWeekday, WEEKDAYS } from '../series/seriesDates';
import type { FieldBinding } from './useClassField';

export function WeekdayField({ value, onChange, error }: FieldBinding<number[]>): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label">On these days</AppText>
      <Row gap="sm" wrap>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <ChoiceChip
              key={weekday}
              label={formatWeekday(weekday, 'shortWeekday')}
              accessibilityLabel={formatWeekday(weekday, 'weekday')}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((day) => day !== weekday) : [...value, weekday])
              }
            />
          );
        })}
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}
