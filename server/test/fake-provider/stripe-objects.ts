export type RefundStatus = 'succeeded' | 'pending' | 'failed';

export interface FakeRefund {
  id: string;
  created: number;
  amount: number;
  status: RefundStatus;
  metadata: object;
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
  created: number;
  expiresAt: number;
  metadata: object;
  paymentIntentMetadata: object;
  refunds: FakeRefund[];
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
    created: session.created,
    payment_method_types: ['card'],
    automatic_tax: { enabled: false },
    custom_fields: [],
    custom_text: {},
    shipping_options: [],
  };
}

export function serializeRefund({ currency, paymentIntentId }: FakeSession, refund: FakeRefund) {
  return { ...refund, object: 'refund', currency, payment_intent: paymentIntentId };
}

export function serializeCharge(session: FakeSession, refundedAmount: number) {
  return {
    id: session.paymentIntentId.replace('pi_', 'ch_'),
    object: 'charge',
    livemode: false,
    created: session.created,
    status: 'succeeded',
    payment_intent: session.paymentIntentId,
    metadata: session.paymentIntentMetadata,
    currency: session.currency,
    amount: session.amount,
    amount_captured: session.amount,
    amount_refunded: refundedAmount,
    refunded: refundedAmount === session.amount,
    paid: true,
    captured: true,
    disputed: false,
    billing_details: {},
  };
}

export function serializeAccount(id: string) {
  return {
    id,
    object: 'v2.core.account',
    livemode: false,
    created: new Date(),
    applied_configurations: ['merchant'],
  };
}

export function serializeAccountConfiguration(isReady: boolean) {
  const cardPayments = { status: isReady ? 'active' : 'restricted', status_details: [] };
  return { merchant: { applied: true, capabilities: { card_payments: cardPayments } } };
}
