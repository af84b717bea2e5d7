import type { Pool } from 'pg';
import {
  buildBookingSummary,
  canStudentCancel,
  getCancellationDeadline,
  isConfirmedStatus,
} from '../classes/booking-summary.js';
import { getVisibleClass } from '../classes/class-access.js';
import { getClassSummariesById } from '../classes/class-summary-repository.js';
import type { ClassSummary } from '../classes/class-summary.js';
import { runInTransaction, type Database } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import type { Page } from '../http/pagination.js';
import { applyBookingEvent } from './apply-booking-event.js';
import {
  findBooking,
  listStudentBookings,
  lockBooking,
  type BookingRow,
} from './booking-repository.js';
import { bookingSchema, type Booking, type MyBookingsQuery } from './booking-schemas.js';
import { getRefundDueMinor } from './booking-transitions.js';

/** The booking's other party gets `forbidden`; to anyone else the booking does not exist. */
export async function getBookingAs(
  database: Database,
  role: 'student' | 'teacher',
  userId: string,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await findBooking(database, bookingId);
  if (booking?.studentId !== userId && booking?.teacherId !== userId) {
    throw new ApiError('not_found', `Booking ${bookingId} does not exist`);
  }
  if (booking[`${role}Id`] === userId) return booking;
  throw new ApiError('forbidden', `User ${userId} is not the ${role} of booking ${bookingId}`);
}

export function buildBooking(booking: BookingRow, classSummary: ClassSummary, now: Date): Booking {
  // Parsing drops the fields of both rows that the response does not declare.
  return bookingSchema.parse({
    ...booking,
    ...buildBookingSummary(booking, booking.startsAt, now),
    class: classSummary,
    refundDueMinor: getRefundDueMinor(booking),
    meetingUrl: isConfirmedStatus(booking.status) ? booking.meetingUrl : null,
    cancellationDeadline: getCancellationDeadline(booking.startsAt),
  } satisfies Booking);
}

export async function getMyBooking(
  pool: Pool,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  const booking = await getBookingAs(pool, 'student', userId, bookingId);
  return buildBooking(booking, await getVisibleClass(pool, userId, booking.classId), new Date());
}

export async function listMyBookings(
  pool: Pool,
  userId: string,
  query: MyBookingsQuery,
): Promise<Page<Booking>> {
  const now = new Date();
  const page = await listStudentBookings(pool, userId, query, now);
  const classIds = page.items.map(({ classId }) => classId);
  const classSummaryById = await getClassSummariesById(pool, classIds);
  const items = page.items.flatMap((booking) => {
    const classSummary = classSummaryById.get(booking.classId);
    return classSummary ? [buildBooking(booking, classSummary, now)] : [];
  });
  return { ...page, items };
}

/** Cancelling a cancelled booking changes nothing, so a client can repeat the request. */
export async function cancelBooking(
  pool: Pool,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  await getBookingAs(pool, 'student', userId, bookingId);
  await runInTransaction(pool, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (booking.status === 'cancelled') return;
    if (!canStudentCancel(booking.status, booking.startsAt, new Date())) {
      const deadline = getCancellationDeadline(booking.startsAt).toISOString();
      throw new ApiError('cancellation_deadline_passed', `cancellationDeadline was ${deadline}`);
    }
    await applyBookingEvent(transaction, booking, { type: 'cancelled', cause: 'student' });
  });
  return getMyBooking(pool, userId, bookingId);
}
