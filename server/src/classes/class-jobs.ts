import { subHours } from 'date-fns';
import { z } from 'zod';
import type { Transaction } from '../database/queries.js';
import { idSchema } from '../http/field-schemas.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { getEndTime } from './class-access.js';
import type { ClassRow } from './class-repository.js';

const REMINDER_LEAD_HOURS = [24, 1];

export interface Reminder {
  classId: string;
  /** The start that the reminder was scheduled for, in ISO 8601. */
  startsAt: string;
  leadHours: number;
}

export const completeClassJob: Job<{ classId: string }> = {
  name: 'completeClass',
  payloadSchema: z.object({ classId: idSchema }),
};

export const sendRemindersJob: Job<Reminder> = {
  name: 'sendReminders',
  payloadSchema: z.object({ classId: idSchema, startsAt: z.iso.datetime(), leadHours: z.int() }),
};

/** `classId` is the first of `classCount` classes that were published together. */
export interface Publication {
  classId: string;
  classCount: number;
}

export const notifyFollowersJob: Job<Publication> = {
  name: 'notifyFollowers',
  payloadSchema: z.object({ classId: idSchema, classCount: z.int() }),
};

/** The jobs are keyed per class, so scheduling them again moves them. */
export async function scheduleClassJobs(
  transaction: Transaction,
  yogaClass: ClassRow,
  now: Date,
): Promise<void> {
  const classId = yogaClass.id;
  const endsAt = getEndTime(yogaClass);
  await enqueueJob(transaction, completeClassJob, { classId }, { runAt: endsAt, key: classId });

  for (const leadHours of REMINDER_LEAD_HOURS) {
    const runAt = subHours(yogaClass.startsAt, leadHours);
    if (runAt < now) continue;
    const reminder = { classId, startsAt: yogaClass.startsAt.toISOString(), leadHours };
    const key = `${classId}:${leadHours}`;
    await enqueueJob(transaction, sendRemindersJob, reminder, { runAt, key });
  }
}
