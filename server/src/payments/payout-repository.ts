import { PAYOUT_READINESS_COLUMN } from '../classes/class-repository.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../database/queries.js';
import type { PaymentMethod } from '../money/payment-methods.js';

export interface PayoutProfile {
  stripeAccountId: string | null;
  stripeCountry: string | null;
  isPayoutReady: Record<PaymentMethod, boolean>;
}

export function getPayoutProfile(database: Database, userId: string): Promise<PayoutProfile> {
  return queryRow(
    database,
    `SELECT
       stripe_account_id AS "stripeAccountId",
       stripe_country AS "stripeCountry",
       ${PAYOUT_READINESS_COLUMN}
     FROM teacher_profiles
     WHERE user_id = $1`,
    [userId],
  );
}

export async function hasStripeAccount(database: Database, accountId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    'SELECT user_id FROM teacher_profiles WHERE stripe_account_id = $1',
    [accountId],
  );
  return row !== null;
}

/** Changes nothing when a concurrent request has already replaced `previousAccountId`. */
export async function replaceStripeAccount(
  database: Database,
  userId: string,
  previousAccountId: string | null,
  { accountId, country }: { accountId: string; country: string },
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE teacher_profiles
     SET stripe_account_id = $3, stripe_country = $4, stripe_ready = false
     WHERE user_id = $1 AND stripe_account_id IS NOT DISTINCT FROM $2`,
    [userId, previousAccountId, accountId, country],
  );
}

export async function saveStripeReady(
  database: Database,
  accountId: string,
  stripeReady: boolean,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE teacher_profiles SET stripe_ready = $2 WHERE stripe_account_id = $1',
    [accountId, stripeReady],
  );
}

export async function clearStripeAccount(database: Database, accountId: string): Promise<void> {
  await executeStatement(
    database,
    `UPDATE teacher_profiles
     SET stripe_account_id = NULL, stripe_country = NULL, stripe_ready = false
     WHERE stripe_account_id = $1`,
    [accountId],
  );
}
