import Stripe from 'stripe';
import type { StripeConfig } from '../payment-config.js';
import type { CardProvider } from '../payment-provider.js';
import { createAccount, createOnboardingUrl, getAccountStatus } from './stripe-accounts.js';
import { closeCheckout, createCheckout, getCheckoutState } from './stripe-checkouts.js';
import { refundCapture } from './stripe-refunds.js';
import { parseWebhook } from './stripe-webhooks.js';

const DEFAULT_PORT_BY_PROTOCOL = { http: 80, https: 443 };

export function createStripeProvider(config: StripeConfig): CardProvider {
  const { hostname, port } = config.STRIPE_API_URL;
  const protocol = config.STRIPE_API_URL.protocol === 'http:' ? 'http' : 'https';
  const stripe = new Stripe(config.STRIPE_SECRET_KEY, {
    protocol,
    host: hostname,
    port: port || DEFAULT_PORT_BY_PROTOCOL[protocol],
    timeout: config.STRIPE_TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });
  return {
    createCheckout: (payment, returnUrl) => createCheckout(stripe, payment, returnUrl),
    getCheckoutState: (payment, checkoutId) => getCheckoutState(stripe, payment, checkoutId),
    closeCheckout: (payment, checkoutId) => closeCheckout(stripe, payment, checkoutId),
    refundCapture: (payment, captureId) => refundCapture(stripe, payment, captureId),
    parseWebhook: (rawBody, headers) => parseWebhook(stripe, config, rawBody, headers),
    createAccount: (owner) => createAccount(stripe, owner),
    createOnboardingUrl: (accountId, urls) => createOnboardingUrl(stripe, accountId, urls),
    getAccountStatus: (accountId) => getAccountStatus(stripe, accountId),
  };
}
