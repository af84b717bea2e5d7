import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import type { Job } from '../jobs/job.js';

export const deliverNotificationsJob: Job<{ notificationIds: string[] }> = {
  name: 'deliverNotifications',
  payloadSchema: z.object({ notificationIds: z.array(idSchema) }),
};

export const retryPushJob: Job<{ notificationId: string }> = {
  name: 'retryPush',
  payloadSchema: z.object({ notificationId: idSchema }),
};

/** A failed job's payload outlives account deletion, so `subject` and `text` must name no person. */
export interface UserEmail {
  userId: string;
  subject: string;
  text: string;
}

/** Reads the address when it runs, and sends nothing to a deleted account. */
export const sendUserEmailJob: Job<UserEmail> = {
  name: 'sendUserEmail',
  payloadSchema: z.object({ userId: idSchema, subject: z.string(), text: z.string() }),
};
