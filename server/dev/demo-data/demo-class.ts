import { daysInWeek } from 'date-fns/constants';
import type { NewClass } from '../../src/classes/class-schemas.js';
import type { DemoPerson } from './demo-people.js';

const REFUND_INTERVAL_WEEKS = 4;

export type DemoBookingOutcome = 'confirmed' | 'paid' | 'attended' | 'no_show' | 'refunded';

export interface DemoDate {
  /** Days from today in the teacher's city, or from next Saturday for a weekend class. */
  dayOffset: number;
  /** Includes the demo student's booking. */
  enrolledCount: number;
  demoBooking?: DemoBookingOutcome;
  isDraft?: true;
  wasRescheduled?: true;
  /** The teacher refunded one student after the class. */
  hasRefund?: boolean;
  cancelReason?: string;
}

/** Each of `dates` becomes a class. One that lasts longer than a day is a retreat. */
export interface DemoClass extends Pick<NewClass, 'level' | 'language' | 'whatToBring'> {
  teacher: DemoPerson;
  title: string;
  categoryName: string;
  description: string;
  location: { address: string; lat: number; lng: number } | { meetingUrl: string };
  /** The wall time in the teacher's city. */
  startTime: string;
  durationMin: number;
  capacity: number;
  priceMinor: number;
  isWeekendClass?: true;
  dates: DemoDate[];
}

/** `enrolledCount` is that of the first date; later dates have fewer bookings. */
export function listWeeklyDates({
  dayOffset,
  weekCount,
  enrolledCount,
}: DemoDate & { weekCount: number }): DemoDate[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => ({
    dayOffset: dayOffset + weekIndex * daysInWeek,
    enrolledCount: Math.floor(enrolledCount / (weekIndex + 1)),
  }));
}

/** One date a week for each of `enrolledCounts`, the last at `lastDayOffset`. */
export function listPastWeeklyDates(lastDayOffset: number, enrolledCounts: number[]): DemoDate[] {
  return enrolledCounts.map((enrolledCount, index) => {
    const weeksBeforeLast = enrolledCounts.length - 1 - index;
    return {
      dayOffset: lastDayOffset - weeksBeforeLast * daysInWeek,
      enrolledCount,
      hasRefund: weeksBeforeLast % REFUND_INTERVAL_WEEKS === 0,
    };
  });
}
