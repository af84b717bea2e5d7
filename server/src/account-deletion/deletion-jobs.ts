import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import type { Job } from '../jobs/job.js';

export const repeatErasureJob: Job<{ userId: string }> = {
  name: 'repeatAccountErasure',
  payloadSchema: z.object({ userId: idSchema }),
};

export interface Settlement {
  userId: string;
  retryCount: number;
}

export const settleDeletedAccountJob: Job<Settlement> = {
  name: 'settleDeletedAccount',
  payloadSchema: z.object({ userId: idSchema, retryCount: z.int() }),
};
