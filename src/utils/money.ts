import { data as currencies } from 'currency-codes';
import { getDeviceLocale } from './deviceLocale';
import { getNumberFormatter } from './intlFormatters';

const EXPONENT_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));
/** For a currency that the server knows and this build does not. */
const DEFAULT_EXPONENT = 2;
const MIN_SHORTENED_AMOUNT_MINOR = 1_000_000;
/** Funds, metals and test codes: in ISO 4217, but nobody pays in them. */
const NON_TENDER_CODE_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

export const CURRENCY_OPTIONS = currencies
  .filter(({ code }) => !NON_TENDER_CODE_PATTERN.test(code))
  .map(({ code, currency }) => ({ value: code, label: code, description: currency }));

/** The ISO 4217 exponent. `Intl` reports another one for HUF, IDR and COP. */
export function getCurrencyExponent(currency: string): number {
  return EXPONENT_BY_CURRENCY.get(currency) ?? DEFAULT_EXPONENT;
}

function formatMajorUnits(
  amountMinor: number,
  currency: string,
  options: Intl.NumberFormatOptions,
): string {
  const exponent = getCurrencyExponent(currency);
  return getNumberFormatter(getDeviceLocale(), {
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
    ...options,
  }).format(amountMinor / 10 ** exponent);
}

/** "€18" or "€18.50" */
export function formatShortAmount(amountMinor: number, currency: string): string {
  const isWhole = amountMinor % 10 ** getCurrencyExponent(currency) === 0;
  return formatMajorUnits(amountMinor, currency, {
    style: 'currency',
    currency,
    ...(isWhole && { minimumFractionDigits: 0 }),
  });
}

/** "€18.00", but "IDR 150,000" */
export function formatMinorAmount(amountMinor: number, currency: string): string {
  if (amountMinor >= MIN_SHORTENED_AMOUNT_MINOR) return formatShortAmount(amountMinor, currency);
  return formatMajorUnits(amountMinor, currency, { style: 'currency', currency });
}

/** "Free", "€18" or "€18.50" */
export function formatPrice(priceMinor: number, currency: string): string {
  return priceMinor === 0 ? 'Free' : formatShortAmount(priceMinor, currency);
}

/** "Free" or "€18.00" */
export function formatTotal(amountMinor: number, currency: string): string {
  return amountMinor === 0 ? 'Free' : formatMinorAmount(amountMinor, currency);
}

/** The text of an amount field, which `parseAmount` reads back: "18.00" or "18,00". */
export function formatAmountInput(amountMinor: number, currency: string): string {
  return formatMajorUnits(amountMinor, currency, { useGrouping: false });
}
