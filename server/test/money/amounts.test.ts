import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  currencySchema,
  formatDecimalAmount,
  parseDecimalAmount,
} from '../../src/money/currencies.js';
import { findAmountError } from '../../src/money/payment-methods.js';
import { formatPaypalAmount, PAYPAL_CURRENCIES } from '../../src/money/paypal-amounts.js';
import {
  convertFromStripeAmount,
  convertToStripeAmount,
  STRIPE_CURRENCIES,
} from '../../src/money/stripe-amounts.js';

describe('provider amounts', () => {
  it.each([
    [1800, 'EUR', 1800],
    [2500, 'JPY', 2500],
    [2500, 'ISK', 250_000],
    [2_000_000, 'MGA', 20_000],
    [15_000_000, 'IDR', 15_000_000],
    [5500, 'KWD', 5500],
  ])('converts %i %s to the Stripe amount %i and back', (amountMinor, currency, stripeAmount) => {
    expect(convertToStripeAmount({ amountMinor, currency })).toBe(stripeAmount);
    expect(convertFromStripeAmount(stripeAmount, currency.toLowerCase())).toEqual({
      amountMinor,
      currency,
    });
  });

  it.each([
    [1999, 'EUR', '19.99'],
    [5, 'USD', '0.05'],
    [2500, 'JPY', '2500'],
    [450_000, 'HUF', '4500'],
  ])('formats %i %s for PayPal as %s', (amountMinor, currency, expectedText) => {
    expect(formatPaypalAmount({ amountMinor, currency })).toBe(expectedText);
  });

  it('parses every formatted amount back to itself', () => {
    const amounts = fc.integer({ min: 0, max: 999_999_999_999 });
    const currencies = fc.constantFrom('JPY', 'EUR', 'KWD');

    fc.assert(
      fc.property(amounts, currencies, (amountMinor, currency) => {
        const text = formatDecimalAmount({ amountMinor, currency });
        expect(parseDecimalAmount(text, currency)).toBe(amountMinor);
      }),
      { seed: 1 },
    );
  });

  it('lists only ISO 4217 currencies for the providers', () => {
    const currencies = [...STRIPE_CURRENCIES, ...PAYPAL_CURRENCIES];

    expect(currencies.filter((code) => !currencySchema.safeParse(code).success)).toEqual([]);
  });

  it.each([
    ['card', 50, 'EUR', null],
    ['card', 49, 'EUR', 'card_amount_unsupported'],
    ['card', 100_000_000, 'EUR', 'card_amount_unsupported'],
    ['card', 100_000_000, 'IDR', null],
    ['card', 2_000_050, 'MGA', 'card_amount_unsupported'],
    ['card', 5505, 'KWD', 'card_amount_unsupported'],
    ['card', 50_000, 'UGX', 'card_currency_unsupported'],
    ['paypal', 450_050, 'HUF', 'paypal_amount_unsupported'],
    ['paypal', 5000, 'BRL', 'paypal_currency_unsupported'],
    ['cash', 1, 'UGX', null],
  ])('checks %s for %i %s with the result %s', (method, amountMinor, currency, expectedError) => {
    expect(findAmountError(method, { amountMinor, currency })).toBe(expectedError);
  });
});
