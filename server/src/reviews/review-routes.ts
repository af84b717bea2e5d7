import { bookingParamsSchema } from '../bookings/booking-schemas.js';
import { teacherParamsSchema } from '../discovery/teacher-schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { listTeacherReviews } from './review-repository.js';
import {
  newReviewSchema,
  replySchema,
  reviewChangesSchema,
  reviewPageSchema,
  reviewParamsSchema,
  reviewSchema,
} from './review-schemas.js';
import { createReview, deleteOwnReview, updateOwnReview, updateReply } from './review-service.js';

export const reviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/teachers/{teacherId}/reviews',
    operationId: 'listTeacherReviews',
    summary: "Lists the reviews of a teacher's classes, newest first",
    tags: ['Reviews'],
    params: teacherParamsSchema,
    query: pageQuerySchema,
    response: reviewPageSchema,
    handle: ({ context, params, query }) =>
      listTeacherReviews(context.pool, params.teacherId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/{bookingId}/reviews',
    operationId: 'createReview',
    summary: "Reviews the caller's confirmed or attended booking, once its class has ended",
    tags: ['Reviews', 'Bookings', 'Classes'],
    params: bookingParamsSchema,
    body: newReviewSchema,
    status: 201,
    response: reviewSchema,
    handle: ({ context, userId, params, body }) =>
      createReview(context.pool, userId, params.bookingId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/reviews/{reviewId}',
    operationId: 'updateReview',
    summary: "Changes the rating or the text of the caller's review",
    tags: ['Reviews', 'Bookings', 'Classes'],
    params: reviewParamsSchema,
    body: reviewChangesSchema,
    response: reviewSchema,
    handle: ({ context, userId, params, body }) =>
      updateOwnReview(context.pool, userId, params.reviewId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/{reviewId}',
    operationId: 'deleteReview',
    summary: "Deletes the caller's review with its reply",
    tags: ['Reviews', 'Bookings', 'Classes'],
    params: reviewParamsSchema,
    handle: ({ context, userId, params }) => deleteOwnReview(context.pool, userId, params.reviewId),
  }),
  defineRoute({
    method: 'put',
    path: '/reviews/{reviewId}/reply',
    operationId: 'saveReviewReply',
    summary: "Adds or replaces the teacher's reply",
    tags: ['Reviews'],
    params: reviewParamsSchema,
    body: replySchema,
    response: reviewSchema,
    handle: ({ context, userId, params, body }) =>
      updateReply(context.pool, userId, params.reviewId, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/{reviewId}/reply',
    operationId: 'deleteReviewReply',
    summary: "Deletes the teacher's reply",
    tags: ['Reviews'],
    params: reviewParamsSchema,
    response: reviewSchema,
    handle: ({ context, userId, params }) =>
      updateReply(context.pool, userId, params.reviewId, null),
  }),
];
