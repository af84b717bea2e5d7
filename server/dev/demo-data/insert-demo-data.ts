import { addHours } from 'date-fns';
import { isPastCancellationDeadline } from '../../src/classes/booking-summary.js';
import type { AppContext } from '../../src/context.js';
import { queryOptionalRow, runInTransaction } from '../../src/database/queries.js';
import type { DemoClass } from './demo-class.js';
import { AIKO } from './demo-people.js';
import { FEATURED_CLASSES } from './featured-classes.js';
import { insertDemoClass, type InsertedClass } from './insert-demo-class.js';
import { insertDemoConversations } from './insert-demo-conversations.js';
import { insertDemoFollows } from './insert-demo-follows.js';
import { insertDemoNotifications } from './insert-demo-notifications.js';
import { insertDemoPayments } from './insert-demo-payments.js';
import { insertDemoReport } from './insert-demo-report.js';
import { insertDemoReviews } from './insert-demo-reviews.js';
import { insertDemoSeries } from './insert-demo-series.js';
import type { DemoContext } from './insert-demo-users.js';
import { insertDemoWaitlists } from './insert-demo-waitlists.js';
import { WEEKLY_CLASSES } from './weekly-classes.js';

const IMMINENT_CLASS_LEAD_HOURS = 6;

/** A booked class for the hours of the day at which no featured booking is inside the cutoff. */
function createImminentClass(now: Date): DemoClass {
  const hourFormat = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    timeZone: AIKO.city.timeZone,
  });
  const startHour = hourFormat.format(addHours(now, IMMINENT_CLASS_LEAD_HOURS));
  const dayOffset = startHour < hourFormat.format(now) ? 1 : 0;
  return {
    teacher: AIKO,
    title: 'Silent Sitting',
    categoryName: 'Meditation',
    description: 'Half an hour of shared silence, opened and closed with a bell.',
    location: { meetingUrl: 'https://meet.example.com/sitting' },
    startTime: `${startHour}:00`,
    durationMin: 30,
    capacity: 30,
    priceMinor: 0,
    dates: [{ dayOffset, enrolledCount: 9, demoBooking: 'confirmed' }],
  };
}

async function insertDemoClasses(
  context: DemoContext,
  demoClasses: DemoClass[],
): Promise<InsertedClass[]> {
  const classes: InsertedClass[] = [];
  for (const demoClass of demoClasses) {
    for (const date of demoClass.dates) {
      classes.push(await insertDemoClass(context, demoClass, date));
    }
    await insertDemoSeries(context, classes.slice(-demoClass.dates.length));
  }
  return classes;
}

/** Fills a database that has no user with data dated from the process clock; leaves any other as it is. */
export function insertDemoData({ pool }: Pick<AppContext, 'pool'>): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    if (await queryOptionalRow(transaction, 'SELECT id FROM users LIMIT 1')) return;

    const now = new Date();
    const context: DemoContext = { transaction, now, userIds: new Map() };
    const classes = await insertDemoClasses(context, [...FEATURED_CLASSES, ...WEEKLY_CLASSES]);
    const hasBookingInsideCutoff = classes.some(
      ({ date, yogaClass: { startsAt } }) =>
        date.demoBooking && startsAt > now && isPastCancellationDeadline(startsAt, now),
    );
    if (!hasBookingInsideCutoff) await insertDemoClasses(context, [createImminentClass(now)]);

    await insertDemoPayments(context);
    await insertDemoReviews(context, classes);
    await insertDemoWaitlists(context, classes);
    await insertDemoFollows(context, classes);
    await insertDemoConversations(context, classes);
    await insertDemoReport(context);
    await insertDemoNotifications(context, classes);
  });
}
