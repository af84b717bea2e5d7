import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/queries.js';
import { formatDecimalAmount } from '../money/currencies.js';
import { listBookingEarnings } from './earnings-repository.js';
import type { EarningsCsvQuery } from './earnings-schemas.js';
import { selectRowsInRange } from './earnings-service.js';

const LABEL_BY_METHOD = { card: 'Card', paypal: 'PayPal', cash: 'Cash' };

const HEADER_BY_FIELD = {
  date: 'Date',
  classTitle: 'Class',
  studentName: 'Student',
  methodLabel: 'Method',
  currency: 'Currency',
  receivedMinor: 'Received',
  refundedMinor: 'Refunded',
  refundDueMinor: 'Refund due',
  netMinor: 'After refunds',
  cashToCollectMinor: 'Cash to collect',
  bookingId: 'Booking',
};

export async function buildEarningsCsv(
  database: Database,
  teacherId: string,
  { decimalSeparator, ...range }: EarningsCsvQuery,
): Promise<string> {
  const rows = selectRowsInRange(await listBookingEarnings(database, teacherId, range), range);
  const records = rows.map((row) => {
    const formatAmount = (amountMinor: number): string =>
      formatDecimalAmount({ amountMinor, currency: row.currency }).replace('.', decimalSeparator);
    return {
      date: row.date,
      classTitle: row.classTitle,
      studentName: row.studentName,
      methodLabel: LABEL_BY_METHOD[row.paymentMethod],
      currency: row.currency,
      receivedMinor: formatAmount(row.receivedMinor),
      refundedMinor: formatAmount(row.refundedMinor),
      refundDueMinor: formatAmount(row.refundDueMinor),
      netMinor: formatAmount(row.netMinor),
      cashToCollectMinor: formatAmount(row.cashToCollectMinor),
      bookingId: row.bookingId,
    };
  });
  return stringify(records, {
    header: true,
    columns: HEADER_BY_FIELD,
    // Excel assumes a legacy encoding without the BOM, and splits at its locale's list separator.
    bom: true,
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    // A spreadsheet can split at both separators, which would start a cell inside a name.
    quoted: true,
    escape_formulas: true,
  });
}
