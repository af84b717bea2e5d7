import { randomUUID } from 'node:crypto';
import { min, subHours } from 'date-fns';
import { saveBookingStates, type BookingRow } from '../../src/bookings/booking-repository.js';
import { createInitialState, type BookingState } from '../../src/bookings/booking-transitions.js';
import { reserveSeat } from '../../src/bookings/seat-repository.js';
import type { ClassRow } from '../../src/classes/class-repository.js';
import type { DemoBookingOutcome, DemoDate } from './demo-class.js';
import { MAYA, OTHER_STUDENTS } from './demo-people.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

const UNPAID_BOOKING_COUNT = 2;
const LATEST_BOOKING_AGE_HOURS = 42;
const BOOKING_INTERVAL_HOURS = 5;

const STATUS_BY_OUTCOME: Record<DemoBookingOutcome, BookingState['status']> = {
  confirmed: 'confirmed',
  paid: 'confirmed',
  attended: 'attended',
  no_show: 'no_show',
  refunded: 'attended',
};

/** Assigns the class's methods round-robin. An unpaid booking uses cash, if the class offers it. */
function createBookingState(
  { priceMinor, paymentMethods }: ClassRow,
  outcome: DemoBookingOutcome,
  studentIndex: number,
): BookingState {
  const status = STATUS_BY_OUTCOME[outcome];
  const isUnpaid = outcome === 'confirmed' || outcome === 'no_show';
  if (isUnpaid && paymentMethods.includes('cash')) {
    return { ...createInitialState('cash', priceMinor), status };
  }

  const paymentMethod = paymentMethods[studentIndex % paymentMethods.length] ?? null;
  const isRefunded = outcome === 'refunded';
  return {
    ...createInitialState(paymentMethod, priceMinor),
    status,
    paymentStatus: isRefunded ? 'refunded' : 'paid',
    refundedAmountMinor: isRefunded ? priceMinor : 0,
  };
}

function selectOutcome(
  { dayOffset, cancelReason, hasRefund }: DemoDate,
  studentIndex: number,
): DemoBookingOutcome {
  if (cancelReason) return 'confirmed';
  if (dayOffset < 0) return hasRefund && studentIndex === 0 ? 'refunded' : 'attended';
  return studentIndex < UNPAID_BOOKING_COUNT ? 'confirmed' : 'paid';
}

export async function insertDemoBookings(
  context: DemoContext,
  yogaClass: ClassRow,
  date: DemoDate,
): Promise<BookingRow[]> {
  const attendees = [
    ...(date.demoBooking ? [{ student: MAYA, outcome: date.demoBooking }] : []),
    ...OTHER_STUDENTS.map((student, index) => ({ student, outcome: selectOutcome(date, index) })),
  ].slice(0, date.enrolledCount);
  const latestBookingTime = subHours(
    min([context.now, yogaClass.startsAt]),
    LATEST_BOOKING_AGE_HOURS,
  );

  const bookings: BookingRow[] = [];
  for (const [index, { student, outcome }] of attendees.entries()) {
    const booking: BookingRow = {
      ...createBookingState(yogaClass, outcome, index),
      id: randomUUID(),
      classId: yogaClass.id,
      studentId: await findOrInsertDemoUser(context, student),
      currency: yogaClass.currency,
      createdAt: subHours(latestBookingTime, index * BOOKING_INTERVAL_HOURS),
      teacherId: yogaClass.teacherId,
      startsAt: yogaClass.startsAt,
      meetingUrl: yogaClass.meetingUrl,
      classRevision: yogaClass.revision,
    };
    if (!(await reserveSeat(context.transaction, booking))) {
      throw new Error(`Demo class "${yogaClass.title}" has no seat for booking ${index}`);
    }
    bookings.push(booking);
  }
  // reserveSeat stores no refunded amount.
  if (date.hasRefund) await saveBookingStates(context.transaction, bookings);
  return bookings;
}
