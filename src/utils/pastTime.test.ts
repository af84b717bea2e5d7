import { formatPastDay, formatPastTime } from './pastTime';

it.each([
  ['2027-06-07T23:30:00Z', '00:30'],
  ['2027-06-07T22:30:00Z', 'Yesterday'],
  ['2027-06-02T12:00:00Z', 'Wed'],
  ['2027-06-01T12:00:00Z', '1 Jun'],
])('formatPastTime formats %s as %s on Tuesday 8 June in Lisbon', (instant, expectedText) => {
  expect(formatPastTime(instant)).toBe(expectedText);
});

it.each([
  ['2027-06-08T06:00:00Z', 'Today'],
  ['2027-06-06T16:04:00Z', 'Sunday'],
  ['2027-05-22T12:00:00Z', 'Sat 22 May'],
])('formatPastDay formats %s as %s on Tuesday 8 June in Lisbon', (instant, expectedText) => {
  expect(formatPastDay(instant)).toBe(expectedText);
});
