import { defineJobHandler } from '../jobs/job.js';
import { repeatErasureJob, settleDeletedAccountJob } from './deletion-jobs.js';
import { repeatErasure } from './deletion-service.js';
import { settleDeletedAccount } from './settle-deleted-account.js';

export const deletionJobHandlers = [
  defineJobHandler(settleDeletedAccountJob, settleDeletedAccount, 'smtp'),
  defineJobHandler(repeatErasureJob, ({ pool }, { userId }) => repeatErasure(pool, userId)),
];
