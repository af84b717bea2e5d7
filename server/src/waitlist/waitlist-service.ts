import type { Pool } from 'pg';
import { assertNoBlock } from '../blocks/block-access.js';
import { getVisibleClass } from '../classes/class-access.js';
import { findActiveBooking } from '../classes/class-booking-repository.js';
import { lockClass } from '../classes/class-repository.js';
import { findBookingRefusal } from '../classes/class-rules.js';
import { getClassSummariesById } from '../classes/class-summary-repository.js';
import { deleteWaitlistEntries, findWaitlistStatus } from '../classes/seat-offer-repository.js';
import { updateSeatOffers } from '../classes/seat-offer-service.js';
import type { WaitlistStatus } from '../classes/waitlist-status.js';
import type { AppContext } from '../context.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import type { Page, PageQuery } from '../http/pagination.js';
import type { PaymentProviders } from '../payments/payment-provider.js';
import { insertWaitlistEntry, listStudentEntries } from './waitlist-repository.js';
import type { WaitlistEntry } from './waitlist-schemas.js';

/** A user can join only when booking would return `class_full`. */
async function assertCanJoin(
  transaction: Transaction,
  providers: PaymentProviders,
  userId: string,
  classId: string,
): Promise<void> {
  const yogaClass = await getVisibleClass(transaction, userId, classId);
  await assertNoBlock(transaction, userId, yogaClass.teacherId);
  const refusal = (await findActiveBooking(transaction, classId, userId))
    ? 'already_booked'
    : findBookingRefusal(yogaClass, userId, providers, new Date());
  if (refusal === 'class_full') return;
  const code = refusal ?? 'class_not_full';
  throw new ApiError(code, `User ${userId} cannot wait for class ${classId} (${code})`);
}

/** Joining again keeps the position, so a client can repeat the request. */
export function joinWaitlist(
  { pool, paymentProviders }: AppContext,
  userId: string,
  classId: string,
): Promise<WaitlistStatus> {
  return runInTransaction(pool, async (transaction) => {
    await lockClass(transaction, classId);
    const existingStatus = await findWaitlistStatus(transaction, classId, userId);
    if (existingStatus) return existingStatus;

    await assertCanJoin(transaction, paymentProviders, userId, classId);
    await insertWaitlistEntry(transaction, classId, userId);
    await updateSeatOffers(transaction, [classId]);
    const status = await findWaitlistStatus(transaction, classId, userId);
    if (status) return status;
    throw new ApiError('class_started', `Class ${classId} started during the request`);
  });
}

/** A held offer passes to the next entry. The caller holds the lock of each class. */
export async function removeFromWaitlists(
  transaction: Transaction,
  userId: string,
  classIds: string[],
): Promise<void> {
  await deleteWaitlistEntries(transaction, classIds, [userId]);
  await updateSeatOffers(transaction, classIds);
}

export function leaveWaitlist(pool: Pool, userId: string, classId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockClass(transaction, classId);
    await removeFromWaitlists(transaction, userId, [classId]);
  });
}

export async function listMyWaitlistEntries(
  pool: Pool,
  userId: string,
  query: PageQuery,
): Promise<Page<WaitlistEntry>> {
  const page = await listStudentEntries(pool, userId, query, new Date());
  const classIds = page.items.map(({ classId }) => classId);
  const classSummaryById = await getClassSummariesById(pool, classIds, userId);
  const items = page.items.flatMap(({ id, position, offerExpiresAt, classId }) => {
    const classSummary = classSummaryById.get(classId);
    return classSummary ? [{ id, position, offerExpiresAt, class: classSummary }] : [];
  });
  return { ...page, items };
}
