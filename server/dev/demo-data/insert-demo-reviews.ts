import { addHours } from 'date-fns';
import { insertReview, saveReply } from '../../src/reviews/review-repository.js';
import type { InsertedClass } from './insert-demo-class.js';
import type { DemoContext } from './insert-demo-users.js';

/** The demo student has not reviewed later classes, and so has a review to write. */
const LAST_REVIEWED_DAY_OFFSET = -6;
const STUDENTS_PER_REVIEW = 3;
const REVIEW_DELAY_HOURS = 4;

const REVIEWS = [
  {
    rating: 5,
    text: 'Clear cues, no rush, and an option for every body. I felt better for the whole day.',
    reply: 'Thank you! It was lovely to have you with us.',
  },
  { rating: 5, text: 'My first class in years, and I never felt lost.' },
  { rating: 4, text: 'A warm group and a calm pace. I would have liked a longer rest at the end.' },
  { rating: 5, text: '' },
  { rating: 5, text: 'The best hour of my week.', reply: 'That makes my week too. See you soon.' },
  { rating: 5, text: 'I booked while travelling and was made welcome at once.' },
  { rating: 4, text: '' },
];

export async function insertDemoReviews(
  { transaction }: DemoContext,
  classes: InsertedClass[],
): Promise<void> {
  const reviewedBookings = classes.flatMap(({ date, bookings }, classIndex) =>
    bookings.filter(({ status }, index) => {
      if (status !== 'attended') return false;
      if (date.demoBooking && index === 0) return date.dayOffset <= LAST_REVIEWED_DAY_OFFSET;
      return (classIndex + index) % STUDENTS_PER_REVIEW === 0;
    }),
  );
  for (const [reviewIndex, { reply, ...fields }] of REVIEWS.entries()) {
    const bookings = reviewedBookings.filter((_, index) => index % REVIEWS.length === reviewIndex);
    for (const booking of bookings) {
      const createdAt = addHours(booking.startsAt, REVIEW_DELAY_HOURS + reviewIndex);
      const review = await insertReview(transaction, booking, fields, createdAt);
      if (review && reply) await saveReply(transaction, review.id, reply);
    }
  }
}
