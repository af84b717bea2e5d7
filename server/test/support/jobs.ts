import type { Duration } from 'date-fns';
import { vi } from 'vitest';
import { advanceTime, server } from './test-server.js';

export async function runJobsAfter(duration: Duration) {
  advanceTime(duration);
  await server.runDueJobs();
}

export async function runJobsAt(...times: string[]) {
  for (const time of times) {
    vi.setSystemTime(time);
    await server.runDueJobs();
  }
}
