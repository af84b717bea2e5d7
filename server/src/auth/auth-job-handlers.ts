import type { AppContext } from '../context.js';
import { deleteExpiredRateLimits } from '../http/rate-limit.js';
import type { JobHandler } from '../jobs/job.js';
import { deleteExpiredSessions } from './session-service.js';
import { deleteExpiredSignInCodes } from './sign-in-code-repository.js';

async function deleteExpiredAuthRows({ pool }: AppContext): Promise<void> {
  const now = new Date();
  await deleteExpiredSignInCodes(pool, now);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredRateLimits(pool, now);
}

export const authJobHandlers: JobHandler[] = [
  { name: 'deleteExpiredAuthRows', schedule: '10 * * * *', run: deleteExpiredAuthRows },
];
