import { addMinutes } from 'date-fns';
import type { Database, Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import type { User } from '../users/user-schemas.js';
import { findClass, lockClass, type ClassRow } from './class-repository.js';

export function assertTeacher({ id, isTeacher }: User): void {
  if (!isTeacher) throw new ApiError('teacher_required', `isTeacher is false for user ${id}`);
}

/** Only its teacher sees a draft. */
function requireVisibleClass(yogaClass: ClassRow | null, userId: string): ClassRow {
  if (yogaClass && (yogaClass.status !== 'draft' || yogaClass.teacherId === userId)) {
    return yogaClass;
  }
  throw new ApiError('not_found', 'classId matches no class that the caller can see');
}

function requireOwnClass(candidateClass: ClassRow | null, userId: string): ClassRow {
  const yogaClass = requireVisibleClass(candidateClass, userId);
  if (yogaClass.teacherId === userId) return yogaClass;
  throw new ApiError('forbidden', `User ${userId} is not the teacher of class ${yogaClass.id}`);
}

export async function getVisibleClass(
  database: Database,
  userId: string,
  classId: string,
): Promise<ClassRow> {
  return requireVisibleClass(await findClass(database, classId), userId);
}

export async function getOwnClass(
  database: Database,
  userId: string,
  classId: string,
): Promise<ClassRow> {
  return requireOwnClass(await findClass(database, classId), userId);
}

export async function lockOwnClass(
  transaction: Transaction,
  userId: string,
  classId: string,
): Promise<ClassRow> {
  return requireOwnClass(await lockClass(transaction, classId), userId);
}

export function getEndTime({ startsAt, durationMin }: ClassRow): Date {
  return addMinutes(startsAt, durationMin);
}

/** Returns why the class can no longer change. It reads the clock: the completion job can be late. */
export function findClosedCause(
  yogaClass: ClassRow,
  now: Date,
): 'class_cancelled' | 'class_ended' | null {
  if (yogaClass.status === 'draft') return null;
  if (yogaClass.status === 'cancelled') return 'class_cancelled';
  return yogaClass.status === 'completed' || getEndTime(yogaClass) <= now ? 'class_ended' : null;
}

export function assertClassOpen(yogaClass: ClassRow, now: Date): void {
  const cause = findClosedCause(yogaClass, now);
  if (cause) throw new ApiError(cause, `Class ${yogaClass.id} cannot change (${cause})`);
}
