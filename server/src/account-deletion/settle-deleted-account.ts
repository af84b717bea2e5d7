import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { enqueueJob, enqueueJobs } from '../jobs/job.js';
import { getRetryTime } from '../jobs/retry-time.js';
import { sendUserEmailJob } from '../notifications/notification-jobs.js';
import { settleDeletedAccountJob, type Settlement } from './deletion-jobs.js';
import { buildDeletedUserEmail, buildOtherPartyEmail } from './refund-emails.js';
import {
  eraseContactAndPayees,
  findContact,
  hasUnsettledPayments,
  listManualRefunds,
} from './settlement-repository.js';

/** About three days. A mailbox that never accepts the email must not keep its address stored. */
const MAX_EMAIL_RETRY_COUNT = 80;

function enqueueRetry({ pool }: AppContext, { userId, retryCount }: Settlement): Promise<void> {
  const nextSettlement = { userId, retryCount: retryCount + 1 };
  return enqueueJob(pool, settleDeletedAccountJob, nextSettlement, {
    runAt: getRetryTime(retryCount),
  });
}

/** Waits for the automatic refunds, emails both sides the manual ones, then erases what is left. */
export async function settleDeletedAccount(
  context: AppContext,
  settlement: Settlement,
): Promise<void> {
  const { pool, mailer, logger } = context;
  const { userId, retryCount } = settlement;
  const contact = await findContact(pool, userId);
  if (!contact) return;
  if (await hasUnsettledPayments(pool, userId)) return enqueueRetry(context, settlement);

  const refunds = await listManualRefunds(pool, userId);
  try {
    if (refunds.length > 0) {
      await mailer.sendEmail(buildDeletedUserEmail(contact.email, userId, refunds));
    }
  } catch (error) {
    logger.error({ err: error, userId, retryCount }, 'manual refund email was not sent');
    if (retryCount < MAX_EMAIL_RETRY_COUNT) return enqueueRetry(context, settlement);
  }

  await runInTransaction(pool, async (transaction) => {
    const emails = refunds.map((refund) => buildOtherPartyEmail(userId, refund));
    await enqueueJobs(transaction, sendUserEmailJob, emails);
    await eraseContactAndPayees(transaction, userId);
  });
}
