import { notifyFollowersJob } from '../classes/class-jobs.js';
import { defineJobHandler } from '../jobs/job.js';
import { notifyFollowers } from './follow-service.js';

export const followJobHandlers = [
  defineJobHandler(notifyFollowersJob, ({ pool }, publication) =>
    notifyFollowers(pool, publication),
  ),
];
