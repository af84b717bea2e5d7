import currencyCodes from 'currency-codes';
import { z } from 'zod';

/** Twelve digits hold a retreat priced in IDR, and keep every sum a safe integer. */
const MAX_AMOUNT_MINOR = 999_999_999_999;

const EXPONENT_BY_CURRENCY = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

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
