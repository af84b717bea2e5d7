import { isDeepStrictEqual } from 'node:util';
import { cancelLockedClasses } from '../bookings/cancel-class.js';
import { assertClassOpen, getOwnClass, lockOwnClass } from '../classes/class-access.js';
import { notifyClassChanges, type ClassEdit } from '../classes/class-change-notifications.js';
import { getClassDetail } from '../classes/class-detail-service.js';
import type { ClassRow } from '../classes/class-repository.js';
import type { ClassDetail, ClassFields } from '../classes/class-schemas.js';
import { editLockedClass } from '../classes/class-service.js';
import { getClassDate } from '../classes/wall-time.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { lockUser } from '../users/user-repository.js';
import { findScheduleShift, shiftClassStart, shiftRecurrence } from './recurrence.js';
import { getOwnSeries } from './series-access.js';
import {
  listSeriesClasses,
  saveRecurrence,
  type SeriesClass,
  type SeriesRow,
} from './series-repository.js';
import type { Series } from './series-schemas.js';

/** A change to one field of a group applies the whole group, so that no pin gets another address. */
const FIELD_GROUPS = [
  ['format', 'address', 'lat', 'lng', 'placeId', 'meetingUrl'],
  ['priceMinor', 'currency'],
];

/** "This and following": `yogaClass` and the published classes that do not start before it. */
function selectFollowingClasses(classes: SeriesClass[], yogaClass: ClassRow): SeriesClass[] {
  return classes.filter(
    ({ status, startsAt }) => status === 'published' && startsAt >= yogaClass.startsAt,
  );
}

export async function getClassSeries(
  database: Database,
  userId: string,
  classId: string,
): Promise<Series> {
  const yogaClass = await getOwnClass(database, userId, classId);
  const series = await getOwnSeries(database, userId, yogaClass.seriesId);
  const classes = await listSeriesClasses(database, series.id);
  const followingClasses = selectFollowingClasses(classes, yogaClass);
  return {
    id: series.id,
    weekdays: series.weekdays,
    intervalWeeks: series.intervalWeeks,
    endDate: series.endDate,
    followingClassCount: followingClasses.length,
    followingBookingCount: followingClasses.reduce((sum, row) => sum + row.enrolledCount, 0),
    canExtend: classes.length > 0,
  };
}

async function lockFollowingClasses(
  transaction: Transaction,
  userId: string,
  classId: string,
): Promise<{ series: SeriesRow; firstClass: ClassRow; classes: ClassRow[] }> {
  await lockUser(transaction, userId);
  const firstClass = await lockOwnClass(transaction, userId, classId);
  const series = await getOwnSeries(transaction, userId, firstClass.seriesId);
  assertClassOpen(firstClass, new Date());
  const seriesClasses = await listSeriesClasses(transaction, series.id);
  const classes = [];
  for (const { id } of selectFollowingClasses(seriesClasses, firstClass)) {
    classes.push(await lockOwnClass(transaction, userId, id));
  }
  // A class can be cancelled between the listing and its lock.
  return { series, firstClass, classes: classes.filter(({ status }) => status === 'published') };
}

/** Drops what equals `yogaClass`, so that a later class keeps its own value of an unedited field. */
function selectEditedFields(
  yogaClass: ClassRow,
  changes: Partial<ClassFields>,
): Partial<ClassFields> {
  const oldValues: Record<string, unknown> = { ...yogaClass };
  const editedNames = Object.entries(changes)
    .filter(([name, value]) => !isDeepStrictEqual(value, oldValues[name]))
    .flatMap(([name]) => FIELD_GROUPS.find((group) => group.includes(name)) ?? name);
  return Object.fromEntries(
    Object.entries({ ...yogaClass, ...changes }).filter(([name]) => editedNames.includes(name)),
  );
}

export async function updateFollowingClasses(
  context: AppContext,
  userId: string,
  classId: string,
  changes: Partial<ClassFields>,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const { series, firstClass, classes } = await lockFollowingClasses(
      transaction,
      userId,
      classId,
    );
    const editedFields = selectEditedFields(firstClass, changes);
    const shift = findScheduleShift(firstClass, { ...firstClass, ...changes });

    const edits: ClassEdit[] = [];
    for (const yogaClass of classes) {
      try {
        const { startsAt, timeZone } = shift ? shiftClassStart(yogaClass, shift) : yogaClass;
        const fields = { ...editedFields, startsAt, timeZone };
        edits.push(await editLockedClass(transaction, context.paymentProviders, yogaClass, fields));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const blockingDate = getClassDate(yogaClass).toString();
        throw new ApiError(error.code, error.message, error.fieldErrors, blockingDate);
      }
    }
    if (shift) await saveRecurrence(transaction, series.id, shiftRecurrence(series, shift));
    await notifyClassChanges(transaction, edits);
  });
  return getClassDetail(context, userId, classId);
}

/** The series then ends before the first cancelled date, so an extension can reuse those dates. */
export async function cancelFollowingClasses(
  context: AppContext,
  userId: string,
  classId: string,
  reason: string,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const { series, firstClass, classes } = await lockFollowingClasses(
      transaction,
      userId,
      classId,
    );
    await cancelLockedClasses(transaction, classes, reason, new Date());
    const endDate = getClassDate(firstClass).subtract({ days: 1 }).toString();
    if (endDate < series.endDate) {
      await saveRecurrence(transaction, series.id, { ...series, endDate });
    }
  });
  return getClassDetail(context, userId, classId);
}
