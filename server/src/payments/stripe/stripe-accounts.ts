import type Stripe from 'stripe';
import { createValidationError } from '../../http/api-error.js';
import type { AccountOwner, AccountStatus, OnboardingUrls } from '../payment-provider.js';
import { hasErrorCode } from './stripe-errors.js';

const COUNTRY_ERROR_CODES = [
  'capability_not_available_in_country',
  'cross_border_connected_account_creation_not_allowed',
];
const DISCONNECTED_ERROR_CODES = ['not_found', 'account_invalid'];

/** The teacher is the merchant: Stripe collects its fees from them, and the platform takes none. */
export async function createAccount(
  stripe: Stripe,
  { email, displayName, country }: AccountOwner,
): Promise<string> {
  try {
    const account = await stripe.v2.core.accounts.create({
      contact_email: email,
      display_name: displayName || undefined,
      identity: { country },
      dashboard: 'full',
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
      configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
    });
    return account.id;
  } catch (error) {
    if (!hasErrorCode(error, COUNTRY_ERROR_CODES)) throw error;
    throw createValidationError({ country: 'country_unsupported' });
  }
}

export async function createOnboardingUrl(
  stripe: Stripe,
  accountId: string,
  { returnUrl, refreshUrl }: OnboardingUrls,
): Promise<string> {
  const link = await stripe.v2.core.accountLinks.create({
    account: accountId,
    use_case: {
      type: 'account_onboarding',
      account_onboarding: { return_url: returnUrl, refresh_url: refreshUrl },
    },
  });
  return link.url;
}

export async function getAccountStatus(stripe: Stripe, accountId: string): Promise<AccountStatus> {
  try {
    const { configuration } = await stripe.v2.core.accounts.retrieve(accountId, {
      include: ['configuration.merchant'],
    });
    const isActive = configuration?.merchant?.capabilities?.card_payments?.status === 'active';
    return isActive ? 'ready' : 'incomplete';
  } catch (error) {
    if (hasErrorCode(error, DISCONNECTED_ERROR_CODES)) return 'disconnected';
    throw error;
  }
}
