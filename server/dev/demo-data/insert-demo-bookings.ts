import { randomUUID } from 'node:crypto';
import { min, subHours } from 'date-fns';
import type { BookingRow } from '../../src/bookings/booking-repository.js';
import {
  createInitialState,
  getBookingChanges,
  type BookingEvent,
  type BookingState,
} from '../../src/bookings/booking-transitions.js';
import { reserveSeat } from '../../src/bookings/seat-repository.js';
import type { ClassRow } from '../../src/classes/class-repository.js';
import type { DemoBookingOutcome, DemoDate } from './demo-class.js';
import { MAYA, OTHER_STUDENTS } from './demo-people.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

const UNPAID_BOOKING_COUNT = 2;
const LATEST_BOOKING_AGE_HOURS = 42;
const BOOKING_INTERVAL_HOURS = 5;

const EVENTS_BY_OUTCOME: Record<DemoBookingOutcome, BookingEvent[]> = {
  confirmed: [],
  paid: [{ type: 'cash_received' }],
  attended: [{ type: 'cash_received' }, { type: 'attendance_recorded', status: 'attended' }],
  no_show: [{ type: 'attendance_recorded', status: 'no_show' }],
};

function createBookingState({ priceMinor }: ClassRow, outcome: DemoBookingOutcome): BookingState {
  return EVENTS_BY_OUTCOME[outcome].reduce(
    (state, event) => ({ ...state, ...getBookingChanges(state, event) }),
    createInitialState(priceMinor === 0 ? null : 'cash', priceMinor),
  );
}

function selectOutcome(
  { dayOffset, cancelReason }: DemoDate,
  studentIndex: number,
): DemoBookingOutcome {
  if (cancelReason) return 'confirmed';
  if (dayOffset < 0) return 'attended';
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
      ...createBookingState(yogaClass, outcome),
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
  return bookings;
}
