import { secondsInDay } from 'date-fns/constants';
import { Temporal } from 'temporal-polyfill';
import { lockOwnClass, getOwnClass } from '../classes/class-access.js';
import { getClassDetail } from '../classes/class-detail-service.js';
import { insertDraft, saveClassFields, type ClassRow } from '../classes/class-repository.js';
import type { ClassDetail } from '../classes/class-schemas.js';
import { publishDrafts } from '../classes/class-service.js';
import { getClassDate } from '../classes/wall-time.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database, type Transaction } from '../database/queries.js';
import { ApiError, createValidationError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { lockUser } from '../users/user-repository.js';
import { createRecurrence, listOccurrences } from './recurrence.js';
import { getOwnSeries } from './series-access.js';
import {
  addClassesToSeries,
  insertSeries,
  listSeriesClasses,
  saveRecurrence,
  type SeriesRow,
} from './series-repository.js';
import type { DateSelection, NewSeries, Occurrence } from './series-schemas.js';

/** One request creates up to 183 classes. */
const SERIES_REQUESTS_PER_USER: RateLimit = {
  name: 'series_requests_per_user',
  maxCount: 100,
  windowSeconds: secondsInDay,
};

function selectStarts(occurrences: Occurrence[], excludedDates: string[]): [Date, ...Date[]] {
  const [firstStart, ...laterStarts] = occurrences
    .filter(({ date }) => !excludedDates.includes(date))
    .flatMap(({ startsAt }) => startsAt ?? []);
  if (!firstStart) throw createValidationError({ endDate: 'series_empty' });
  return [firstStart, ...laterStarts];
}

async function insertDraftCopies(
  transaction: Transaction,
  template: ClassRow,
  starts: Date[],
): Promise<ClassRow[]> {
  await consumeRateLimit(transaction, SERIES_REQUESTS_PER_USER, template.teacherId);
  const drafts: ClassRow[] = [];
  for (const startsAt of starts) {
    const fields = { ...template, startsAt };
    const id = await insertDraft(transaction, template.teacherId, fields, new Date());
    drafts.push({ ...fields, id, status: 'draft', enrolledCount: 0 });
  }
  return drafts;
}

/** The draft becomes the first occurrence. Repeating the request changes nothing. */
export async function publishSeries(
  context: AppContext,
  userId: string,
  classId: string,
  newSeries: NewSeries,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const teacher = await lockUser(transaction, userId);
    const draft = await lockOwnClass(transaction, userId, classId);
    if (draft.seriesId !== null) return;
    if (draft.status !== 'draft') {
      throw new ApiError('class_not_draft', `status (${draft.status}) is not draft`);
    }

    const recurrence = createRecurrence(draft, newSeries);
    const occurrences = listOccurrences(recurrence, getClassDate(draft));
    const [startsAt, ...laterStarts] = selectStarts(occurrences, newSeries.excludedDates);
    const firstDraft = { ...draft, startsAt };
    await saveClassFields(transaction, firstDraft, new Date());
    const drafts = [firstDraft, ...(await insertDraftCopies(transaction, draft, laterStarts))];
    const seriesId = await insertSeries(transaction, userId, recurrence);
    await addClassesToSeries(transaction, seriesId, drafts);
    await publishDrafts(transaction, context.paymentProviders, teacher, drafts);
  });
  return getClassDetail(context, userId, classId);
}

/** Leaves out starts that have passed, and those that a moved class already occupies. */
export async function listExtensionOccurrences(
  database: Database,
  series: SeriesRow,
  endDate: string,
): Promise<Occurrence[]> {
  const now = new Date();
  const today = getClassDate({ startsAt: now, timeZone: series.timeZone });
  const nextDate = Temporal.PlainDate.from(series.endDate).add({ days: 1 });
  const firstDate = Temporal.PlainDate.compare(nextDate, today) > 0 ? nextDate : today;
  const classes = await listSeriesClasses(database, series.id);
  const existingStartsMs = new Set(classes.map(({ startsAt }) => startsAt.getTime()));
  return listOccurrences({ ...series, endDate }, firstDate).filter(
    ({ startsAt }) => !startsAt || (startsAt > now && !existingStartsMs.has(startsAt.getTime())),
  );
}

/** New classes copy the last one that is not cancelled. Repeating the request changes nothing. */
export function extendSeries(
  context: AppContext,
  userId: string,
  seriesId: string,
  { endDate, excludedDates }: DateSelection,
): Promise<void> {
  return runInTransaction(context.pool, async (transaction) => {
    const teacher = await lockUser(transaction, userId);
    const series = await getOwnSeries(transaction, userId, seriesId);
    if (endDate === series.endDate) return;
    const lastClass = (await listSeriesClasses(transaction, seriesId)).at(-1);
    if (!lastClass) {
      throw new ApiError('class_cancelled', `Every class of series ${seriesId} is cancelled`);
    }

    const occurrences = await listExtensionOccurrences(transaction, series, endDate);
    const template = await getOwnClass(transaction, userId, lastClass.id);
    const starts = selectStarts(occurrences, excludedDates);
    const drafts = await insertDraftCopies(transaction, template, starts);
    await saveRecurrence(transaction, seriesId, { ...series, endDate });
    await addClassesToSeries(transaction, seriesId, drafts);
    await publishDrafts(transaction, context.paymentProviders, teacher, drafts);
  });
}
