import type { BookingRow } from '../bookings/booking-repository.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../database/queries.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import { buildUserSummarySql } from '../users/user-summary-sql.js';
import type { NewReview, Review, ReviewChanges } from './review-schemas.js';

const SELECT_REVIEWS = `
  SELECT
    reviews.id,
    reviews.rating,
    reviews.text,
    reviews.reply,
    ${buildUserSummarySql('students')} AS student,
    reviews.teacher_id AS "teacherId",
    classes.title AS "classTitle",
    reviews.created_at AS "createdAt"
  FROM reviews
  JOIN users AS students ON students.id = reviews.student_id
  JOIN bookings ON bookings.id = reviews.booking_id
  JOIN classes ON classes.id = bookings.class_id`;

export function findReview(database: Database, reviewId: string): Promise<Review | null> {
  return queryOptionalRow(database, `${SELECT_REVIEWS} WHERE reviews.id = $1`, [reviewId]);
}

export async function listTeacherReviews(
  database: Database,
  teacherId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const rows = await queryRows<Review>(
    database,
    `${SELECT_REVIEWS}
     WHERE reviews.teacher_id = $1
       AND ($2::timestamptz IS NULL OR (reviews.created_at, reviews.id) < ($2, $3))
     ORDER BY reviews.created_at DESC, reviews.id DESC
     LIMIT $4`,
    [teacherId, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Returns null when the booking already has a review. */
export function insertReview(
  database: Database,
  booking: Pick<BookingRow, 'id' | 'studentId' | 'teacherId'>,
  { rating, text = '' }: NewReview,
  now: Date,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO reviews (booking_id, student_id, teacher_id, rating, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (booking_id) DO NOTHING
     RETURNING id`,
    [booking.id, booking.studentId, booking.teacherId, rating, text, now],
  );
}

export async function saveReviewChanges(
  database: Database,
  reviewId: string,
  { rating, text }: ReviewChanges,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE reviews SET rating = COALESCE($2, rating), text = COALESCE($3, text) WHERE id = $1',
    [reviewId, rating, text],
  );
}

/** A null `reply` deletes it. */
export async function saveReply(
  database: Database,
  reviewId: string,
  reply: string | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE reviews SET reply = $2 WHERE id = $1', [
    reviewId,
    reply,
  ]);
}

/** Deletes the review with its reply. A trigger updates the teacher's rating. */
export async function deleteReview(database: Database, reviewId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM reviews WHERE id = $1', [reviewId]);
}
