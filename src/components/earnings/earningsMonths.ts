import { addMonths, lightFormat, parseISO } from 'date-fns';

const CHART_MONTH_COUNT = 6;

/** Returns the `yyyy-MM` month that is `monthOffset` months after `date`. */
export function getOffsetMonth(date: string, monthOffset: number): string {
  return lightFormat(addMonths(parseISO(date), monthOffset), 'yyyy-MM');
}

export interface ChartMonth {
  month: string;
  monthOffset: number;
}

interface ChartRange {
  firstMonth: string;
  lastMonth: string;
  months: ChartMonth[];
}

/** The chart shows the months in pages. One page ends with the current month. */
export function getChartRange(today: string, selectedOffset: number): ChartRange {
  const lastOffset = Math.ceil(selectedOffset / CHART_MONTH_COUNT) * CHART_MONTH_COUNT;
  const firstOffset = lastOffset - CHART_MONTH_COUNT + 1;
  return {
    firstMonth: getOffsetMonth(today, firstOffset),
    lastMonth: getOffsetMonth(today, lastOffset),
    months: Array.from({ length: CHART_MONTH_COUNT }, (_, index) => ({
      month: getOffsetMonth(today, firstOffset + index),
      monthOffset: firstOffset + index,
    })),
  };
}
