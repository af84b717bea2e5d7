import { defineJobHandler } from '../jobs/job.js';
import { enforceSuspensionJob } from './moderation-jobs.js';
import { enforceSuspension } from './suspension-service.js';

export const moderationJobHandlers = [
  defineJobHandler(enforceSuspensionJob, (context, { userId }) =>
    enforceSuspension(context, userId),
  ),
];
