import { z } from 'zod';

export const teacherRatingSchema = z
  .object({ average: z.number(), count: z.int() })
  .meta({ id: 'TeacherRating', description: "Of all the teacher's reviews" });

/** Returns the SQL expression of a TeacherRating, which is NULL for a teacher with no review. */
export function buildTeacherRatingSql(teacherIdColumn: string): string {
  return `(
    SELECT json_build_object('average', rating_sum::float8 / review_count, 'count', review_count)
    FROM teacher_ratings
    WHERE teacher_ratings.teacher_id = ${teacherIdColumn} AND review_count > 0
  )`;
}
