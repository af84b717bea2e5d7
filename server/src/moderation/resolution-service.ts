import { compareAsc } from 'date-fns';
import type { Pool } from 'pg';
import { cancelLockedClasses } from '../bookings/cancel-class.js';
import { findClosedCause, getOwnClass } from '../classes/class-access.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../jobs/job.js';
import { sendUserEmailJob } from '../notifications/notification-jobs.js';
import { deleteReview, saveReply } from '../reviews/review-repository.js';
import { lockUser } from '../users/user-repository.js';
import { buildRemovalEmail } from './moderation-emails.js';
import {
  clearClasses,
  clearMessage,
  clearProfile,
  lockClassWithSeries,
} from './removal-repository.js';
import {
  resolveReport,
  resolveReportsOfRemovedSubject,
  type ReportedSubject,
} from './report-repository.js';

const CLASS_CANCEL_REASON = 'Tadasa removed this class because it broke the community rules.';

function createNotOpenError(reportId: string): ApiError {
  return new ApiError('not_found', `reportId (${reportId}) matches no open report`);
}

/** Dates that have not ended are cancelled and refunded. Past dates keep their payments. */
async function removeClass(
  transaction: Transaction,
  { subjectId, authorId }: ReportedSubject,
): Promise<void> {
  const now = new Date();
  const classIds = await lockClassWithSeries(transaction, subjectId);
  const openClasses = [];
  for (const classId of classIds) {
    const yogaClass = await getOwnClass(transaction, authorId, classId);
    if (findClosedCause(yogaClass, now) === null) openClasses.push(yogaClass);
  }
  openClasses.sort((first, second) => compareAsc(first.startsAt, second.startsAt));
  await clearClasses(transaction, classIds);
  await cancelLockedClasses(transaction, openClasses, CLASS_CANCEL_REASON, now);
}

function removeSubject(transaction: Transaction, subject: ReportedSubject): Promise<void> {
  switch (subject.subjectType) {
    case 'user':
      return clearProfile(transaction, subject.subjectId);
    case 'class':
      return removeClass(transaction, subject);
    case 'message':
      return clearMessage(transaction, subject.subjectId);
    case 'review':
      return deleteReview(transaction, subject.subjectId);
    case 'review_reply':
      return saveReply(transaction, subject.subjectId, null);
  }
}

/** Removes the report's subject, resolves every open report of it, and emails its author. */
export function removeReportedContent(pool: Pool, reportId: string): Promise<ReportedSubject> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date();
    const subject = await resolveReport(transaction, reportId, 'removed', now);
    if (!subject) throw createNotOpenError(reportId);
    await resolveReportsOfRemovedSubject(transaction, subject, now);
    // A teacher's row is locked before their classes, as in a class edit.
    await lockUser(transaction, subject.authorId);
    await removeSubject(transaction, subject);
    await enqueueJob(transaction, sendUserEmailJob, buildRemovalEmail(subject));
    return subject;
  });
}

export async function dismissReport(pool: Pool, reportId: string): Promise<void> {
  const subject = await resolveReport(pool, reportId, 'dismissed', new Date());
  if (!subject) throw createNotOpenError(reportId);
}
