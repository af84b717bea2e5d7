import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import type { Job } from '../jobs/job.js';

export const enforceSuspensionJob: Job<{ userId: string }> = {
  name: 'enforceSuspension',
  payloadSchema: z.object({ userId: idSchema }),
};
