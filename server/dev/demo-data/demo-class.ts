import { daysInWeek } from 'date-fns/constants';
import type { DemoPerson } from './demo-people.js';

export type DemoBookingOutcome = 'confirmed' | 'paid' | 'attended' | 'no_show';

export interface DemoDate {
  /** Days from today in the teacher's city, or from next Saturday for a weekend class. */
  dayOffset: number;
  /** Includes the demo student's booking. */
  enrolledCount: number;
  demoBooking?: DemoBookingOutcome;
  isDraft?: true;
  wasRescheduled?: true;
  cancelReason?: string;
}

/** Each of `dates` becomes a class. One that lasts longer than a day is a retreat. */
export interface DemoClass {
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
