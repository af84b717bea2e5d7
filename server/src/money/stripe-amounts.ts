import { getCurrencyExponent, type Money } from './currencies.js';

/** Stripe's presentment currencies, without UGX, whose unit Stripe documents in two ways. */
export const STRIPE_CURRENCIES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BWP BYN BZD CAD
   CDF CHF CLP CNY COP CRC CVE CZK DJF DKK DOP DZD EGP ETB EUR FJD FKP GBP GEL GIP GMD GNF GTQ GYD
   HKD HNL HTG HUF IDR ILS INR ISK JMD JOD JPY KES KGS KHR KMF KRW KWD KYD KZT LAK LBP LKR LRD LSL
   MAD MDL MGA MKD MMK MNT MOP MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP
   PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SEK SGD SHP SLE SOS SRD SZL THB TJS TND TOP TRY TTD
   TWD TZS UAH USD UYU UZS VND VUV WST XAF XCD XOF XPF YER ZAR ZMW`.split(/\s+/),
);

/** Where Stripe's unit differs from the ISO 4217 minor unit. */
const EXPONENT_BY_CURRENCY: Record<string, number> = { ISK: 2, MGA: 0 };

const MIN_AMOUNT_BY_CURRENCY: Record<string, number> = {
  AUD: 50,
  CAD: 50,
  CHF: 50,
  CZK: 1500,
  EUR: 50,
  GBP: 30,
  HUF: 17_500,
  JPY: 50,
  MXN: 1000,
  NOK: 300,
  PLN: 200,
  SEK: 300,
  THB: 1000,
  USD: 50,
};
const DEFAULT_MAX_AMOUNT = 99_999_999;
const MAX_AMOUNT_BY_CURRENCY: Record<string, number> = { IDR: 999_999_999_999, INR: 999_999_999 };

function getStripeExponent(currency: string): number {
  return EXPONENT_BY_CURRENCY[currency] ?? getCurrencyExponent(currency);
}

export function convertToStripeAmount({ amountMinor, currency }: Money): number {
  return (amountMinor * 10 ** getStripeExponent(currency)) / 10 ** getCurrencyExponent(currency);
}

/** `stripeCurrency` is in lower case, as Stripe reports it. */
export function convertFromStripeAmount(stripeAmount: number, stripeCurrency: string): Money {
  const currency = stripeCurrency.toUpperCase();
  const amountMinor =
    (stripeAmount * 10 ** getCurrencyExponent(currency)) / 10 ** getStripeExponent(currency);
  return { amountMinor, currency };
}

export function isStripeAmountSupported(money: Money): boolean {
  const stripeAmount = convertToStripeAmount(money);
  // Stripe requires the last digit of a three-decimal amount to be 0.
  const increment = getStripeExponent(money.currency) === 3 ? 10 : 1;
  return (
    stripeAmount % increment === 0 &&
    stripeAmount >= (MIN_AMOUNT_BY_CURRENCY[money.currency] ?? 1) &&
    stripeAmount <= (MAX_AMOUNT_BY_CURRENCY[money.currency] ?? DEFAULT_MAX_AMOUNT)
  );
}
