import { getNotificationContent } from './notificationContent';

function getContent({ booking = {}, ...fields }) {
  return getNotificationContent({
    userId: 'maya',
    details: {},
    class: {
      title: 'Yin',
      teacher: { id: 'ines', displayName: 'Inés Ferrer' },
      startsAt: '2027-06-12T06:00:00+00:00',
      timeZone: 'Europe/Madrid',
    },
    booking: {
      student: { displayName: 'Maya Okafor' },
      amountMinor: 1800,
      currency: 'EUR',
      ...booking,
    },
    ...fields,
  });
}

it.each([
  [
    'Yin on 12 Jun now starts at 07:00 your time and has a new location.',
    { type: 'class_changed', details: { changes: ['time', 'location'] } },
  ],
  ['Yin on 12 Jun has new details.', { type: 'class_changed', details: { changes: ['other'] } }],
  [
    'Yin: “Storm warning”. Your €18.00 was refunded.',
    {
      type: 'class_cancelled',
      booking: { cancelReason: 'Storm warning', refundStatus: 'refunded' },
    },
  ],
  [
    'Inés cancelled your spot in Yin: “Overbooked”. Inés will refund you directly.',
    {
      type: 'booking_cancelled',
      details: { cancellationCause: 'teacher' },
      booking: { cancelReason: 'Overbooked', refundStatus: 'manual_refund_required' },
    },
  ],
  [
    'Your spot in Yin was released because the payment wasn’t finished.',
    { type: 'booking_cancelled', details: { cancellationCause: 'payment_expired' } },
  ],
  [
    'Your payment for Yin arrived after the booking was cancelled. Your €18.00 is being refunded.',
    {
      type: 'booking_cancelled',
      details: { cancellationCause: 'late_payment' },
      booking: { refundStatus: 'refund_pending' },
    },
  ],
  ['Inés received your €18.00 for Yin.', { type: 'payment_received' }],
  ['Your payment for Yin didn’t go through.', { type: 'payment_failed' }],
  ['Inés will refund you directly for Yin.', { type: 'refund_required' }],
  ['Yin with Inés Ferrer starts on Saturday at 07:00 your time.', { type: 'reminder' }],
])('tells the student: %s', (expectedText, fields) => {
  expect(getContent(fields).text).toBe(expectedText);
});

it.each([
  ['Maya Okafor booked Yin on 12 Jun.', 'booking_new'],
  ['Maya Okafor is no longer coming to Yin on 12 Jun.', 'booking_cancelled'],
  ['Maya Okafor paid €18.00 for Yin on 12 Jun.', 'payment_received'],
  ['Refund Maya Okafor directly for Yin on 12 Jun, then mark it as returned.', 'refund_required'],
])('tells the teacher: %s', (expectedText, type) => {
  expect(getContent({ userId: 'ines', type }).text).toBe(expectedText);
});

it.each([
  [24, 'Class in 24 hours'],
  [1, 'Class in 1 hour'],
])('titles a reminder with hoursBeforeStart %i "%s"', (hoursBeforeStart, expectedTitle) => {
  expect(getContent({ type: 'reminder', details: { hoursBeforeStart } }).title).toBe(expectedTitle);
});

it('asks for an update when the type is unknown', () => {
  expect(getContent({ type: 'future_type' }).text).toBe('Update Tadasa to see this notification.');
});
