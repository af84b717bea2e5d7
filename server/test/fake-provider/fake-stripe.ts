import { getUnixTime } from 'date-fns';
import Stripe from 'stripe';
import { createRandomId, ProviderError } from './provider-http.js';
import type { WebhookSender } from './webhook-sender.js';

export const STRIPE_SECRET_KEY = 'sk_test_fake';
export const STRIPE_WEBHOOK_SECRET = 'whsec_fake';

type RefundStatus = 'succeeded' | 'pending' | 'failed';

interface FakeRefund {
  id: string;
  amount: number;
  status: RefundStatus;
  metadata: object;
}

interface AccountLink {
  accountId: string;
  returnUrl: string;
  refreshUrl: string;
  expiresAt: Date;
}

export interface FakeSession {
  id: string;
  accountId: string;
  status: 'open' | 'complete' | 'expired';
  paymentIntentId: string;
  amount: number;
  currency: string;
  description: string;
  returnUrl: string;
  expiresAt: number;
  metadata: object;
  paymentIntentMetadata: object;
  refunds: FakeRefund[];
}

export function createStripeError(status: number, message: string, code?: string) {
  return new ProviderError(status, { error: { type: 'invalid_request_error', code, message } });
}

export function serializeSession(session: FakeSession, url: string | null = null) {
  const isPaid = session.status === 'complete';
  return {
    id: session.id,
    object: 'checkout.session',
    mode: 'payment',
    livemode: false,
    status: session.status,
    payment_status: isPaid ? 'paid' : 'unpaid',
    payment_intent: isPaid ? session.paymentIntentId : null,
    amount_total: session.amount,
    currency: session.currency,
    expires_at: session.expiresAt,
    metadata: session.metadata,
    url,
  };
}

export function serializeRefund({ currency, paymentIntentId }: FakeSession, refund: FakeRefund) {
  return { ...refund, object: 'refund', currency, payment_intent: paymentIntentId };
}

function getRefundableAmount({ amount, refunds }: FakeSession) {
  return refunds
    .filter(({ status }) => status !== 'failed')
    .reduce((remainder, refund) => remainder - refund.amount, amount);
}

/** Stripe's state, and what a student, a teacher or a bank can do to it. */
export class FakeStripe {
  readonly isReadyByAccountId = new Map<string, boolean>();
  readonly accountLinkById = new Map<string, AccountLink>();
  sessions: FakeSession[] = [];
  newRefundStatus: RefundStatus = 'succeeded';

  constructor(private readonly webhooks: WebhookSender) {}

  emitEvent(type: string, account: string, object: object) {
    const created = getUnixTime(new Date());
    const event = { id: createRandomId('evt_'), object: 'event', livemode: false, created };
    return this.webhooks.emit({
      type,
      path: '/webhooks/stripe',
      payload: { ...event, type, account, data: { object } },
      createSignatureHeaders: (payload) => ({
        'Stripe-Signature': Stripe.webhooks.generateTestHeaderString({
          payload,
          secret: STRIPE_WEBHOOK_SECRET,
        }),
      }),
    });
  }

  setAccountReady(id: string, isReady: boolean) {
    this.isReadyByAccountId.set(id, isReady);
    return this.emitEvent('account.updated', id, {
      id,
      object: 'account',
      charges_enabled: isReady,
    });
  }

  deauthorizeAccount(accountId: string) {
    this.isReadyByAccountId.delete(accountId);
    const application = { id: 'ca_fake', object: 'application' };
    return this.emitEvent('account.application.deauthorized', accountId, application);
  }

  paySession(session: FakeSession) {
    session.status = 'complete';
    return this.emitEvent(
      'checkout.session.completed',
      session.accountId,
      serializeSession(session),
    );
  }

  declineCard(session: FakeSession) {
    return this.emitEvent('payment_intent.payment_failed', session.accountId, {
      id: session.paymentIntentId,
      object: 'payment_intent',
      status: 'requires_payment_method',
      metadata: session.paymentIntentMetadata,
    });
  }

  /** Without `amount`, refunds what remains. A direct call acts as the teacher's dashboard. */
  async createRefund(session: FakeSession, options: { amount?: number; metadata?: object } = {}) {
    const refundableAmount = getRefundableAmount(session);
    if (refundableAmount === 0) {
      throw createStripeError(400, 'Nothing remains to refund', 'charge_already_refunded');
    }
    const { amount = refundableAmount, metadata = {} } = options;
    const refund = { id: createRandomId('re_'), amount, status: this.newRefundStatus, metadata };
    session.refunds.unshift(refund);
    await this.emitEvent('refund.created', session.accountId, serializeRefund(session, refund));
    await this.emitEvent('charge.refunded', session.accountId, {
      id: session.paymentIntentId.replace('pi_', 'ch_'),
      object: 'charge',
      payment_intent: session.paymentIntentId,
      metadata: session.paymentIntentMetadata,
      refunded: amount === refundableAmount,
    });
    return refund;
  }

  updateRefund(session: FakeSession, refund: FakeRefund, status: RefundStatus) {
    refund.status = status;
    const type = status === 'failed' ? 'refund.failed' : 'refund.updated';
    return this.emitEvent(type, session.accountId, serializeRefund(session, refund));
  }

  reset() {
    this.isReadyByAccountId.clear();
    this.accountLinkById.clear();
    this.sessions = [];
    this.newRefundStatus = 'succeeded';
  }
}
