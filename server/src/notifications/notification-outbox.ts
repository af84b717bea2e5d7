import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { queryOptionalRow } from '../database/queries.js';
import { deliverNotificationsJob } from './notification-jobs.js';

const BATCH_SIZE = 100;
const POLL_INTERVAL_MS = 250;

/** Moves the oldest rows of the outbox into one delivery job. Returns how many it moved. */
export async function enqueueOutboxBatch(pool: Pool): Promise<number> {
  const batch = await queryOptionalRow<{ rowCount: number }>(
    pool,
    `WITH batch AS (
       DELETE FROM notification_outbox
       WHERE sequence_number = ANY(ARRAY(
         SELECT sequence_number
         FROM notification_outbox
         ORDER BY sequence_number
         LIMIT $1
         FOR UPDATE SKIP LOCKED
       ))
       RETURNING notification_id
     )
     SELECT
       count(*) AS "rowCount",
       graphile_worker.add_job(
         $2, json_build_object('notificationIds', json_agg(notification_id)), run_at => $3
       )
     FROM batch
     HAVING count(*) > 0`,
    [BATCH_SIZE, deliverNotificationsJob.name, new Date()],
  );
  return batch?.rowCount ?? 0;
}

/**
 * A job for each notification would cost more than the booking that causes it, and its NOTIFY
 * would make all such transactions commit one at a time. So jobs are enqueued here, in batches.
 */
export async function pollNotificationOutbox(
  pool: Pool,
  stopSignal: AbortSignal,
  logger: Logger,
): Promise<void> {
  while (!stopSignal.aborted) {
    try {
      if ((await enqueueOutboxBatch(pool)) === BATCH_SIZE) continue;
    } catch (error) {
      logger.error({ err: error }, 'notification outbox was not read');
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
