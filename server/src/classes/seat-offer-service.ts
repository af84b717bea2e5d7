import { addMinutes, min } from 'date-fns';
import type { Transaction } from '../database/queries.js';
import { enqueueJob } from '../jobs/job.js';
import { isPastCancellationDeadline } from './booking-summary.js';
import { findClass, type ClassRow } from './class-repository.js';
import { updateSeatOffersJob } from './seat-offer-jobs.js';
import { notifySeatOffers, notifyWaitlistChange } from './seat-offer-notifications.js';
import {
  deleteWaitlistEntries,
  listWaitlistEntries,
  listWaitlistedClasses,
  saveSeatOffers,
  type WaitlistEntryRow,
} from './seat-offer-repository.js';

const OFFER_DURATION_MINUTES = 120;
/** Applies after the cancellation deadline. */
const LATE_OFFER_DURATION_MINUTES = 15;

/** A held offer keeps its expiry, unless the class now starts earlier. */
function getOfferExpiry({ offerExpiresAt }: WaitlistEntryRow, startsAt: Date, now: Date): Date {
  const durationMinutes = isPastCancellationDeadline(startsAt, now)
    ? LATE_OFFER_DURATION_MINUTES
    : OFFER_DURATION_MINUTES;
  return min([offerExpiresAt ?? addMinutes(now, durationMinutes), startsAt]);
}

function listStudentIds(entries: WaitlistEntryRow[]): string[] {
  return entries.map(({ studentId }) => studentId);
}

async function closeWaitlist(transaction: Transaction, { id, status }: ClassRow): Promise<void> {
  const entries = await listWaitlistEntries(transaction, id);
  await deleteWaitlistEntries(transaction, [id], listStudentIds(entries));
  await saveSeatOffers(transaction, id, []);
  if (status === 'cancelled') {
    await notifyWaitlistChange(transaction, id, entries, 'class_cancelled');
  }
}

async function assignFreeSeats(
  transaction: Transaction,
  yogaClass: ClassRow,
  now: Date,
): Promise<void> {
  const { id: classId, startsAt, capacity, enrolledCount } = yogaClass;
  const isExpired = ({ offerExpiresAt }: WaitlistEntryRow): boolean =>
    offerExpiresAt !== null && offerExpiresAt <= now;
  const entries = await listWaitlistEntries(transaction, classId);
  const expiredEntries = entries.filter(isExpired);
  const queue = entries.filter((entry) => !isExpired(entry));

  const seatCount = capacity - enrolledCount;
  const offers = queue
    .slice(0, seatCount)
    .map((entry) => ({ ...entry, offerExpiresAt: getOfferExpiry(entry, startsAt, now) }));
  await deleteWaitlistEntries(transaction, [classId], listStudentIds(expiredEntries));
  await saveSeatOffers(transaction, classId, offers);

  const newOffers = offers.filter(
    ({ studentId }) => !yogaClass.offeredStudentIds.includes(studentId),
  );
  const withdrawnOffers = queue.slice(seatCount).filter((entry) => entry.offerExpiresAt !== null);
  await notifySeatOffers(transaction, yogaClass, newOffers);
  await notifyWaitlistChange(transaction, classId, withdrawnOffers, 'offer_withdrawn');
  await notifyWaitlistChange(transaction, classId, expiredEntries, 'offer_expired');

  const runAt = min([startsAt, ...offers.map(({ offerExpiresAt }) => offerExpiresAt)]);
  await enqueueJob(transaction, updateSeatOffersJob, { classId }, { runAt, key: classId });
}

/**
 * Restores the waitlist's invariant: the free seats of a class are offered to its first entries,
 * and a started or cancelled class has no waitlist. Every change to a class's seats, start,
 * status or waitlist calls it in the same transaction, with the lock of each class.
 */
export async function updateSeatOffers(
  transaction: Transaction,
  classIds: string[],
): Promise<void> {
  if (classIds.length === 0) return;
  const now = new Date();
  for (const { id } of await listWaitlistedClasses(transaction, classIds)) {
    const yogaClass = await findClass(transaction, id);
    if (!yogaClass) continue;
    const isOpen = yogaClass.status === 'published' && yogaClass.startsAt > now;
    if (isOpen) await assignFreeSeats(transaction, yogaClass, now);
    else await closeWaitlist(transaction, yogaClass);
  }
}
