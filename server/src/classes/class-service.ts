import type { Pool } from 'pg';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { ApiError, createValidationError } from '../http/api-error.js';
import type { FieldErrors } from '../http/error-codes.js';
import { getUser, lockUser } from '../users/user-repository.js';
import { assertClassOpen, assertTeacher, getEndTime, lockOwnClass } from './class-access.js';
import { hasBookings } from './class-booking-repository.js';
import { notifyClassChange } from './class-change-notifications.js';
import { getClassDetail } from './class-detail-service.js';
import { resolveClassFields } from './class-fields.js';
import { scheduleClassJobs } from './class-jobs.js';
import {
  deleteClass,
  insertDraft,
  lockClass,
  saveClassFields,
  saveClassStatus,
} from './class-repository.js';
import { findBookedClassErrors, findPublishingErrors } from './class-rules.js';
import type { ClassDetail, ClassFields, NewClass } from './class-schemas.js';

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

export async function updateClass(
  context: AppContext,
  userId: string,
  classId: string,
  changes: Partial<ClassFields>,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const now = new Date();
    const before = await lockOwnClass(transaction, userId, classId);
    assertClassOpen(before, now);
    const fields = await resolveClassFields(transaction, userId, { ...before, ...changes });
    const after = { ...before, ...fields };

    if (before.status === 'published') {
      const isBooked = await hasBookings(transaction, classId);
      assertNoFieldErrors({
        ...(isBooked && findBookedClassErrors(before, after, now)),
        ...findPublishingErrors(after, context.paymentProviders, now),
      });
      await scheduleClassJobs(transaction, after, now);
      await notifyClassChange(transaction, before, after, now);
    }
    await saveClassFields(transaction, after, now);
  });
  return getClassDetail(context, userId, classId);
}

/** Publishing a published class changes nothing, so a client can repeat the request. */
export async function publishClass(
  context: AppContext,
  userId: string,
  classId: string,
): Promise<ClassDetail> {
  await runInTransaction(context.pool, async (transaction) => {
    const now = new Date();
    // The user's lock keeps isTeacher from being turned off before this commits.
    const user = await lockUser(transaction, userId);
    const yogaClass = await lockOwnClass(transaction, userId, classId);
    assertClassOpen(yogaClass, now);
    if (yogaClass.status === 'published') return;

    assertTeacher(user);
    assertNoFieldErrors(findPublishingErrors(yogaClass, context.paymentProviders, now));
    await saveClassStatus(transaction, classId, 'published', now);
    await scheduleClassJobs(transaction, yogaClass, now);
  });
  return getClassDetail(context, userId, classId);
}

export function deleteDraft(pool: Pool, userId: string, classId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { status } = await lockOwnClass(transaction, userId, classId);
    if (status !== 'draft')
      throw new ApiError('class_not_draft', `status (${status}) is not draft`);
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
