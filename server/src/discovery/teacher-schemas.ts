import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import { teacherRatingSchema } from '../users/teacher-rating.js';
import { socialLinkSchema, userSummarySchema } from '../users/user-schemas.js';

export const teacherParamsSchema = z.object({ teacherId: idSchema });

/** What any user may see of a teacher. */
export const teacherSchema = userSummarySchema
  .extend({
    bio: z.string(),
    homeCity: z.string().nullable(),
    socialLinks: z.array(socialLinkSchema),
    styles: z.array(z.string()),
    yearsExperience: z.int(),
    rating: teacherRatingSchema.nullable(),
    isFollowed: z.boolean().describe('Whether the caller follows the teacher'),
    upcomingClassCount: z.int(),
    classesTaughtCount: z.int().describe('Completed classes'),
    studentsServedCount: z.int().describe('Their distinct confirmed or attended students'),
  })
  .meta({ id: 'Teacher' });
export type Teacher = z.output<typeof teacherSchema>;
