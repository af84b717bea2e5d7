import currencyCodes from 'currency-codes';
import { z } from 'zod';

/** Twelve digits hold a retreat priced in IDR, and keep every sum a safe integer. */
const MAX_AMOUNT_MINOR = 999_999_999_999;

const EXPONENT_BY_CURRENCY = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export interface Money {
  amountMinor: number;
  currency: string;
}

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((currency) => EXPONENT_BY_CURRENCY.has(currency), 'invalid');

export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

/** The ISO 4217 exponent. `Intl` reports another one for HUF, IDR and COP. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CURRENCY.get(currency);
  if (exponent === undefined) throw new Error(`currency (${currency}) is not in ISO 4217`);
  return exponent;
}

/** Returns major units as a decimal string with every ISO 4217 digit, such as `18.00`. */
export function formatDecimalAmount({ amountMinor, currency }: Money): string {
  const exponent = getCurrencyExponent(currency);
  if (exponent === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** The inverse of `formatDecimalAmount`. Trailing zeros may be omitted. */
export function parseDecimalAmount(text: string, currency: string): number {
  const exponent = getCurrencyExponent(currency);
  const [wholeDigits = '', fractionDigits = ''] = text.split('.');
  return Number(wholeDigits + fractionDigits.padEnd(exponent, '0').slice(0, exponent));
}

/** For text that the server writes, where the reader's locale is unknown: `18.00 EUR`. */
export function formatMoney(money: Money): string {
  return `${formatDecimalAmount(money)} ${money.currency}`;
}
