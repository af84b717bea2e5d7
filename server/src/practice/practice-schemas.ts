import { z } from 'zod';
import { timeZoneSchema } from '../classes/class-schemas.js';

export const practiceQuerySchema = z.object({
  timeZone: timeZoneSchema.describe('A week starts on Monday at 00:00 in this zone'),
});

export const practiceSummarySchema = z
  .object({
    classCount: z.int(),
    totalMinutes: z.int(),
    consecutiveWeekCount: z.int().describe('Weeks with a class, up to this week or the last one'),
  })
  .meta({ id: 'PracticeSummary' });
export type PracticeSummary = z.output<typeof practiceSummarySchema>;
