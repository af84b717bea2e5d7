import { formatDistance, getDistanceKm } from './distance';

describe('getDistanceKm', () => {
  it.each([
    ['274 km', { lat: 38.7223, lng: -9.1393 }, { lat: 41.1579, lng: -8.6291 }],
    ['2.2 km', { lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }],
    ['20,015 km', { lat: 40, lng: 10 }, { lat: -40, lng: -170 }],
  ])('is %s from %j to %j', (expectedText, from, to) => {
    expect(formatDistance(getDistanceKm(from, to))).toBe(expectedText);
  });
});
