import { getClassDate, type ClassStart } from '../classes/wall-time.js';
import type { Database } from '../database/queries.js';
import { PAYMENT_METHODS } from '../money/payment-methods.js';
import { listClassEarnings, type ClassEarningsRow } from './earnings-repository.js';
import type { EarningsTotals, MonthEarnings, MonthRange } from './earnings-schemas.js';

/** Adds the class's date and month in its own zone, and drops the rows outside the range. */
export function selectRowsInRange<Row extends ClassStart>(
  rows: Row[],
  { firstMonth, lastMonth }: MonthRange,
): (Row & { date: string; month: string })[] {
  // The rows of a class share a start, and the zone conversion is most of the cost of a row.
  const dateByStart = new Map<string, string>();
  return rows.flatMap((row) => {
    const startKey = `${row.startsAt.getTime()} ${row.timeZone}`;
    const date = dateByStart.get(startKey) ?? getClassDate(row).toString();
    dateByStart.set(startKey, date);
    const month = date.slice(0, 'yyyy-MM'.length);
    return month < firstMonth || month > lastMonth ? [] : [{ date, month, ...row }];
  });
}

function sumTotals(rows: EarningsTotals[]): EarningsTotals {
  const sumField = (name: keyof EarningsTotals): number =>
    rows.reduce((sum, row) => sum + row[name], 0);
  return {
    receivedMinor: sumField('receivedMinor'),
    refundedMinor: sumField('refundedMinor'),
    refundDueMinor: sumField('refundDueMinor'),
    manualRefundDueMinor: sumField('manualRefundDueMinor'),
    netMinor: sumField('netMinor'),
    cashToCollectMinor: sumField('cashToCollectMinor'),
  };
}

function sumByMethod(rows: ClassEarningsRow[]): MonthEarnings['methods'] {
  return PAYMENT_METHODS.flatMap((paymentMethod) => {
    const methodRows = rows.filter((row) => row.paymentMethod === paymentMethod);
    return methodRows.length > 0 ? [{ paymentMethod, totals: sumTotals(methodRows) }] : [];
  });
}

function sortDistinct(values: string[]): string[] {
  return [...new Set(values)].sort();
}

/** Sorted by month, then by currency. A month with no money has no item. */
export async function listMonthEarnings(
  database: Database,
  teacherId: string,
  range: MonthRange,
): Promise<MonthEarnings[]> {
  const rows = selectRowsInRange(await listClassEarnings(database, teacherId, range), range);
  return sortDistinct(rows.map((row) => row.month)).flatMap((month) => {
    const monthRows = rows.filter((row) => row.month === month);
    return sortDistinct(monthRows.map((row) => row.currency)).map((currency) => {
      const currencyRows = monthRows.filter((row) => row.currency === currency);
      return {
        month,
        currency,
        totals: sumTotals(currencyRows),
        methods: sumByMethod(currencyRows),
      };
    });
  });
}
