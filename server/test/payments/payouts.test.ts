import { describe, expect, it, vi } from 'vitest';
import { createPaymentProviders } from '../../src/payments/payment-config.js';
import { fetchClass } from '../support/class-factories.js';
import {
  createOnboardedTeacher,
  createPaidClass,
  submitProviderPage,
  submitWithoutCallbacks,
} from '../support/payment-factories.js';
import { advanceTime, server } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

const { stripe, webhooks, setFaults } = server.provider;

const postOnboarding = async (teacher, country?) =>
  (await teacher.api.post('/me/stripe-onboarding').send({ country })).body;
const fetchPayouts = async (teacher) => (await teacher.api.get('/me/payouts')).body;

async function startOnboarding() {
  const teacher = await createTestTeacher();
  return { teacher, url: (await postOnboarding(teacher, 'pt')).url };
}

describe('GET /me/payouts', () => {
  it('lists the offered methods, the ready ones and the Stripe countries', async () => {
    expect(await fetchPayouts(await createTestTeacher())).toMatchObject({
      offeredMethods: ['card', 'paypal', 'cash'],
      readyMethods: ['cash'],
      stripeStatus: 'not_started',
      stripeCountries: expect.arrayContaining([{ code: 'PT', name: 'Portugal' }]),
    });
  });
});

describe('provider configuration', () => {
  it('offers only cash when no group is set', async () => {
    const teacher = await createOnboardedTeacher();
    vi.spyOn(server.context, 'paymentProviders', 'get').mockReturnValue(createPaymentProviders({}));

    expect((await fetchPayouts(teacher)).offeredMethods).toEqual(['cash']);
    expect((await createPaidClass(teacher)).availablePaymentMethods).toEqual(['cash']);
  });

  it.each([
    [{ STRIPE_SECRET_KEY: 'sk_test_fake' }, /STRIPE_WEBHOOK_SECRET/],
    [{ PAYPAL_CLIENT_ID: 'fake' }, /PAYPAL_CLIENT_SECRET.*PAYPAL_WEBHOOK_ID/],
  ])('names the variables that the group %j lacks', (environment, expectedMessage) => {
    expect(() => createPaymentProviders(environment)).toThrow(expectedMessage);
  });
});

describe('POST /me/stripe-onboarding', () => {
  it.each([
    [undefined, 'required'],
    ['ID', 'country_unsupported'],
    ['TH', 'country_unsupported'],
  ])('for the country %s returns the field error %s', async (country, expectedCode) => {
    const { fieldErrors } = await postOnboarding(await createTestTeacher(), country);

    expect(fieldErrors).toEqual({ country: expectedCode });
  });

  it('continues with the same account when no country is given', async () => {
    const { teacher } = await startOnboarding();

    expect(await postOnboarding(teacher)).toEqual({ url: expect.any(String) });
    expect(stripe.isReadyByAccountId.size).toBe(1);
  });

  it('restarts an incomplete onboarding in another country', async () => {
    const { teacher } = await startOnboarding();

    await postOnboarding(teacher, 'ES');

    expect(await fetchPayouts(teacher)).toMatchObject({
      stripeStatus: 'incomplete',
      stripeCountry: 'ES',
    });
  });

  it('keeps a ready account when another country is given', async () => {
    const teacher = await createOnboardedTeacher();

    await postOnboarding(teacher, 'ES');

    expect(await fetchPayouts(teacher)).toMatchObject({
      stripeStatus: 'ready',
      stripeCountry: 'PT',
    });
  });

  it('returns provider_unavailable during an outage', async () => {
    setFaults(() => 'outage');

    const { code } = await postOnboarding(await createTestTeacher(), 'PT');

    expect(code).toBe('provider_unavailable');
  });

  it('redirects an expired link to a page that opens the app', async () => {
    const { url } = await startOnboarding();
    advanceTime({ minutes: 10 });

    expect((await submitProviderPage(url)).text).toMatch(/has expired.*href="tadasa:\/\/payouts"/s);
  });
});

describe('stripeReady', () => {
  it('is set by the return page, which links to the app', async () => {
    const { teacher, url } = await startOnboarding();
    webhooks.isPaused = true;

    const page = await submitProviderPage(url);

    expect((await fetchPayouts(teacher)).stripeStatus).toBe('ready');
    expect(page.text).toContain('href="tadasa://payouts"');
  });

  it('is not set by the return page of an incomplete onboarding', async () => {
    const { teacher } = await startOnboarding();
    const [{ returnUrl }] = stripe.accountLinkById.values();

    await fetch(returnUrl);

    expect((await fetchPayouts(teacher)).stripeStatus).toBe('incomplete');
  });

  it('is set by POST /me/payouts/refresh', async () => {
    const { teacher, url } = await startOnboarding();
    await submitWithoutCallbacks(url);

    expect((await teacher.api.post('/me/payouts/refresh')).body.stripeStatus).toBe('ready');
  });

  it('stays off after a restriction when an older event is repeated', async () => {
    const teacher = await createOnboardedTeacher();
    const yogaClass = await createPaidClass(teacher);
    const olderWebhook = webhooks.getLatest('account.updated');

    await stripe.setAccountReady(teacher.stripeAccountId, false);
    await webhooks.deliver(olderWebhook);

    expect((await fetchClass(teacher, yogaClass)).availablePaymentMethods).toEqual([
      'paypal',
      'cash',
    ]);
  });

  it('is cleared with the account when the teacher disconnects it', async () => {
    const teacher = await createOnboardedTeacher();

    await stripe.deauthorizeAccount(teacher.stripeAccountId);

    expect(await fetchPayouts(teacher)).toMatchObject({
      stripeStatus: 'not_started',
      readyMethods: ['paypal', 'cash'],
    });
  });
});
