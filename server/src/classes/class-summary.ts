import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { buildTeacherRatingSql, teacherRatingSchema } from '../users/teacher-rating.js';
import { userSummarySchema } from '../users/user-schemas.js';
import { buildUserSummarySql } from '../users/user-summary-sql.js';

export const classFormatSchema = z.enum(['in_person', 'online', 'retreat']);

/** A class as lists show it. It holds nothing private, so no `meetingUrl`. */
export const classSummarySchema = z
  .object({
    id: idSchema,
    teacherId: idSchema,
    teacher: userSummarySchema,
    teacherRating: teacherRatingSchema.nullable(),
    title: z.string(),
    categoryId: idSchema,
    categoryName: z.string(),
    coverPhotoUrl: z.string().nullable(),
    format: classFormatSchema,
    startsAt: timestampSchema,
    timeZone: z.string(),
    durationMin: z.int(),
    capacity: z.int(),
    enrolledCount: z.int(),
    freeSeatCount: z
      .int()
      .describe(
        'Seats that are neither booked nor offered. Class lists and details add a seat that is offered to the caller',
      ),
    priceMinor: z.int(),
    currency: z.string(),
    address: z.string().nullable(),
    city: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    status: z.enum(['draft', 'published', 'cancelled', 'completed']),
  })
  .meta({ id: 'ClassSummary' });
export type ClassSummary = z.output<typeof classSummarySchema>;

export const classPageSchema = createPageSchema('ClassPage', classSummarySchema);

/**
 * Returns the select list of a ClassSummary, as the user with the id `viewerIdSql` sees it.
 * The query needs `classes` and CLASS_SUMMARY_JOINS.
 */
export function buildClassSummaryColumns(viewerIdSql: string): string {
  return `
    classes.id,
    classes.teacher_id AS "teacherId",
    ${buildUserSummarySql('teachers')} AS teacher,
    ${buildTeacherRatingSql('classes.teacher_id')} AS "teacherRating",
    classes.title,
    classes.category_id AS "categoryId",
    categories.name AS "categoryName",
    '/photos/' || classes.cover_photo_id AS "coverPhotoUrl",
    classes.format,
    classes.starts_at AS "startsAt",
    classes.time_zone AS "timeZone",
    classes.duration_min AS "durationMin",
    classes.capacity,
    classes.enrolled_count AS "enrolledCount",
    classes.capacity - classes.enrolled_count
      - cardinality(array_remove(classes.offered_student_ids, ${viewerIdSql})) AS "freeSeatCount",
    classes.price_minor AS "priceMinor",
    classes.currency,
    classes.address,
    classes.city,
    classes.lat,
    classes.lng,
    classes.status`;
}

/** For a viewer who holds no waitlist offer. */
export const CLASS_SUMMARY_COLUMNS = buildClassSummaryColumns('NULL');

export const CLASS_SUMMARY_JOINS = `
  JOIN users AS teachers ON teachers.id = classes.teacher_id
  JOIN categories ON categories.id = classes.category_id`;
