import type { ClassSummary } from '../classes/class-summary.js';
import { formatMoney } from '../money/currencies.js';

export const LABEL_BY_FORMAT = { in_person: 'In person', online: 'Online', retreat: 'Retreat' };

/** "Sat 12 Jun, 08:00 CEST", in the class's zone. */
export function formatShortStart({ startsAt, timeZone }: ClassSummary): string {
  return startsAt.toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
}

export function formatPrice({ priceMinor, currency }: ClassSummary): string {
  return priceMinor === 0 ? 'Free' : formatMoney({ amountMinor: priceMinor, currency });
}

/** "Lisbon · 18.00 EUR" */
export function formatLocationAndPrice(yogaClass: ClassSummary): string {
  return `${yogaClass.city ?? LABEL_BY_FORMAT[yogaClass.format]} · ${formatPrice(yogaClass)}`;
}
