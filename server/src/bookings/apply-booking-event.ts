import { updateSeatOffers } from '../classes/seat-offer-service.js';
import type { Transaction } from '../database/queries.js';
import { enqueueJobs } from '../jobs/job.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { reconcilePaymentJob, type Reconciliation } from './booking-jobs.js';
import {
  listTransitionNotifications,
  mergeClassCancellations,
  type BookingTransition,
} from './booking-notifications.js';
import { saveBookingStates, type BookingRow } from './booking-repository.js';
import { getBookingChanges, isPaymentNeeded, type BookingEvent } from './booking-transitions.js';
import { releaseSeats } from './seat-repository.js';

function listReconciliations({ before, after }: BookingTransition): Reconciliation[] {
  const { paymentId } = before;
  if (paymentId === null || !isPaymentNeeded(before, paymentId)) return [];
  return isPaymentNeeded(after, paymentId) ? [] : [{ paymentId }];
}

/**
 * Applies the transition table. It saves the new states with their seats, notifications and
 * jobs, in a number of statements that does not depend on the number of bookings.
 * The caller holds the lock of each booking's class. Returns the bookings that `event` applied to.
 */
export async function applyEventToBookings(
  transaction: Transaction,
  bookings: BookingRow[],
  event: BookingEvent,
): Promise<BookingRow[]> {
  const transitions = bookings.flatMap((before) => {
    const changes = getBookingChanges(before, event);
    return changes ? [{ before, after: { ...before, ...changes } }] : [];
  });
  if (transitions.length === 0) return [];

  const updatedBookings = transitions.map(({ after }) => after);
  const newlyCancelledBookings = transitions
    .filter(({ before, after }) => before.status !== 'cancelled' && after.status === 'cancelled')
    .map(({ after }) => after);
  await saveBookingStates(transaction, updatedBookings);
  await releaseSeats(transaction, newlyCancelledBookings);
  await updateSeatOffers(
    transaction,
    newlyCancelledBookings.map(({ classId }) => classId),
  );
  const notifications = transitions.flatMap(listTransitionNotifications);
  await createNotifications(transaction, mergeClassCancellations(notifications));
  await enqueueJobs(transaction, reconcilePaymentJob, transitions.flatMap(listReconciliations));
  return updatedBookings;
}

/** Returns the booking's new state, or `booking` itself when `event` does not apply to it. */
export async function applyBookingEvent(
  transaction: Transaction,
  booking: BookingRow,
  event: BookingEvent,
): Promise<BookingRow> {
  const [updatedBooking] = await applyEventToBookings(transaction, [booking], event);
  return updatedBooking ?? booking;
}
