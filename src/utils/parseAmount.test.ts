import { setDeviceLocale } from '../../test/support/deviceLocale';
import { formatAmountInput } from './money';
import { parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['18', 'EUR', 1800],
    ['18.5', 'EUR', 1850],
    ['18,50', 'EUR', 1850],
    ['1.200,50', 'EUR', 120_050],
    ['1,200.50', 'EUR', 120_050],
    ['1 200,50', 'EUR', 120_050],
    ["1'200.50", 'CHF', 120_050],
    [' €18 ', 'EUR', 1800],
    ['18 eur', 'EUR', 1800],
    ['.5', 'EUR', 50],
    ['0', 'EUR', 0],
    ['1.15', 'EUR', 115],
    ['15.000.000', 'IDR', 1_500_000_000],
    ['12,00,000', 'INR', 120_000_000],
    ['2500.00', 'JPY', 2500],
    ['２５００', 'JPY', 2500],
    ['١٨٫٥', 'AED', 1850],
  ])('reads %j %s as %d', (text, currency, expectedAmountMinor) => {
    expect(parseAmount(text, currency)).toEqual({ amountMinor: expectedAmountMinor });
  });

  it.each([
    ['en-GB', '1,200', 'JPY', 1200],
    ['de-DE', '1.200', 'JPY', 1200],
    ['en-GB', '5.500', 'KWD', 5500],
    ['de-DE', '5.500', 'KWD', 5_500_000],
  ])('with the locale %s, reads %j %s as %d', (locale, text, currency, expectedAmountMinor) => {
    setDeviceLocale({ locale });

    expect(parseAmount(text, currency)).toEqual({ amountMinor: expectedAmountMinor });
  });

  it.each([
    ['2500.50', 'JPY', 'JPY amounts have no decimals'],
    ['18.999', 'EUR', 'EUR amounts have at most 2 decimals'],
    ['-5', 'EUR', 'Enter an amount, such as 18'],
    ['1.2.3', 'EUR', 'Enter an amount, such as 18'],
    ['1e3', 'EUR', 'Enter an amount, such as 18'],
    ['99999999999', 'EUR', 'This amount is too large'],
  ])('refuses %j %s with %j', (text, currency, expectedError) => {
    expect(parseAmount(text, currency)).toEqual({ error: expectedError });
  });

  it('refuses a separator before three digits when the locale does not use it', () => {
    setDeviceLocale({ locale: 'fr-FR' });

    expect(parseAmount('5.500', 'KWD').error).toMatch('can be read two ways');
  });

  it.each(['en-US', 'fr-FR', 'de-CH', 'es-ES', 'ar-EG', 'fa-IR', 'bn-BD'])(
    'reads back the output of formatAmountInput in %s',
    (locale) => {
      setDeviceLocale({ locale });

      expect(parseAmount(formatAmountInput(5500, 'KWD'), 'KWD')).toEqual({ amountMinor: 5500 });
    },
  );
});
