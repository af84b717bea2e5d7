import { createPool, DEFAULT_POOL_SIZE } from './database/pool.js';
import { jobHandlers } from './job-handlers.js';
import { runJobs, RUNNER_COUNT } from './jobs/job-runner.js';
import { pollNotificationOutbox } from './notifications/notification-outbox.js';
import { startServer, type ServerOptions } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Runs the server and the job runners until SIGINT or SIGTERM, then lets their work finish. */
export async function runService(options: ServerOptions): Promise<void> {
  const { databaseUrl, databasePoolSize = DEFAULT_POOL_SIZE, logger } = options;
  const server = await startServer(options);
  // With a pool of their own, a backlog of jobs cannot make requests wait for a connection.
  const jobPool = createPool(databaseUrl, logger, databasePoolSize + RUNNER_COUNT);
  const jobController = new AbortController();
  const jobsStopped = runJobs(
    { ...server.context, pool: jobPool },
    jobHandlers,
    jobController.signal,
  );
  const outboxStopped = pollNotificationOutbox(jobPool, jobController.signal, logger);
  logger.info({ url: server.url }, 'server started');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'server stopping');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  jobController.abort();
  await Promise.all([jobsStopped, outboxStopped]);
  await Promise.all([server.stop(), jobPool.end()]);
}
