import { formatDecimalAmount, parseDecimalAmount, type Money } from './currencies.js';

/** Without BRL, CNY and MYR, which only domestic accounts can receive. */
export const PAYPAL_CURRENCIES = new Set(
  'AUD CAD CHF CZK DKK EUR GBP HKD HUF ILS JPY MXN NOK NZD PHP PLN SEK SGD THB TWD USD'.split(' '),
);

/** ISO 4217 gives these two decimals, but PayPal accepts none. */
const WHOLE_UNIT_CURRENCIES = ['HUF', 'TWD'];

export function formatPaypalAmount(money: Money): string {
  const text = formatDecimalAmount(money);
  return WHOLE_UNIT_CURRENCIES.includes(money.currency) ? text.replace(/\.\d+$/, '') : text;
}

export function isPaypalAmountSupported(money: Money): boolean {
  return parseDecimalAmount(formatPaypalAmount(money), money.currency) === money.amountMinor;
}
