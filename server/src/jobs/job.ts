import type { z } from 'zod';
import type { AppContext } from '../context.js';
import { executeStatement, type Database } from '../database/queries.js';

/** Declared apart from its handler, so that a feature can enqueue a job that a higher one runs. */
export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export const EXTERNAL_SERVICES = ['smtp', 'stripe', 'paypal'] as const;

/** A handler that throws is retried with exponential backoff, so it must be idempotent. */
export interface JobHandler {
  name: string;
  /** A cron expression in UTC, for a job that nothing enqueues. */
  schedule?: string;
  /** The external service that `run` waits for. */
  service?: (typeof EXTERNAL_SERVICES)[number];
  run: (context: AppContext, payload: unknown) => Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces the waiting job of the same name and key. */
  key?: string;
}

export function defineJobHandler<Payload>(
  job: Job<Payload>,
  run: (context: AppContext, payload: Payload) => Promise<void>,
  service?: JobHandler['service'],
): JobHandler {
  return {
    name: job.name,
    service,
    run: (context, payload) => run(context, job.payloadSchema.parse(payload)),
  };
}

/** The job commits or rolls back with `database`. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt = new Date(), key }: EnqueueOptions = {},
): Promise<void> {
  await executeStatement(
    database,
    'SELECT FROM graphile_worker.add_job($1, $2, run_at => $3, job_key => $4)',
    [job.name, JSON.stringify(payload), runAt, key === undefined ? null : `${job.name}:${key}`],
  );
}

/** Enqueues one immediate job for each payload in a single statement. */
export async function enqueueJobs<Payload>(
  database: Database,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const now = new Date();
  const jobSpecs = payloads.map((payload) => ({ identifier: job.name, payload, run_at: now }));
  await executeStatement(
    database,
    `SELECT count(*)
     FROM graphile_worker.add_jobs(
       ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1))
     )`,
    [JSON.stringify(jobSpecs)],
  );
}
