import { getUnixTime } from 'date-fns';
import type { Pool } from 'pg';
import { ConfigError } from '../src/config.js';
import { queryRows } from '../src/database/queries.js';
import { convertToStripeAmount } from '../src/money/stripe-amounts.js';
import { PAYMENT_COLUMNS, type Payment } from '../src/payments/payment-repository.js';
import { startFakeProvider, type FakeProvider } from '../test/fake-provider/start-fake-provider.js';
import type { readDevConfig } from './dev-config.js';

type CapturedPayment = Payment & { checkoutId: string; captureId: string };

function restorePayment({ stripe, paypal }: FakeProvider, payment: CapturedPayment): void {
  const { id: paymentId, checkoutId, captureId, payee, description } = payment;
  const sharedFields = { id: checkoutId, description, returnUrl: '' };
  if (payment.method === 'paypal') {
    paypal.orders.push({
      ...payment,
      ...sharedFields,
      status: 'COMPLETED',
      customId: paymentId,
      payeeEmail: payee,
      capture: { id: captureId, status: 'COMPLETED' },
    });
    return;
  }
  stripe.sessions.push({
    ...sharedFields,
    status: 'complete',
    accountId: payee,
    paymentIntentId: captureId,
    amount: convertToStripeAmount(payment),
    currency: payment.currency.toLowerCase(),
    created: getUnixTime(payment.createdAt),
    expiresAt: 0,
    metadata: { paymentId },
    paymentIntentMetadata: { paymentId },
    refunds: [],
  });
}

/** The fake keeps its state in memory. This gives it the accounts and captures of the database. */
export async function restoreProviderState(provider: FakeProvider, pool: Pool): Promise<void> {
  const accounts = await queryRows<{ id: string; isReady: boolean }>(
    pool,
    `SELECT stripe_account_id AS id, stripe_ready AS "isReady"
     FROM teacher_profiles
     WHERE stripe_account_id IS NOT NULL`,
  );
  for (const { id, isReady } of accounts) provider.stripe.isReadyByAccountId.set(id, isReady);

  const payments = await queryRows<CapturedPayment>(
    pool,
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE status = 'captured'`,
  );
  for (const payment of payments) restorePayment(provider, payment);
}

/** Starts the fake provider on PORT + 1. A browser reaches its pages by the API's host name. */
export async function startDevPaymentProvider(
  pool: Pool,
  { HOST, PORT, PUBLIC_URL }: ReturnType<typeof readDevConfig>,
): Promise<FakeProvider> {
  const providerPort = PORT + 1;
  const pagesHostname = PUBLIC_URL && new URL(PUBLIC_URL).hostname;
  const provider = await startFakeProvider(HOST, providerPort, pagesHostname).catch(
    (error: unknown) => {
      throw new ConfigError(
        `The fake payment provider cannot listen on PORT + 1 (${String(error)})`,
      );
    },
  );
  provider.webhooks.serverUrl = `http://${HOST}:${PORT}`;
  await restoreProviderState(provider, pool);
  return provider;
}
