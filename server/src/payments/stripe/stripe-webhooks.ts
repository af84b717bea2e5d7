import type { IncomingHttpHeaders } from 'node:http';
import Stripe from 'stripe';
import { ApiError } from '../../http/api-error.js';
import { idSchema } from '../../http/field-schemas.js';
import { convertFromStripeAmount } from '../../money/stripe-amounts.js';
import type { StripeConfig } from '../payment-config.js';
import type { ProviderEvent, WebhookEvent } from '../payment-provider.js';
import { readSessionState } from './stripe-checkouts.js';
import { fetchRefundState } from './stripe-refunds.js';

/** Other software on the teacher's account can use the same metadata key. */
function readPaymentId({ metadata }: { metadata: Stripe.Metadata | null }): string | undefined {
  return idSchema.safeParse(metadata?.paymentId).data;
}

/** Refund events have no order, so the state comes from a fresh list instead of the event. */
function convertRefundEvent(
  stripe: Stripe,
  payee: string,
  resource: Stripe.Charge | Stripe.Refund,
): ProviderEvent | null {
  const captureId = resource.payment_intent;
  if (typeof captureId !== 'string') return null;
  return {
    type: 'refund_changed',
    reference: { payee, captureId, paymentId: readPaymentId(resource) },
    fetchState: () => fetchRefundState(stripe, payee, captureId),
  };
}

/** A lost dispute returns the money to the student, as a refund does. */
function convertDisputeEvent(payee: string, dispute: Stripe.Dispute): ProviderEvent | null {
  const { status, payment_intent: captureId, amount, currency } = dispute;
  if (status !== 'lost' || typeof captureId !== 'string') return null;
  return {
    type: 'refund_changed',
    reference: { payee, captureId },
    fetchState: () =>
      Promise.resolve({
        status: 'reported',
        refundedAmountMinor: convertFromStripeAmount(amount, currency).amountMinor,
      }),
  };
}

function convertEvent(stripe: Stripe, payee: string, event: Stripe.Event): ProviderEvent | null {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.async_payment_succeeded':
      if (!readPaymentId(event.data.object)) return null;
      return {
        type: 'checkout_changed',
        reference: { payee, checkoutId: event.data.object.id },
        state: readSessionState(event.data.object),
      };
    case 'payment_intent.payment_failed':
      return {
        type: 'checkout_changed',
        reference: { payee, paymentId: readPaymentId(event.data.object) },
        state: { status: 'declined' },
      };
    case 'charge.refunded':
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return convertRefundEvent(stripe, payee, event.data.object);
    case 'charge.dispute.closed':
      return convertDisputeEvent(payee, event.data.object);
    case 'account.updated':
      return { type: 'account_updated', accountId: payee };
    case 'account.application.deauthorized':
      return { type: 'account_deauthorized', accountId: payee };
    default:
      return null;
  }
}

export async function parseWebhook(
  stripe: Stripe,
  config: StripeConfig,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<WebhookEvent | null> {
  const event = await stripe.webhooks
    .constructEventAsync(rawBody, headers['stripe-signature'] ?? '', config.STRIPE_WEBHOOK_SECRET)
    .catch((error: unknown) => {
      if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
      throw new ApiError('webhook_signature_invalid', 'Stripe-Signature does not match the body');
    });
  // A live endpoint also receives the test events of connected accounts.
  const isLiveKey = /^[sr]k_live_/.test(config.STRIPE_SECRET_KEY);
  if (event.livemode !== isLiveKey || !event.account) return null;
  const providerEvent = convertEvent(stripe, event.account, event);
  return providerEvent && { ...providerEvent, id: event.id };
}
