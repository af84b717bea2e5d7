import * as graphileWorker from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AppContext } from '../context.js';
import type { JobHandler } from './job.js';

const JOB_CONCURRENCY = 8;

function createWorkerLogger(logger: Logger): graphileWorker.Logger {
  return new graphileWorker.Logger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

export function createRunnerOptions(
  context: AppContext,
  handlers: JobHandler[],
): graphileWorker.RunnerOptions {
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      handlers.map(({ name, run }) => [name, (payload: unknown) => run(context, payload)]),
    ),
    // Jobs become due by the process clock, like every other rule.
    preset: { worker: { useNodeTime: true } },
  };
}

export function startJobRunner(
  context: AppContext,
  handlers: JobHandler[],
): Promise<graphileWorker.Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule }],
  );
  return graphileWorker.run({
    ...createRunnerOptions(context, handlers),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: graphileWorker.parseCronItems(cronItems),
  });
}

export function migrateJobSchema(pool: Pool, logger: Logger): Promise<void> {
  return graphileWorker.runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}
