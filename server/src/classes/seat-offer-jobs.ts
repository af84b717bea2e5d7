import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import type { Job } from '../jobs/job.js';

/** Keyed per class. It runs when the class's next offer expires, or else when the class starts. */
export const updateSeatOffersJob: Job<{ classId: string }> = {
  name: 'updateSeatOffers',
  payloadSchema: z.object({ classId: idSchema }),
};
