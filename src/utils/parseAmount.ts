import { convertToAsciiDigits } from './asciiDigits';
import { getDeviceLocale } from './deviceLocale';
import { getNumberFormatter } from './intlFormatters';
import { getCurrencyExponent } from './money';

const MAX_DIGIT_COUNT = 12;
/** `1200`, `1,200`, `1.200.000` or the Indian `12,00,000`. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])(\d{2,3}\2)*\d{3})$/;
/** `1,200` or `5.500`: the separator could be either kind. */
const LOCALE_DEPENDENT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

type AmountResult =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

/** Leaves ASCII digits, `.` and `,`. Spaces and apostrophes only ever group digits. */
function normalizeNumberText(text: string): string {
  return convertToAsciiDigits(text)
    .replace(/[\s'’٬]/g, '')
    .replace('٫', '.');
}

/** The role of the last separator in `text`. */
function getSeparatorRole(text: string, separator: string): 'decimal' | 'group' | 'ambiguous' {
  if (text.indexOf(separator) !== text.lastIndexOf(separator)) return 'group';
  if (!LOCALE_DEPENDENT_PATTERN.test(text)) return 'decimal';

  const localeSample = normalizeNumberText(getNumberFormatter(getDeviceLocale()).format(10_000.5));
  if (localeSample.endsWith(`${separator}5`)) return 'decimal';
  return localeSample.includes(separator) ? 'group' : 'ambiguous';
}

/** Reads an amount as people type it, with no floating-point arithmetic. */
export function parseAmount(input: string, currency: string): AmountResult {
  const text = normalizeNumberText(input)
    .toUpperCase()
    .replace(currency, '')
    .replace(/^[$£¥฿₠-₿]|[$£¥฿₠-₿]$/, '');
  const separator = /([.,])\d*$/.exec(text)?.[1];
  const role = separator && getSeparatorRole(text, separator);
  if (role === 'ambiguous') {
    return { error: `“${text}” can be read two ways. Leave out the thousands separator.` };
  }

  const [integer = '', fraction = ''] =
    separator && role === 'decimal' ? text.split(separator) : [text];
  if (!INTEGER_PATTERN.test(integer) || integer + fraction === '') {
    return { error: 'Enter an amount, such as 18' };
  }

  const exponent = getCurrencyExponent(currency);
  if (fraction.length > exponent && !/^00?$/.test(fraction)) {
    return {
      error: `${currency} amounts have ${exponent === 0 ? 'no' : `at most ${exponent}`} decimals`,
    };
  }

  const digits = integer.replace(/[.,]/g, '') + fraction.padEnd(exponent, '0').slice(0, exponent);
  if (digits.length > MAX_DIGIT_COUNT) return { error: 'This amount is too large' };
  return { amountMinor: Number(digits) };
}
