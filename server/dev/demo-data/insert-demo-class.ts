import { daysInWeek, minutesInDay } from 'date-fns/constants';
import type { BookingRow } from '../../src/bookings/booking-repository.js';
import { cancelLockedClasses } from '../../src/bookings/cancel-class.js';
import { findOrInsertCategory } from '../../src/classes/category-repository.js';
import { getEndTime, getOwnClass } from '../../src/classes/class-access.js';
import { resolveClassFields } from '../../src/classes/class-fields.js';
import { scheduleClassJobs } from '../../src/classes/class-jobs.js';
import { insertDraft, saveClassStatus, type ClassRow } from '../../src/classes/class-repository.js';
import { getClassDate } from '../../src/classes/wall-time.js';
import {
  findAmountError,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '../../src/money/payment-methods.js';
import type { DemoClass, DemoDate } from './demo-class.js';
import { insertDemoBookings } from './insert-demo-bookings.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

export interface InsertedClass {
  yogaClass: ClassRow;
  date: DemoDate;
  /** The demo student's booking, if any, is the first. */
  bookings: BookingRow[];
}

function getStartTime(
  now: Date,
  { teacher, startTime, isWeekendClass }: DemoClass,
  { dayOffset }: DemoDate,
): Date {
  const { timeZone } = teacher.city;
  const today = getClassDate({ startsAt: now, timeZone });
  const daysToSaturday = daysInWeek - ((today.dayOfWeek + 1) % daysInWeek);
  const date = today.add({ days: dayOffset + (isWeekendClass ? daysToSaturday : 0) });
  return new Date(date.toZonedDateTime({ timeZone, plainTime: startTime }).epochMilliseconds);
}

function listPaymentMethods({ teacher, location, priceMinor }: DemoClass): PaymentMethod[] {
  if (priceMinor === 0) return [];
  const price = { amountMinor: priceMinor, currency: teacher.city.currency };
  return PAYMENT_METHODS.filter((method) =>
    method === 'cash' ? 'address' in location : !findAmountError(method, price),
  );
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
    startsAt: getStartTime(now, demoClass, date),
    paymentMethods: listPaymentMethods(demoClass),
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
    await cancelLockedClasses(transaction, [yogaClass], date.cancelReason, now);
  } else if (getEndTime(yogaClass) <= now) {
    await saveClassStatus(transaction, yogaClass.id, 'completed', now);
  } else {
    await scheduleClassJobs(transaction, yogaClass, now);
  }
  return { yogaClass, date, bookings };
}
