import { daysInWeek } from 'date-fns/constants';
import type { DateRange } from '../../types/classFilters';
import type { SelectOption } from '../../types/selection';
import { EMPTY_FILTERS } from '../../utils/classFilters';
import { formatCalendarDate } from '../../utils/dateFormat';
import { addCalendarDays } from '../../utils/wallTime';

const SELECTABLE_DAY_COUNT = 14;
const ALL_DATES_OPTION = { label: 'All', value: EMPTY_FILTERS.dates };

/** The cells of Discover's day selector. */
export function listDayOptions(today: string): SelectOption<DateRange>[] {
  const dayOptions = Array.from({ length: SELECTABLE_DAY_COUNT }, (_, dayOffset) => {
    const date = addCalendarDays(today, dayOffset);
    const label = date === today ? 'Today' : formatCalendarDate(date, 'shortWeekday');
    return { label, value: { from: date, to: date } };
  });
  return [ALL_DATES_OPTION, ...dayOptions];
}

/** The map's date chips. The week is the next 7 days, whichever day the locale's week starts on. */
export function listPeriodOptions(today: string): SelectOption<DateRange>[] {
  return [
    ALL_DATES_OPTION,
    { label: 'Today', value: { from: today, to: today } },
    { label: 'This week', value: { from: today, to: addCalendarDays(today, daysInWeek - 1) } },
  ];
}
