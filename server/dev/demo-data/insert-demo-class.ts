import { minutesInDay } from 'date-fns/constants';
import { applyEventToBookings } from '../../src/bookings/apply-booking-event.js';
import type { BookingRow } from '../../src/bookings/booking-repository.js';
import { findOrInsertCategory } from '../../src/classes/category-repository.js';
import { getEndTime, getOwnClass } from '../../src/classes/class-access.js';
import { resolveClassFields } from '../../src/classes/class-fields.js';
import { scheduleClassJobs } from '../../src/classes/class-jobs.js';
import {
  insertDraft,
  saveClassCancellation,
  saveClassStatus,
  type ClassRow,
} from '../../src/classes/class-repository.js';
import { queryRow } from '../../src/database/queries.js';
import type { DemoClass, DemoDate } from './demo-class.js';
import { insertDemoBookings } from './insert-demo-bookings.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

export interface InsertedClass {
  yogaClass: ClassRow;
  date: DemoDate;
  /** The demo student's booking, if any, is the first. */
  bookings: BookingRow[];
}

/** PostgreSQL converts the wall time, because the server has no time zone library. */
async function getStartTime(
  { transaction, now }: DemoContext,
  { teacher, startTime, isWeekendClass }: DemoClass,
  { dayOffset }: DemoDate,
): Promise<Date> {
  const { startsAt } = await queryRow<{ startsAt: Date }>(
    transaction,
    `SELECT (today + CASE WHEN $5 THEN days_to_saturday ELSE 0 END + $3::integer + $4::time)
       AT TIME ZONE $2 AS "startsAt"
     FROM CAST($1::timestamptz AT TIME ZONE $2 AS date) AS today,
       CAST(7 - EXTRACT(dow FROM today + 1) AS integer) AS days_to_saturday`,
    [now, teacher.city.timeZone, dayOffset, startTime, isWeekendClass],
  );
  return startsAt;
}

function getFormat({ location, durationMin }: DemoClass): ClassRow['format'] {
  if ('meetingUrl' in location) return 'online';
  return durationMin > minutesInDay ? 'retreat' : 'in_person';
}

async function insertDemoDraft(
  context: DemoContext,
  demoClass: DemoClass,
  date: DemoDate,
): Promise<ClassRow> {
  const { transaction, now } = context;
  const { placeId, timeZone, currency } = demoClass.teacher.city;
  const teacherId = await findOrInsertDemoUser(context, demoClass.teacher);
  const category = await findOrInsertCategory(transaction, demoClass.categoryName, teacherId);
  const fields = await resolveClassFields(transaction, teacherId, {
    ...demoClass,
    ...demoClass.location,
    placeId,
    timeZone,
    currency,
    categoryId: category.id,
    format: getFormat(demoClass),
    startsAt: await getStartTime(context, demoClass, date),
    paymentMethods: demoClass.priceMinor === 0 ? [] : ['cash'],
  });
  return getOwnClass(
    transaction,
    teacherId,
    await insertDraft(transaction, teacherId, fields, now),
  );
}

/** Uses the repositories, because the services refuse to publish or book a class in the past. */
export async function insertDemoClass(
  context: DemoContext,
  demoClass: DemoClass,
  date: DemoDate,
): Promise<InsertedClass> {
  const { transaction, now } = context;
  const yogaClass = await insertDemoDraft(context, demoClass, date);
  if (date.isDraft) return { yogaClass, date, bookings: [] };

  await saveClassStatus(transaction, yogaClass.id, 'published', now);
  const bookings = await insertDemoBookings(context, yogaClass, date);
  if (date.cancelReason) {
    await saveClassCancellation(transaction, yogaClass.id, date.cancelReason, now);
    await applyEventToBookings(transaction, bookings, {
      type: 'cancelled',
      cause: 'class_cancelled',
      reason: date.cancelReason,
    });
  } else if (getEndTime(yogaClass) <= now) {
    await saveClassStatus(transaction, yogaClass.id, 'completed', now);
  } else {
    await scheduleClassJobs(transaction, yogaClass, now);
  }
  return { yogaClass, date, bookings };
}
