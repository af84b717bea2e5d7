import type { Pool } from 'pg';
import { getMyBooking } from '../bookings/booking-service.js';
import { ApiError } from '../http/api-error.js';
import {
  deleteReview,
  findReview,
  insertReview,
  saveReply,
  saveReviewChanges,
} from './review-repository.js';
import type { NewReview, Review, ReviewChanges } from './review-schemas.js';

async function getReview(pool: Pool, reviewId: string): Promise<Review> {
  const review = await findReview(pool, reviewId);
  if (!review) throw new ApiError('not_found', `Review ${reviewId} does not exist`);
  return review;
}

async function assertReviewRole(
  pool: Pool,
  role: 'student' | 'teacher',
  userId: string,
  reviewId: string,
): Promise<void> {
  const { student, teacherId } = await getReview(pool, reviewId);
  if (userId === (role === 'student' ? student.id : teacherId)) return;
  throw new ApiError('forbidden', `User ${userId} is not the ${role} of review ${reviewId}`);
}

export async function createReview(
  pool: Pool,
  userId: string,
  bookingId: string,
  input: NewReview,
): Promise<Review> {
  const booking = await getMyBooking(pool, userId, bookingId);
  if (!booking.canReview && !booking.review) {
    throw new ApiError('review_not_allowed', `canReview is false for booking ${bookingId}`);
  }
  const { teacherId } = booking.class;
  const review = await insertReview(pool, { ...booking, teacherId }, input, new Date());
  if (!review) throw new ApiError('already_reviewed', `Booking ${bookingId} has a review`);
  return getReview(pool, review.id);
}

export async function updateOwnReview(
  pool: Pool,
  userId: string,
  reviewId: string,
  changes: ReviewChanges,
): Promise<Review> {
  await assertReviewRole(pool, 'student', userId, reviewId);
  await saveReviewChanges(pool, reviewId, changes);
  return getReview(pool, reviewId);
}

export async function deleteOwnReview(pool: Pool, userId: string, reviewId: string): Promise<void> {
  await assertReviewRole(pool, 'student', userId, reviewId);
  await deleteReview(pool, reviewId);
}

/** A null `reply` deletes it. */
export async function updateReply(
  pool: Pool,
  userId: string,
  reviewId: string,
  reply: string | null,
): Promise<Review> {
  await assertReviewRole(pool, 'teacher', userId, reviewId);
  await saveReply(pool, reviewId, reply);
  return getReview(pool, reviewId);
}
