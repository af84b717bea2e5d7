import { z } from 'zod';
import { parseConfig } from '../config.js';
import type { PaymentProviders } from './payment-provider.js';
import { createPaypalProvider } from './paypal/paypal-provider.js';
import { createStripeProvider } from './stripe/stripe-provider.js';

const DEFAULT_TIMEOUT_MS = 10_000;

const apiUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url));
const timeoutSchema = z.coerce.number().int().positive().default(DEFAULT_TIMEOUT_MS);

const stripeConfigSchema = z.object({
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_(live|test)_/),
  STRIPE_WEBHOOK_SECRET: z.string().min(1),
  STRIPE_API_URL: apiUrlSchema.prefault('https://api.stripe.com'),
  STRIPE_TIMEOUT_MS: timeoutSchema,
});
export type StripeConfig = z.output<typeof stripeConfigSchema>;

const paypalConfigSchema = z.object({
  PAYPAL_CLIENT_ID: z.string().min(1),
  PAYPAL_CLIENT_SECRET: z.string().min(1),
  PAYPAL_WEBHOOK_ID: z.string().min(1),
  PAYPAL_API_URL: apiUrlSchema.prefault('https://api-m.paypal.com'),
  PAYPAL_TIMEOUT_MS: timeoutSchema,
});
export type PaypalConfig = z.output<typeof paypalConfigSchema>;

/** A group with no variable set is not offered. An incomplete group is a ConfigError. */
export function createPaymentProviders(environment: NodeJS.ProcessEnv): PaymentProviders {
  const hasGroup = (prefix: string): boolean =>
    Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  const providers: PaymentProviders = {};
  if (hasGroup('STRIPE_')) {
    providers.card = createStripeProvider(parseConfig(stripeConfigSchema, environment));
  }
  if (hasGroup('PAYPAL_')) {
    providers.paypal = createPaypalProvider(parseConfig(paypalConfigSchema, environment));
  }
  return providers;
}
