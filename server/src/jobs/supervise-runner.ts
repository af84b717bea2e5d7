import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;
const FIRST_FETCH_TIMEOUT_MS = 15_000;

/**
 * graphile-worker 0.17 caches the failure of a runner's first query, and then never fetches a job.
 * Remove the wait for the first fetch when it retries that query.
 */
async function waitForRunnerExit(runner: Runner): Promise<void> {
  const signal = AbortSignal.timeout(FIRST_FETCH_TIMEOUT_MS);
  await once(runner.events, 'localQueue:getJobs:complete', { signal });
  await runner.promise;
}

async function runUntilStopped(runner: Runner, stopRequest: Promise<unknown>): Promise<void> {
  const state = { isRunning: true };
  runner.events.once('stop', () => (state.isRunning = false));
  try {
    await Promise.race([waitForRunnerExit(runner), stopRequest]);
  } finally {
    if (state.isRunning) await runner.stop();
  }
}

/** A runner stops itself when it cannot store a job's result, so this starts another. */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  stopSignal: AbortSignal,
  logger: Logger,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  while (!stopSignal.aborted) {
    try {
      await runUntilStopped(await startRunner(), stopRequest);
    } catch (error) {
      logger.error({ err: error }, 'job runner failed');
    }
    await Promise.race([setTimeout(RESTART_DELAY_MS, null, { ref: false }), stopRequest]);
  }
}
