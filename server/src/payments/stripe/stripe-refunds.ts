import type Stripe from 'stripe';
import { convertFromStripeAmount } from '../../money/stripe-amounts.js';
import type { ProviderPayment, RefundState } from '../payment-provider.js';
import { hasErrorCode, isPermanentError } from './stripe-errors.js';

const MAX_LIST_SIZE = 100;

/** `refunds` is every refund of one capture. */
function readRefundState(refunds: Stripe.Refund[]): RefundState {
  const refundedAmountMinor = refunds
    .filter(({ status }) => status === 'succeeded')
    .map(({ amount, currency }) => convertFromStripeAmount(amount, currency).amountMinor)
    .reduce((sum, amountMinor) => sum + amountMinor, 0);
  const hasFailure = refunds.some(({ status }) => status === 'failed' || status === 'canceled');
  const isPending = refunds.some(
    ({ status }) => status === 'pending' || status === 'requires_action',
  );
  return { status: hasFailure && !isPending ? 'failed' : 'reported', refundedAmountMinor };
}

async function listRefunds(
  stripe: Stripe,
  stripeAccount: string,
  captureId: string,
): Promise<Stripe.Refund[]> {
  const parameters = { payment_intent: captureId, limit: MAX_LIST_SIZE };
  return (await stripe.refunds.list(parameters, { stripeAccount })).data;
}

export async function fetchRefundState(
  stripe: Stripe,
  stripeAccount: string,
  captureId: string,
): Promise<RefundState> {
  return readRefundState(await listRefunds(stripe, stripeAccount, captureId));
}

export async function refundCapture(
  stripe: Stripe,
  { id: paymentId, payee }: ProviderPayment,
  captureId: string,
): Promise<RefundState> {
  try {
    // An idempotency key lasts 24 hours, and a refund can stay pending for longer.
    const refunds = await listRefunds(stripe, payee, captureId);
    if (refunds.some(({ metadata }) => metadata?.paymentId === paymentId)) {
      return readRefundState(refunds);
    }
    const refund = await stripe.refunds.create(
      { payment_intent: captureId, metadata: { paymentId } },
      { stripeAccount: payee, idempotencyKey: `refund-${paymentId}` },
    );
    return readRefundState([refund, ...refunds]);
  } catch (error) {
    if (hasErrorCode(error, ['charge_already_refunded'])) {
      return fetchRefundState(stripe, payee, captureId);
    }
    if (isPermanentError(error)) return { status: 'refused' };
    throw error;
  }
}
