import type { IncomingHttpHeaders } from 'node:http';
import type { Money } from '../money/currencies.js';

export type ProviderMethod = 'card' | 'paypal';

/** What an adapter needs of a `payments` row. Its idempotency keys derive from `id`. */
export interface ProviderPayment extends Money {
  id: string;
  /** A Stripe account id or a PayPal email. */
  payee: string;
  description: string;
  createdAt: Date;
}

export interface CreatedCheckout {
  checkoutId: string;
  checkoutUrl: string;
}

export interface Capture extends Money {
  /** The id that a refund refers to: a Stripe PaymentIntent or a PayPal capture. */
  captureId: string;
}

/**
 * - `open`: the student has not paid.
 * - `approved`: the student agreed, and money moves only when the server captures it.
 * - `processing`: the provider has not decided yet.
 * - `declined`: an attempt failed, and the student can try again.
 * - `denied`: the payment failed, and the checkout cannot be used again.
 * - `closed`: no money moved, and none will.
 */
export type CheckoutState =
  | { status: 'open' | 'approved' | 'processing' | 'declined' | 'denied' | 'closed' }
  | { status: 'paid'; capture: Capture };

/**
 * `refundedAmountMinor` is the sum of the capture's completed refunds.
 * - `pending`: a refund is in progress.
 * - `refused`: the provider will not refund on the server's request.
 * - `reported`: at least `refundedAmountMinor` has been refunded.
 * - `failed`: a refund failed, possibly after it was reported, and none is in progress.
 */
export type RefundState =
  | { status: 'pending' | 'refused' }
  | { status: 'reported' | 'failed'; refundedAmountMinor: number };

/** Identifies a `payments` row by whichever ids a webhook carries. */
export interface PaymentReference {
  paymentId?: string;
  checkoutId?: string;
  captureId?: string;
  /** When present, the row must have this payee or an erased one. */
  payee?: string;
}

export type ProviderEvent =
  | { type: 'checkout_changed'; reference: PaymentReference; state: CheckoutState }
  | { type: 'refund_changed'; reference: PaymentReference; fetchState: () => Promise<RefundState> }
  | { type: 'account_updated' | 'account_deauthorized'; accountId: string };

/** Every delivery of one event has the same `id`. */
export type WebhookEvent = ProviderEvent & { id: string };

/** A method throws when the outcome is unknown. Each one is safe to repeat. */
export interface PaymentProvider {
  createCheckout: (payment: ProviderPayment, returnUrl: string) => Promise<CreatedCheckout>;
  getCheckoutState: (payment: ProviderPayment, checkoutId: string) => Promise<CheckoutState>;
  /** Moves the money of an `approved` checkout. Absent when the provider does so by itself. */
  captureCheckout?: (payment: ProviderPayment, checkoutId: string) => Promise<CheckoutState>;
  /** Prevents payment where it has not begun. */
  closeCheckout: (payment: ProviderPayment, checkoutId: string) => Promise<CheckoutState>;
  /** Refunds whatever remains of the capture. */
  refundCapture: (payment: ProviderPayment, captureId: string) => Promise<RefundState>;
  /** Throws `webhook_signature_invalid`. Returns null for an event that needs no action. */
  parseWebhook: (rawBody: Buffer, headers: IncomingHttpHeaders) => Promise<WebhookEvent | null>;
}

export interface AccountOwner {
  email: string;
  displayName: string;
  country: string;
}

export interface OnboardingUrls {
  returnUrl: string;
  /** Where a used or expired link leads. */
  refreshUrl: string;
}

export type AccountStatus = 'ready' | 'incomplete' | 'disconnected';

export interface CardProvider extends PaymentProvider {
  /** Returns the id of a new connected account. */
  createAccount: (owner: AccountOwner) => Promise<string>;
  createOnboardingUrl: (accountId: string, urls: OnboardingUrls) => Promise<string>;
  getAccountStatus: (accountId: string) => Promise<AccountStatus>;
}

/** A method whose provider is not configured is not offered. */
export interface PaymentProviders {
  card?: CardProvider;
  paypal?: PaymentProvider;
}

export function getProvider(providers: PaymentProviders, method: ProviderMethod): PaymentProvider {
  const provider = providers[method];
  if (!provider) throw new Error(`No provider is configured for method (${method})`);
  return provider;
}
