import { createPool } from './database/pool.js';
import { jobHandlers } from './job-handlers.js';
import { startJobRunner } from './jobs/job-runner.js';
import { startServer, type ServerOptions } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Runs the server and the job runner until SIGINT or SIGTERM, then lets their work finish. */
export async function runService(options: ServerOptions): Promise<void> {
  const { databaseUrl, logger } = options;
  const server = await startServer(options);
  // With a pool of their own, a backlog of jobs cannot make requests wait for a connection.
  const jobPool = createPool(databaseUrl, logger);
  const jobRunner = await startJobRunner({ ...server.context, pool: jobPool }, jobHandlers);
  logger.info({ url: server.url }, 'server started');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'server stopping');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await jobRunner.stop();
  await Promise.all([server.stop(), jobPool.end()]);
}
