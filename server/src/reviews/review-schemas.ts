import { z } from 'zod';
import { reviewSummarySchema } from '../bookings/booking-schemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { userSummarySchema } from '../users/user-schemas.js';

const MAX_RATING = 5;
const MAX_TEXT_LENGTH = 1000;

export const reviewParamsSchema = z.object({ reviewId: idSchema });

const reviewFieldsSchema = z.object({
  rating: z.int().min(1).max(MAX_RATING),
  text: createTextSchema(0, MAX_TEXT_LENGTH),
});

export const newReviewSchema = reviewFieldsSchema.partial({ text: true });
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewChangesSchema = reviewFieldsSchema.partial();
export type ReviewChanges = z.output<typeof reviewChangesSchema>;

export const replySchema = z.object({ text: createTextSchema(1, MAX_TEXT_LENGTH) });

export const reviewSchema = reviewSummarySchema
  .extend({
    student: userSummarySchema,
    teacherId: idSchema,
    classTitle: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema('ReviewPage', reviewSchema);
