import { secondsInDay } from 'date-fns/constants';
import { isPaymentMethodOffered } from '../classes/class-payment-methods.js';
import type { AppContext } from '../context.js';
import { ApiError, createValidationError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { PAYMENT_METHODS } from '../money/payment-methods.js';
import { getUser } from '../users/user-repository.js';
import type { CardProvider } from './payment-provider.js';
import type { Payouts } from './payment-schemas.js';
import {
  getPayoutProfile,
  hasStripeAccount,
  replaceStripeAccount,
  saveStripeReady,
  type PayoutProfile,
} from './payout-repository.js';
import { STRIPE_COUNTRIES } from './stripe/stripe-countries.js';

/** The platform cannot delete the accounts that it creates. */
const STRIPE_ACCOUNTS_PER_USER: RateLimit = {
  name: 'stripe_accounts_per_user',
  maxCount: 10,
  windowSeconds: secondsInDay,
};

/** Reports a failure of Stripe as `provider_unavailable`, which the caller can retry. */
async function callCardProvider<Result>(
  { paymentProviders, logger }: AppContext,
  operation: (provider: CardProvider) => Promise<Result>,
): Promise<Result> {
  if (!paymentProviders.card) {
    throw new ApiError('payment_method_unavailable', 'method (card) is not offered');
  }
  try {
    return await operation(paymentProviders.card);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ err: error }, 'Stripe account request failed');
    throw new ApiError('provider_unavailable', 'The request to Stripe failed');
  }
}

function getStripeStatus({
  stripeAccountId,
  isPayoutReady,
}: PayoutProfile): Payouts['stripeStatus'] {
  if (stripeAccountId === null) return 'not_started';
  return isPayoutReady.card ? 'ready' : 'incomplete';
}

export async function getPayouts(context: AppContext, userId: string): Promise<Payouts> {
  const profile = await getPayoutProfile(context.pool, userId);
  const offeredMethods = PAYMENT_METHODS.filter((method) =>
    isPaymentMethodOffered(method, context.paymentProviders),
  );
  return {
    offeredMethods,
    readyMethods: offeredMethods.filter((method) => profile.isPayoutReady[method]),
    stripeStatus: getStripeStatus(profile),
    stripeCountry: profile.stripeCountry,
    stripeCountries: STRIPE_COUNTRIES,
  };
}

/** Returns stripeReady. It always asks Stripe, since events have no order and readiness can revert. */
export async function syncStripeAccount(context: AppContext, accountId: string): Promise<boolean> {
  if (!(await hasStripeAccount(context.pool, accountId))) return false;
  const status = await callCardProvider(context, (stripe) => stripe.getAccountStatus(accountId));
  await saveStripeReady(context.pool, accountId, status === 'ready');
  return status === 'ready';
}

export async function refreshPayouts(context: AppContext, userId: string): Promise<Payouts> {
  const { stripeAccountId } = await getPayoutProfile(context.pool, userId);
  if (stripeAccountId) await syncStripeAccount(context, stripeAccountId);
  return getPayouts(context, userId);
}

/** An account's country is fixed, so choosing another one before it is ready needs a new account. */
async function findReusableAccountId(
  context: AppContext,
  { stripeAccountId: accountId, stripeCountry }: PayoutProfile,
  country: string | null,
): Promise<string | null> {
  if (accountId === null) return null;
  const status = await callCardProvider(context, (stripe) => stripe.getAccountStatus(accountId));
  const isReusable = status === 'ready' || (status === 'incomplete' && country === stripeCountry);
  return isReusable ? accountId : null;
}

async function createStripeAccount(
  context: AppContext,
  userId: string,
  previousAccountId: string | null,
  country: string | null,
): Promise<string> {
  const { pool } = context;
  if (country === null) throw createValidationError({ country: 'required' });
  await consumeRateLimit(pool, STRIPE_ACCOUNTS_PER_USER, userId);
  const { email, displayName } = await getUser(pool, userId);
  const accountId = await callCardProvider(context, (stripe) =>
    stripe.createAccount({ email, displayName, country }),
  );
  await replaceStripeAccount(pool, userId, previousAccountId, { accountId, country });
  return (await getPayoutProfile(pool, userId)).stripeAccountId ?? accountId;
}

/** Profile Setup offers this before the profile is saved, so isTeacher is not required. */
export async function createOnboardingLink(
  context: AppContext,
  userId: string,
  requestedCountry: string | undefined,
): Promise<{ url: string }> {
  const profile = await getPayoutProfile(context.pool, userId);
  const country = requestedCountry ?? profile.stripeCountry;
  const accountId =
    (await findReusableAccountId(context, profile, country)) ??
    (await createStripeAccount(context, userId, profile.stripeAccountId, country));
  const url = await callCardProvider(context, (stripe) =>
    stripe.createOnboardingUrl(accountId, {
      returnUrl: `${context.publicUrl}/stripe-onboarding/${accountId}/return`,
      refreshUrl: `${context.publicUrl}/stripe-onboarding/expired`,
    }),
  );
  return { url };
}
