import { z } from 'zod';

export const deletionEffectsSchema = z
  .object({
    cancelledBookingCount: z.int().describe("The caller's upcoming bookings"),
    forfeitedBookingCount: z.int().describe('Of those, the paid ones that are past the cutoff'),
    cancelledClassCount: z.int().describe("The caller's upcoming classes that have students"),
  })
  .meta({ id: 'DeletionEffects' });
export type DeletionEffects = z.output<typeof deletionEffectsSchema>;
