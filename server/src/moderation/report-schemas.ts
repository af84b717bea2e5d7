import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/field-schemas.js';

const subjectTypeSchema = z
  .enum(['user', 'class', 'message', 'review', 'review_reply'])
  .meta({ id: 'ReportSubjectType' });
export type SubjectType = z.output<typeof subjectTypeSchema>;

export const newReportSchema = z
  .object({
    subjectType: subjectTypeSchema,
    subjectId: idSchema.describe("For review_reply, the review's id"),
    reason: z
      .enum(['harassment', 'inappropriate', 'spam', 'misleading', 'unsafe', 'other'])
      .meta({ id: 'ReportReason' }),
    details: createTextSchema(0, 1000).optional(),
  })
  .meta({ id: 'NewReport' });
export type NewReport = z.output<typeof newReportSchema>;
export type SubjectKey = Pick<NewReport, 'subjectType' | 'subjectId'>;
