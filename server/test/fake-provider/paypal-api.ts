import { addHours } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { Router, type Request, type RequestHandler } from 'express';
import { parseDecimalAmount } from '../../src/money/currencies.js';
import { PAYPAL_CURRENCIES } from '../../src/money/paypal-amounts.js';
import {
  createPaypalError,
  PAYPAL_CLIENT_ID,
  PAYPAL_CLIENT_SECRET,
  serializeOrder,
  signTransmission,
  type FakeOrder,
  type FakePaypal,
} from './fake-paypal.js';
import { createRandomId } from './provider-http.js';

const ORDER_LIFETIME_HOURS = 6;
const TOKEN_LIFETIME_SECONDS = 9 * secondsInHour;
const WHOLE_UNIT_CURRENCIES = ['HUF', 'JPY', 'TWD'];
/** A payee whose email starts with these cannot be paid, or has not consented to refunds. */
const RESTRICTED_PAYEE_PREFIX = 'restricted@';
const NO_REFUNDS_PAYEE_PREFIX = 'no-refunds@';

function createOrder(paypal: FakePaypal, { body }: Request) {
  const [{ amount, payee, custom_id: customId, description }] = body.purchase_units;
  const { currency_code: currency, value } = amount;
  if (!PAYPAL_CURRENCIES.has(currency)) throw createPaypalError(422, 'CURRENCY_NOT_SUPPORTED');
  if (WHOLE_UNIT_CURRENCIES.includes(currency) && value.includes('.')) {
    throw createPaypalError(422, 'DECIMALS_NOT_SUPPORTED');
  }
  if (payee.email_address.startsWith(RESTRICTED_PAYEE_PREFIX)) {
    throw createPaypalError(422, 'PAYEE_ACCOUNT_RESTRICTED');
  }
  const order: FakeOrder = {
    id: createRandomId(),
    status: 'PAYER_ACTION_REQUIRED',
    amountMinor: parseDecimalAmount(value, currency),
    currency,
    customId,
    description,
    payeeEmail: payee.email_address,
    returnUrl: body.payment_source.paypal.experience_context.return_url,
    createdAt: new Date(),
    refundedAmountMinor: 0,
  };
  paypal.orders.push(order);
  return order;
}

function getOrder(paypal: FakePaypal, { params }: Request) {
  const order = paypal.orders.find(({ id }) => id === params.id);
  if (order && (order.capture || new Date() < addHours(order.createdAt, ORDER_LIFETIME_HOURS))) {
    return order;
  }
  throw createPaypalError(404, 'INVALID_RESOURCE_ID');
}

async function captureOrder(paypal: FakePaypal, order: FakeOrder) {
  if (order.capture) throw createPaypalError(422, 'ORDER_ALREADY_CAPTURED');
  if (!order.captureOutcome) throw createPaypalError(422, 'ORDER_NOT_APPROVED');
  if (order.captureOutcome === 'INSTRUMENT_DECLINED') {
    throw createPaypalError(422, 'INSTRUMENT_DECLINED');
  }
  await paypal.setCaptureStatus(order, order.captureOutcome);
  return serializeOrder(order);
}

async function refundCapture(paypal: FakePaypal, request: Request) {
  const order = paypal.orders.find(({ capture }) => capture?.id === request.params.id);
  if (!order) throw createPaypalError(404, 'INVALID_RESOURCE_ID');
  const encodedClaims = request.get('PayPal-Auth-Assertion')?.split('.')[1] ?? '';
  const claims = JSON.parse(Buffer.from(encodedClaims, 'base64url').toString() || '{}');
  const isPayeeAsserted = claims.iss === PAYPAL_CLIENT_ID && claims.email === order.payeeEmail;
  if (!isPayeeAsserted || order.payeeEmail.startsWith(NO_REFUNDS_PAYEE_PREFIX)) {
    throw createPaypalError(403, 'PERMISSION_DENIED');
  }
  if (order.capture?.status === 'PENDING') throw createPaypalError(422, 'PENDING_CAPTURE');
  return paypal.createRefund(order);
}

/** A repeated PayPal-Request-Id replays the first success, with status 200 instead of 201. */
function createIdempotentHandler(operation: (request: Request) => Promise<object>): RequestHandler {
  const resultByRequestId = new Map<string, object>();
  return async (request, response) => {
    const requestId = request.get('PayPal-Request-Id') ?? createRandomId();
    const previousResult = resultByRequestId.get(requestId);
    const result = previousResult ?? (await operation(request));
    resultByRequestId.set(requestId, result);
    response.status(previousResult ? 200 : 201).json(result);
  };
}

const verifyWebhookSignature: RequestHandler = ({ body }, response) => {
  const eventJson = /"webhook_event":(.*)\}$/s.exec(response.locals.rawBody)?.[1] ?? '';
  const expectedSignature = signTransmission(body.transmission_id, body.webhook_id, eventJson);
  const isValid = body.transmission_sig === expectedSignature;
  response.json({ verification_status: isValid ? 'SUCCESS' : 'FAILURE' });
};

export function createPaypalApi(paypal: FakePaypal, pagesUrl: string) {
  const router = Router();
  router.post('/v1/oauth2/token', (request, response) => {
    const expectedHeader = `Basic ${btoa(`${PAYPAL_CLIENT_ID}:${PAYPAL_CLIENT_SECRET}`)}`;
    if (request.get('Authorization') !== expectedHeader) {
      throw createPaypalError(401, 'INVALID_CLIENT');
    }
    const token = createRandomId();
    paypal.accessTokens.add(token);
    response.json({
      access_token: token,
      token_type: 'Bearer',
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  });
  router.use(['/v2/checkout', '/v2/payments', '/v1/notifications'], (request, _response, next) => {
    const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    next(paypal.accessTokens.has(token) ? undefined : createPaypalError(401, 'INVALID_TOKEN'));
  });
  router.post(
    '/v2/checkout/orders',
    createIdempotentHandler(async (request) => {
      const order = createOrder(paypal, request);
      const href = `${pagesUrl}/paypal/checkout/${order.id}`;
      return { ...serializeOrder(order), links: [{ rel: 'payer-action', method: 'GET', href }] };
    }),
  );
  router.get('/v2/checkout/orders/:id', (request, response) => {
    response.json(serializeOrder(getOrder(paypal, request)));
  });
  router.post(
    '/v2/checkout/orders/:id/capture',
    createIdempotentHandler((request) => captureOrder(paypal, getOrder(paypal, request))),
  );
  router.post(
    '/v2/payments/captures/:id/refund',
    createIdempotentHandler((request) => refundCapture(paypal, request)),
  );
  router.post('/v1/notifications/verify-webhook-signature', verifyWebhookSignature);
  return router;
}
