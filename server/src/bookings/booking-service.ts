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
import {
  bookingSchema,
  type Booking,
  type MyBookingsQuery,
  type PastBookingFields,
} from './booking-schemas.js';
import { getRefundDueMinor } from './booking-transitions.js';
import { getPastFieldsByBookingId } from './past-booking-repository.js';

const UPCOMING_BOOKING_FIELDS: PastBookingFields = {
  review: null,
  canReview: false,
  canBookAgain: false,
  nextClassId: null,
};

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

export function buildBooking(
  booking: BookingRow,
  classSummary: ClassSummary,
  now: Date,
  pastFields = UPCOMING_BOOKING_FIELDS,
): Booking {
  // Parsing drops the fields of both rows that the response does not declare.
  return bookingSchema.parse({
    ...booking,
    ...buildBookingSummary(booking, booking.startsAt, now),
    ...pastFields,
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
  const now = new Date();
  const [yogaClass, pastFieldsById] = await Promise.all([
    getVisibleClass(pool, userId, booking.classId),
    getPastFieldsByBookingId(pool, [bookingId], now),
  ]);
  return buildBooking(booking, yogaClass, now, pastFieldsById.get(bookingId));
}

export async function listMyBookings(
  pool: Pool,
  userId: string,
  query: MyBookingsQuery,
): Promise<Page<Booking>> {
  const now = new Date();
  const page = await listStudentBookings(pool, userId, query, now);
  const classIds = page.items.map(({ classId }) => classId);
  const pastBookingIds = query.period === 'past' ? page.items.map(({ id }) => id) : [];
  const [classSummaryById, pastFieldsById] = await Promise.all([
    getClassSummariesById(pool, classIds),
    getPastFieldsByBookingId(pool, pastBookingIds, now),
  ]);
  const items = page.items.flatMap((booking) => {
    const classSummary = classSummaryById.get(booking.classId);
    const pastFields = pastFieldsById.get(booking.id);
    return classSummary ? [buildBooking(booking, classSummary, now, pastFields)] : [];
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
