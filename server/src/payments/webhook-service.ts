import type { IncomingHttpHeaders } from 'node:http';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { ProviderMethod, WebhookEvent } from './payment-provider.js';
import { addAppliedEventId, findPayment, getPayment } from './payment-repository.js';
import { applyCheckoutState, syncCheckout } from './payment-service.js';
import { clearStripeAccount } from './payout-repository.js';
import { syncStripeAccount } from './payout-service.js';
import { applyRefundState } from './refund-service.js';

async function applyPaymentEvent(
  context: AppContext,
  method: ProviderMethod,
  event: Extract<WebhookEvent, { type: 'checkout_changed' | 'refund_changed' }>,
): Promise<void> {
  const payment = await findPayment(context.pool, event.reference);
  // A teacher's account also reports payments that were not made through this server.
  if (payment?.method !== method) return;

  if (event.type === 'checkout_changed') {
    // A declined attempt's repeated event must not fail the attempt that follows it.
    if (payment.appliedEventIds.includes(event.id)) return;
    await applyCheckoutState(context, payment, event.state);
    return addAppliedEventId(context.pool, payment.id, event.id);
  }

  // The event of a refund can arrive before that of its capture.
  await syncCheckout(context, payment);
  const { captureId } = await getPayment(context.pool, payment.id);
  if (captureId !== event.reference.captureId) return;
  await applyRefundState(context.pool, payment, await event.fetchState());
}

/** An error makes the provider deliver the event again. */
export async function handleWebhook(
  context: AppContext,
  method: ProviderMethod,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const provider = context.paymentProviders[method];
  if (!provider) throw new ApiError('not_found', `method (${method}) is not offered`);
  const event = await provider.parseWebhook(rawBody, headers);
  if (!event) return;

  switch (event.type) {
    case 'account_updated':
      await syncStripeAccount(context, event.accountId);
      return;
    case 'account_deauthorized':
      return clearStripeAccount(context.pool, event.accountId);
    default:
      return applyPaymentEvent(context, method, event);
  }
}
