import type { Pool } from 'pg';
import type { AppContext } from '../context.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError, createValidationError } from '../http/api-error.js';
import type { FieldErrors } from '../http/error-codes.js';
import { enqueueJob } from '../jobs/job.js';
import type { PaymentProviders } from '../payments/payment-provider.js';
import { getUser, lockUser } from '../users/user-repository.js';
import type { User } from '../users/user-schemas.js';
import { assertClassOpen, assertTeacher, getEndTime, lockOwnClass } from './class-access.js';
import { clearAttendance, hasBookings } from './class-booking-repository.js';
import { notifyClassChanges, type ClassEdit } from './class-change-notifications.js';
import { getClassDetail } from './class-detail-service.js';
import { resolveClassFields } from './class-fields.js';
import { notifyFollowersJob, scheduleClassJobs } from './class-jobs.js';
import {
  deleteClass,
  insertDraft,
  lockClass,
  saveClassFields,
  saveClassStatus,
  type ClassRow,
} from './class-repository.js';
import { findBookedClassErrors, findPublishingErrors } from './class-rules.js';
import type { ClassDetail, ClassFields, NewClass } from './class-schemas.js';
import { releaseExcessOffers } from './seat-offer-repository.js';
import { updateSeatOffers } from './seat-offer-service.js';

function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}

export async function createDraft(
  context: AppContext,
  userId: string,
  input: NewClass,
): Promise<ClassDetail> {
  assertTeacher(await getUser(context.pool, userId));
  const fields = await resolveClassFields(context.pool, userId, input);
  const classId = await insertDraft(context.pool, userId, fields, new Date());
  return getClassDetail(context, userId, classId);
}

/**
 * The caller notifies the students. It locks the teacher's row before the class's, as publishing
 * does, because saving a published class takes a share lock on that row.
 */
export async function editLockedClass(
  transaction: Transaction,
  providers: PaymentProviders,
  before: ClassRow,
  changes: Partial<ClassFields>,
): Promise<ClassEdit> {
  const now = new Date();
  assertClassOpen(before, now);
  const fields = await resolveClassFields(transaction, before.teacherId, { ...before, ...changes });
  const after = { ...before, ...fields };

  if (before.status === 'published') {
    const isBooked = await hasBookings(transaction, before.id);
    assertNoFieldErrors({
      ...(isBooked && findBookedClassErrors(before, after, now)),
      ...findPublishingErrors(after, providers, now),
    });
    await scheduleClassJobs(transaction, after, now);
    if (isBooked && after.startsAt > before.startsAt) await clearAttendance(transaction, after.id);
  }
  if (after.capacity < before.capacity) {
    await releaseExcessOffers(transaction, after.id, after.capacity);
  }
  await saveClassFields(transaction, after, now);
  await updateSeatOffers(transaction, [after.id]);
  return { before, after };
}

export async function updateClass(
  context: AppContext,
  userId: string,
  classId: string,
  changes: Partial<ClassFields>,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    const yogaClass = await lockOwnClass(transaction, userId, classId);
    const edit = await editLockedClass(transaction, context.paymentProviders, yogaClass, changes);
    await notifyClassChanges(transaction, [edit]);
  });
  return getClassDetail(context, userId, classId);
}

/**
 * The only publisher: one call for a single class, a new series or an extension.
 * The caller holds the lock of `teacher`, which keeps isTeacher from being turned off meanwhile.
 */
export async function publishDrafts(
  transaction: Transaction,
  providers: PaymentProviders,
  teacher: User,
  drafts: ClassRow[],
): Promise<void> {
  const now = new Date();
  assertTeacher(teacher);
  for (const draft of drafts) {
    assertNoFieldErrors(findPublishingErrors(draft, providers, now));
    await saveClassStatus(transaction, draft.id, 'published', now);
    await scheduleClassJobs(transaction, draft, now);
  }
  const [firstDraft] = drafts;
  if (!firstDraft) return;
  const publication = { classId: firstDraft.id, classCount: drafts.length };
  await enqueueJob(transaction, notifyFollowersJob, publication);
}

/** Publishing a published class changes nothing, so a client can repeat the request. */
export async function publishClass(
  context: AppContext,
  userId: string,
  classId: string,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const teacher = await lockUser(transaction, userId);
    const yogaClass = await lockOwnClass(transaction, userId, classId);
    assertClassOpen(yogaClass, new Date());
    if (yogaClass.status === 'published') return;
    await publishDrafts(transaction, context.paymentProviders, teacher, [yogaClass]);
  });
  return getClassDetail(context, userId, classId);
}

export function deleteDraft(pool: Pool, userId: string, classId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { status } = await lockOwnClass(transaction, userId, classId);
    if (status !== 'draft') {
      throw new ApiError('class_not_draft', `status (${status}) is not draft`);
    }
    await deleteClass(transaction, classId);
  });
}

export function completeClass(pool: Pool, classId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date();
    const yogaClass = await lockClass(transaction, classId);
    // An edit that moved the end while this job was starting has enqueued another job.
    if (yogaClass?.status !== 'published' || getEndTime(yogaClass) > now) return;
    await saveClassStatus(transaction, classId, 'completed', now);
  });
}
