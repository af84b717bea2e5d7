import { subMinutes } from 'date-fns';
import type { Pool } from 'pg';
import { getOwnClass } from '../classes/class-access.js';
import { runInTransaction, type Transaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import type { ErrorCode } from '../http/error-codes.js';
import { applyBookingEvent } from './apply-booking-event.js';
import { lockBooking, type BookingRow } from './booking-repository.js';
import {
  enrollmentSchema,
  type Enrollment,
  type EnrollmentPage,
  type EnrollmentsQuery,
} from './booking-schemas.js';
import { getBookingAs } from './booking-service.js';
import { getBookingChanges, getRefundDueMinor, type BookingEvent } from './booking-transitions.js';
import {
  getEnrollment,
  getEnrollmentTotals,
  listEnrollments,
  type EnrollmentRow,
} from './enrollment-repository.js';

const ATTENDANCE_LEAD_MINUTES = 30;

/** Returns why the teacher cannot cause `event` now, or null when they can. */
function findEventRefusal(booking: BookingRow, event: BookingEvent, now: Date): ErrorCode | null {
  if (getBookingChanges(booking, event) === null) return 'booking_state_conflict';
  const isAttendanceOpen = now >= subMinutes(booking.startsAt, ATTENDANCE_LEAD_MINUTES);
  return event.type === 'attendance_recorded' && !isAttendanceOpen ? 'attendance_not_open' : null;
}

function buildEnrollment(row: EnrollmentRow, now: Date): Enrollment {
  const isAllowed = (event: BookingEvent): boolean => findEventRefusal(row, event, now) === null;
  // Parsing drops the fields of the row that the response does not declare.
  return enrollmentSchema.parse({
    ...row,
    refundDueMinor: getRefundDueMinor(row),
    canMarkCashReceived: isAllowed({ type: 'cash_received' }),
    canMarkRefundReturned: isAllowed({ type: 'refund_returned' }),
    canRecordAttendance: isAllowed({ type: 'attendance_recorded', status: 'attended' }),
    canRemove: isAllowed({ type: 'cancelled', cause: 'teacher' }),
  } satisfies Enrollment);
}

export async function getEnrollmentPage(
  pool: Pool,
  userId: string,
  classId: string,
  query: EnrollmentsQuery,
): Promise<EnrollmentPage> {
  const now = new Date();
  await getOwnClass(pool, userId, classId);
  const [{ items, nextCursor }, totals] = await Promise.all([
    listEnrollments(pool, classId, query),
    getEnrollmentTotals(pool, classId),
  ]);
  return { items: items.map((row) => buildEnrollment(row, now)), nextCursor, totals };
}

export async function applyTeacherEvent(
  transaction: Transaction,
  userId: string,
  bookingId: string,
  event: BookingEvent,
): Promise<Enrollment> {
  const now = new Date();
  await getBookingAs(transaction, 'teacher', userId, bookingId);
  const booking = await lockBooking(transaction, bookingId);
  const refusal = findEventRefusal(booking, event, now);
  if (refusal) {
    const state = `status ${booking.status}, paymentStatus ${booking.paymentStatus}`;
    throw new ApiError(refusal, `${event.type} does not apply now (${state})`);
  }
  await applyBookingEvent(transaction, booking, event);
  return buildEnrollment(await getEnrollment(transaction, bookingId), now);
}

export function updateEnrollment(
  pool: Pool,
  userId: string,
  bookingId: string,
  event: BookingEvent,
): Promise<Enrollment> {
  return runInTransaction(pool, (transaction) =>
    applyTeacherEvent(transaction, userId, bookingId, event),
  );
}
