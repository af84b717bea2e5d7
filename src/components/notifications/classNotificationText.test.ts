import { describeClassNotification } from './classNotificationText';

const YOGA_CLASS = {
  title: 'Yin',
  teacher: { displayName: 'Inés Ferrer' },
  startsAt: '2027-06-12T06:00:00Z',
};

it.each([
  ['Inés Ferrer added Yin on 12 Jun.', 'class_published', { classCount: 1 }],
  ['Inés Ferrer added Yin on 12 Jun and 3 more dates.', 'class_published', { classCount: 4 }],
  [
    'Book Yin on 12 Jun by 11:41 to take it.',
    'waitlist_offer',
    { offerExpiresAt: '2027-06-08T10:41:00Z' },
  ],
  [
    'Yin on 12 Jun was cancelled, so its waitlist has closed.',
    'waitlist_changed',
    { waitlistChange: 'class_cancelled' },
  ],
])('returns "%s" for %s', (expectedText, type, details) => {
  expect(describeClassNotification({ type, details }, YOGA_CLASS)).toBe(expectedText);
});
