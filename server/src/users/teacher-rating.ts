import { z } from 'zod';

export const teacherRatingSchema = z
  .object({ average: z.number(), count: z.int() })
  .meta({ id: 'TeacherRating', description: "Of all the teacher's reviews" });

/** Returns the SQL expression of a TeacherRating, which is NULL for a teacher with no review. */
export function buildTeacherRatingSql(teacherIdColumn: string): string {
  return `(SELECT rating FROM teacher_ratings WHERE teacher_id = ${teacherIdColumn})`;
}
