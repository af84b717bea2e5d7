import { isDeepStrictEqual } from 'node:util';
import { addMinutes, getUnixTime } from 'date-fns';
import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import { Router, type Request, type RequestHandler } from 'express';
import { createStripeError, STRIPE_SECRET_KEY, type FakeStripe } from './fake-stripe.js';
import { createRandomId, ProviderError } from './provider-http.js';
import {
  serializeAccount,
  serializeAccountConfiguration,
  serializeRefund,
  serializeSession,
  type FakeSession,
} from './stripe-objects.js';

const MIN_SESSION_LIFETIME_SECONDS = 30 * secondsInMinute;
const MIN_AMOUNT = 30;
const ACCOUNT_LINK_LIFETIME_MINUTES = 5;
/** Stands for the countries that a platform in another region cannot serve. */
const REFUSED_COUNTRY = 'TH';

function getAccountId(stripe: FakeStripe, request: Request) {
  const accountId = request.get('Stripe-Account') ?? '';
  if (stripe.isReadyByAccountId.has(accountId)) return accountId;
  throw createStripeError(403, `No access to account ${accountId}`, 'account_invalid');
}

/** `id` is a session's or its PaymentIntent's. Another account's session does not exist. */
function getSession(stripe: FakeStripe, request: Request, id: unknown) {
  const accountId = getAccountId(stripe, request);
  const session = stripe.sessions.find((item) => item.id === id || item.paymentIntentId === id);
  if (session?.accountId === accountId) return session;
  throw createStripeError(404, `No such object: ${id}`, 'resource_missing');
}

function createSession(stripe: FakeStripe, request: Request) {
  const { body } = request;
  const accountId = getAccountId(stripe, request);
  const price = body.line_items[0].price_data;
  const lifetimeSeconds = Number(body.expires_at) - getUnixTime(new Date());
  if (!stripe.isReadyByAccountId.get(accountId)) {
    throw createStripeError(400, 'The account cannot accept charges');
  }
  if (lifetimeSeconds < MIN_SESSION_LIFETIME_SECONDS || lifetimeSeconds > secondsInDay) {
    throw createStripeError(400, 'expires_at must be 30 minutes to 24 hours ahead');
  }
  if (!/^\d+$/.test(price.unit_amount)) {
    throw createStripeError(400, 'unit_amount is not an integer', 'parameter_invalid_integer');
  }
  if (Number(price.unit_amount) < MIN_AMOUNT) {
    throw createStripeError(400, 'unit_amount is below the minimum', 'amount_too_small');
  }
  const session: FakeSession = {
    id: createRandomId('cs_test_'),
    accountId,
    status: 'open',
    paymentIntentId: createRandomId('pi_'),
    amount: Number(price.unit_amount),
    currency: price.currency,
    description: price.product_data.name,
    returnUrl: body.success_url,
    created: getUnixTime(new Date()),
    expiresAt: Number(body.expires_at),
    metadata: body.metadata ?? {},
    paymentIntentMetadata: body.payment_intent_data?.metadata ?? {},
    refunds: [],
  };
  stripe.sessions.push(session);
  return session;
}

/** A repeated Idempotency-Key replays the first result, and fails if the parameters differ. */
function createIdempotentHandler(operation: (request: Request) => Promise<object>): RequestHandler {
  const attemptByKey = new Map<string, { body: unknown; result: Promise<object> }>();
  return async (request, response) => {
    const key = request.get('Idempotency-Key') ?? createRandomId();
    const attempt = attemptByKey.get(key) ?? { body: request.body, result: operation(request) };
    attemptByKey.set(key, attempt);
    if (!isDeepStrictEqual(attempt.body, request.body)) {
      throw new ProviderError(400, { error: { type: 'idempotency_error', message: 'Key reused' } });
    }
    response.json(await attempt.result);
  };
}

function addPaymentRoutes(router: Router, stripe: FakeStripe, pagesUrl: string) {
  router.post(
    '/v1/checkout/sessions',
    createIdempotentHandler(async (request) => {
      const session = createSession(stripe, request);
      return serializeSession(session, `${pagesUrl}/stripe/checkout/${session.id}`);
    }),
  );
  router.get('/v1/checkout/sessions/:id', (request, response) => {
    response.json(serializeSession(getSession(stripe, request, request.params.id)));
  });
  router.post('/v1/checkout/sessions/:id/expire', (request, response) => {
    const session = getSession(stripe, request, request.params.id);
    if (session.status !== 'open') throw createStripeError(400, 'The session is not open');
    session.status = 'expired';
    response.json(serializeSession(session));
  });
  router.get('/v1/refunds', (request, response) => {
    const session = getSession(stripe, request, request.query.payment_intent);
    const data = session.refunds.map((refund) => serializeRefund(session, refund));
    response.json({ object: 'list', url: '/v1/refunds', has_more: false, data });
  });
  router.post(
    '/v1/refunds',
    createIdempotentHandler(async (request) => {
      const session = getSession(stripe, request, request.body.payment_intent);
      if (session.status !== 'complete') throw createStripeError(400, 'No charge has succeeded');
      const refund = await stripe.createRefund(session, { metadata: request.body.metadata });
      return serializeRefund(session, refund);
    }),
  );
}

function addAccountRoutes(router: Router, stripe: FakeStripe, pagesUrl: string) {
  router.post('/v2/core/accounts', (request, response) => {
    const country = request.body.identity?.country;
    if (!country) throw createStripeError(400, 'No country', 'identity_country_required');
    if (country === REFUSED_COUNTRY) {
      const code = 'cross_border_connected_account_creation_not_allowed';
      throw createStripeError(400, `The platform cannot serve ${country}`, code);
    }
    const id = createRandomId('acct_');
    stripe.isReadyByAccountId.set(id, false);
    response.json(serializeAccount(id));
  });
  router.get('/v2/core/accounts/:id', ({ params: { id }, query }, response) => {
    const isReady = stripe.isReadyByAccountId.get(id);
    if (isReady === undefined) throw createStripeError(404, 'No such account', 'not_found');
    const isIncluded = Object.values(query).includes('configuration.merchant');
    const configuration = isIncluded ? serializeAccountConfiguration(isReady) : undefined;
    response.json({ ...serializeAccount(id), configuration });
  });
  router.post('/v2/core/account_links', ({ body }, response) => {
    const linkId = createRandomId();
    const { return_url: returnUrl, refresh_url: refreshUrl } = body.use_case.account_onboarding;
    const expiresAt = addMinutes(new Date(), ACCOUNT_LINK_LIFETIME_MINUTES);
    stripe.accountLinkById.set(linkId, {
      accountId: body.account,
      returnUrl,
      refreshUrl,
      expiresAt,
    });
    const url = `${pagesUrl}/stripe/onboarding/${linkId}`;
    response.json({
      ...body,
      object: 'v2.core.account_link',
      livemode: false,
      created: new Date(),
      expires_at: expiresAt,
      url,
    });
  });
}

export function createStripeApi(stripe: FakeStripe, pagesUrl: string) {
  const router = Router();
  router.use(['/v1/checkout', '/v1/refunds', '/v2/core'], (request, _response, next) => {
    if (request.get('Authorization') === `Bearer ${STRIPE_SECRET_KEY}`) next();
    else next(createStripeError(401, 'Invalid API key'));
  });
  addPaymentRoutes(router, stripe, pagesUrl);
  addAccountRoutes(router, stripe, pagesUrl);
  return router;
}
