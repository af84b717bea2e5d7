import * as graphileWorker from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AppContext } from '../context.js';
import { EXTERNAL_SERVICES, type JobHandler } from './job.js';
import { superviseRunner } from './supervise-runner.js';

/** Each external service has a runner of its own, so one that hangs delays only its own jobs. */
const RUNNER_SERVICES = [undefined, ...EXTERNAL_SERVICES];
/** Each runner keeps one connection of the pool for LISTEN. */
export const RUNNER_COUNT = RUNNER_SERVICES.length;
export const RUNNER_CONCURRENCY = 8;
/** A prefetched job is locked, so this must stay well below LOCK_TIMEOUT_MINUTES. */
const PREFETCH_TTL_MS = 30_000;
/** Every new job wakes every runner. After an empty fetch, a service's runner ignores that for this long. */
const SERVICE_REFETCH_DELAY = { durationMs: 250, maxAbortThreshold: Infinity };

function createWorkerLogger(logger: Logger): graphileWorker.Logger {
  return new graphileWorker.Logger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

export function createRunnerOptions(
  context: AppContext,
  handlers: JobHandler[],
  workerOptions: GraphileConfig.WorkerOptions = {},
): graphileWorker.RunnerOptions {
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      handlers.map(({ name, run }) => [name, (payload: unknown) => run(context, payload)]),
    ),
    // Jobs become due by the process clock, like every other rule.
    preset: { worker: { useNodeTime: true, ...workerOptions } },
  };
}

function startRunner(
  context: AppContext,
  allHandlers: JobHandler[],
  service: JobHandler['service'],
): Promise<graphileWorker.Runner> {
  const handlers = allHandlers.filter((handler) => handler.service === service);
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule }],
  );
  return graphileWorker.run({
    ...createRunnerOptions(context, handlers, {
      concurrentJobs: RUNNER_CONCURRENCY,
      localQueue: {
        size: RUNNER_CONCURRENCY,
        ttl: PREFETCH_TTL_MS,
        refetchDelay: service && SERVICE_REFETCH_DELAY,
      },
      // Unbatched, losing the connection while storing a job's result is an unhandled rejection.
      completeJobBatchDelay: 0,
      failJobBatchDelay: 0,
    }),
    parsedCronItems: graphileWorker.parseCronItems(cronItems),
  });
}

/** Resolves once `stopSignal` has aborted and the running jobs have finished. */
export async function runJobs(
  context: AppContext,
  handlers: JobHandler[],
  stopSignal: AbortSignal,
): Promise<void> {
  await Promise.all(
    RUNNER_SERVICES.map((service) =>
      superviseRunner(() => startRunner(context, handlers, service), stopSignal, context.logger),
    ),
  );
}

export function migrateJobSchema(pool: Pool, logger: Logger): Promise<void> {
  return graphileWorker.runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}
