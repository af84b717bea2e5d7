import { formatPrice } from './money';

describe('formatPrice', () => {
  it.each([
    [0, 'EUR', 'Free'],
    [1800, 'EUR', '€18'],
    [1850, 'EUR', '€18.50'],
    [2500, 'JPY', 'JP¥2,500'],
    [15_000_000, 'IDR', 'IDR\u00a0150,000'],
    [5500, 'KWD', 'KWD\u00a05.500'],
  ])('formats %d %s as %s', (priceMinor, currency, expectedText) => {
    expect(formatPrice(priceMinor, currency)).toBe(expectedText);
  });
});
