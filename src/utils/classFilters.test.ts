import { setDeviceLocale } from '../../test/support/deviceLocale';
import { convertToFilterArgs, EMPTY_FILTERS } from './classFilters';

describe('convertToFilterArgs', () => {
  it.each([
    ['Asia/Tokyo', '2027-06-10', '2027-06-09T15:00:00.000Z', '2027-06-10T15:00:00.000Z'],
    ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
    ['America/Santiago', '2027-09-05', '2027-09-05T04:00:00.000Z', '2027-09-06T03:00:00.000Z'],
  ])('covers the whole day in %s on %s', (timeZone, date, startsAfter, startsBefore) => {
    setDeviceLocale({ timeZone });

    const filterArgs = convertToFilterArgs(
      { ...EMPTY_FILTERS, dates: { from: date, to: date } },
      '',
    );

    expect(filterArgs).toMatchObject({ startsAfter, startsBefore });
  });
});
