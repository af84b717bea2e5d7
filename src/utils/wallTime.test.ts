import { convertToInstant, convertToWallTime } from './wallTime';

describe('convertToInstant', () => {
  it.each([
    ['2027-05-10', '07:00', 'Asia/Makassar', '2027-05-09T23:00Z'],
    ['2027-05-10', '00:00', 'Asia/Kathmandu', '2027-05-09T18:15Z'],
    ['2027-03-28', '01:59', 'Europe/Berlin', '2027-03-28T00:59Z'],
    ['2027-03-28', '03:00', 'Europe/Berlin', '2027-03-28T01:00Z'],
  ])('converts %s %s in %s to %s', (date, time, timeZone, expectedInstant) => {
    expect(convertToInstant({ date, time }, timeZone)).toEqual(new Date(expectedInstant));
  });

  it('returns null for a time that a clock change skips', () => {
    expect(convertToInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Berlin')).toBeNull();
  });

  it('returns the first occurrence of a repeated time', () => {
    const instant = convertToInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Berlin');

    expect(instant).toEqual(new Date('2027-10-31T00:30Z'));
  });
});

describe('convertToWallTime', () => {
  it("returns a time that the device's own clock change skips", () => {
    expect(convertToWallTime('2027-03-27T20:00Z', 'Asia/Kolkata')).toEqual({
      date: '2027-03-28',
      time: '01:30',
    });
  });
});
