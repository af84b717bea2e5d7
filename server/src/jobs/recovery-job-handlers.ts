import { subMinutes } from 'date-fns';
import type { AppContext } from '../context.js';
import { executeStatement } from '../database/queries.js';
import type { JobHandler } from './job.js';

/** Longer than any job: every call to an external service has a timeout of seconds. */
const LOCK_TIMEOUT_MINUTES = 2;

/** graphile-worker itself waits 4 hours before it unlocks the jobs of a process that has died. */
async function unlockAbandonedJobs({ pool }: AppContext): Promise<void> {
  await executeStatement(
    pool,
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < $1
     HAVING count(*) > 0`,
    [subMinutes(new Date(), LOCK_TIMEOUT_MINUTES)],
  );
}

export const recoveryJobHandlers: JobHandler[] = [
  { name: 'unlockAbandonedJobs', schedule: '* * * * *', run: unlockAbandonedJobs },
];
