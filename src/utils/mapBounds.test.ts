import { convertToBounds } from './mapBounds';

describe('convertToBounds', () => {
  it('returns west greater than east across the antimeridian', () => {
    expect(convertToBounds({ lat: 0, lng: 179, latDelta: 2, lngDelta: 4 })).toEqual({
      south: -1,
      north: 1,
      west: 177,
      east: -179,
    });
  });

  it('limits a region larger than the world to the world', () => {
    expect(convertToBounds({ lat: 10, lng: 30, latDelta: 220, lngDelta: 400 })).toEqual({
      south: -90,
      north: 90,
      west: -180,
      east: 180,
    });
  });
});
