import { z } from 'zod';
import { classSummarySchema } from '../classes/class-summary.js';
import { waitlistStatusSchema } from '../classes/waitlist-status.js';
import { idSchema } from '../http/field-schemas.js';
import { createCursorSchema, createPageSchema, limitSchema } from '../http/pagination.js';
import { userSummarySchema } from '../users/user-schemas.js';

const waitlistEntrySchema = waitlistStatusSchema
  .extend({ id: idSchema, class: classSummarySchema })
  .meta({ id: 'WaitlistEntry' });
export type WaitlistEntry = z.output<typeof waitlistEntrySchema>;

export const waitlistEntryPageSchema = createPageSchema('WaitlistEntryPage', waitlistEntrySchema);

const waitingStudentSchema = waitlistStatusSchema
  .extend({ id: idSchema, student: userSummarySchema, sequenceNumber: z.int() })
  .meta({ id: 'WaitingStudent', description: 'A waitlist entry as its teacher sees it' });
export type WaitingStudent = z.output<typeof waitingStudentSchema>;

export const waitingStudentPageSchema = createPageSchema(
  'WaitingStudentPage',
  waitingStudentSchema,
);

export const waitlistQuerySchema = z.object({
  cursor: createCursorSchema(
    z.tuple([z.coerce.number().pipe(z.int())]).transform(([sequenceNumber]) => sequenceNumber),
  ).optional(),
  limit: limitSchema,
});
export type WaitlistQuery = z.output<typeof waitlistQuerySchema>;
