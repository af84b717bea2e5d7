import { getUnixTime } from 'date-fns';
import Stripe from 'stripe';
import { createRandomId, ProviderError } from './provider-http.js';
import {
  serializeCharge,
  serializeRefund,
  serializeSession,
  type FakeRefund,
  type FakeSession,
  type RefundStatus,
} from './stripe-objects.js';
import type { WebhookSender } from './webhook-sender.js';

export const STRIPE_SECRET_KEY = 'sk_test_fake';
export const STRIPE_WEBHOOK_SECRET = 'whsec_fake';

interface AccountLink {
  accountId: string;
  returnUrl: string;
  refreshUrl: string;
  expiresAt: Date;
}

export function createStripeError(status: number, message: string, code?: string) {
  return new ProviderError(status, { error: { type: 'invalid_request_error', code, message } });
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
      payload: { ...event, type, account, pending_webhooks: 1, data: { object } },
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
      created: session.created,
      livemode: false,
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
    const created = getUnixTime(new Date());
    const refund = {
      id: createRandomId('re_'),
      created,
      amount,
      status: this.newRefundStatus,
      metadata,
    };
    session.refunds.unshift(refund);
    await this.emitEvent('refund.created', session.accountId, serializeRefund(session, refund));
    await this.emitEvent(
      'charge.refunded',
      session.accountId,
      serializeCharge(session, session.amount - getRefundableAmount(session)),
    );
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
