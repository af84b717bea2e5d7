import { deletionJobHandlers } from './account-deletion/deletion-job-handlers.js';
import { authJobHandlers } from './auth/auth-job-handlers.js';
import { classJobHandlers } from './classes/class-job-handlers.js';
import { discoveryJobHandlers } from './discovery/discovery-job-handlers.js';
import { followJobHandlers } from './follows/follow-job-handlers.js';
import type { JobHandler } from './jobs/job.js';
import { recoveryJobHandlers } from './jobs/recovery-job-handlers.js';
import { moderationJobHandlers } from './moderation/moderation-job-handlers.js';
import { notificationJobHandlers } from './notifications/notification-job-handlers.js';
import { paymentJobHandlers } from './payments/payment-job-handlers.js';
import { photoJobHandlers } from './photos/photo-job-handlers.js';
import { waitlistJobHandlers } from './waitlist/waitlist-job-handlers.js';

export const jobHandlers: JobHandler[] = [
  ...recoveryJobHandlers,
  ...authJobHandlers,
  ...photoJobHandlers,
  ...discoveryJobHandlers,
  ...notificationJobHandlers,
  ...classJobHandlers,
  ...waitlistJobHandlers,
  ...followJobHandlers,
  ...paymentJobHandlers,
  ...deletionJobHandlers,
  ...moderationJobHandlers,
];
