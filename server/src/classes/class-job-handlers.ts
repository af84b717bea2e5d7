import { defineJobHandler } from '../jobs/job.js';
import { completeClassJob, sendRemindersJob } from './class-jobs.js';
import { completeClass } from './class-service.js';
import { sendReminders } from './reminder-service.js';

export const classJobHandlers = [
  defineJobHandler(completeClassJob, ({ pool }, { classId }) => completeClass(pool, classId)),
  defineJobHandler(sendRemindersJob, ({ pool }, reminder) => sendReminders(pool, reminder)),
];
