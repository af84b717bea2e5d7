import { getEndTime } from './class-access.js';
import type { ClassRow } from './class-repository.js';

/** In the class's zone, which is the only one that the server knows. */
export function formatClassTime(yogaClass: ClassRow): string {
  const { startsAt, timeZone } = yogaClass;
  const format = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  });
  return `${format.formatRange(startsAt, getEndTime(yogaClass))} (${timeZone.replaceAll('_', ' ')})`;
}

/** An email can be forwarded, so it never holds the meeting link. */
function describeLocation({ format, address }: ClassRow): string {
  if (format === 'online') return 'Online. Open the class in Tadasa for the current meeting link.';
  return address ?? 'Open the class in Tadasa to see the meeting point.';
}

export function buildClassChangedEmail(
  title: string,
  classes: ClassRow[],
): { subject: string; text: string } {
  return {
    subject: `Class changed: ${title}`,
    text: [
      `Your teacher changed ${title}. These are the new details.`,
      '',
      ...classes.flatMap((yogaClass) => [
        `When: ${formatClassTime(yogaClass)}`,
        `Where: ${describeLocation(yogaClass)}`,
        '',
      ]),
      'Your booking stays as it is. You can review it in My Yoga Space.',
    ].join('\n'),
  };
}
