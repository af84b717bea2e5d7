import { createHmac, randomUUID } from 'node:crypto';
import type { Money } from '../../src/money/currencies.js';
import { formatPaypalAmount } from '../../src/money/paypal-amounts.js';
import { createRandomId, ProviderError } from './provider-http.js';
import type { WebhookSender } from './webhook-sender.js';

export const PAYPAL_CLIENT_ID = 'fake-client-id';
export const PAYPAL_CLIENT_SECRET = 'fake-client-secret';
export const PAYPAL_WEBHOOK_ID = 'FAKEWEBHOOK1';

const LINK_ORIGIN = 'https://api.paypal.example';
const ERROR_NAME_BY_STATUS = {
  401: 'AUTHENTICATION_FAILURE',
  403: 'NOT_AUTHORIZED',
  404: 'RESOURCE_NOT_FOUND',
  422: 'UNPROCESSABLE_ENTITY',
};

type CaptureStatus = 'COMPLETED' | 'PENDING' | 'DECLINED';
type CaptureOutcome = CaptureStatus | 'INSTRUMENT_DECLINED';

export interface FakeOrder extends Money {
  id: string;
  status: 'PAYER_ACTION_REQUIRED' | 'APPROVED' | 'COMPLETED';
  customId: string;
  payeeEmail: string;
  description: string;
  returnUrl: string;
  createdAt: Date;
  refundedAmountMinor: number;
  /** What capturing will do. The payer selects it on approval. */
  captureOutcome?: CaptureOutcome;
  capture?: { id: string; status: CaptureStatus };
}

export function createPaypalError(status: keyof typeof ERROR_NAME_BY_STATUS, issue: string) {
  const name = ERROR_NAME_BY_STATUS[status];
  const debugId = createRandomId();
  return new ProviderError(status, {
    name,
    message: issue,
    debug_id: debugId,
    details: [{ issue }],
  });
}

export function signTransmission(transmissionId: string, webhookId: string, body: string) {
  const message = [transmissionId, webhookId, body].join('|');
  return createHmac('sha256', PAYPAL_CLIENT_SECRET).update(message).digest('hex');
}

function serializeAmount(amountMinor: number, currency: string) {
  return { currency_code: currency, value: formatPaypalAmount({ amountMinor, currency }) };
}

function serializeCapture({ capture, amountMinor, currency, customId }: FakeOrder) {
  return { ...capture, amount: serializeAmount(amountMinor, currency), custom_id: customId };
}

export function serializeOrder(order: FakeOrder) {
  const purchaseUnit = {
    amount: serializeAmount(order.amountMinor, order.currency),
    payee: { email_address: order.payeeEmail },
    payments: order.capture && { captures: [serializeCapture(order)] },
  };
  return { id: order.id, intent: 'CAPTURE', status: order.status, purchase_units: [purchaseUnit] };
}

/** PayPal's state, and what a student, a teacher or PayPal itself can do to it. */
export class FakePaypal {
  orders: FakeOrder[] = [];
  readonly accessTokens = new Set<string>();

  constructor(private readonly webhooks: WebhookSender) {}

  emitEvent(type: string, resource: object) {
    return this.webhooks.emit({
      type,
      path: '/webhooks/paypal',
      payload: { id: createRandomId('WH-'), event_type: type, resource },
      createSignatureHeaders(body) {
        const transmissionId = randomUUID();
        return {
          'PayPal-Auth-Algo': 'SHA256withRSA',
          'PayPal-Cert-Url': `${LINK_ORIGIN}/v1/notifications/certs/FAKE`,
          'PayPal-Transmission-Id': transmissionId,
          'PayPal-Transmission-Sig': signTransmission(transmissionId, PAYPAL_WEBHOOK_ID, body),
          'PayPal-Transmission-Time': new Date().toISOString(),
        };
      },
    });
  }

  approveOrder(order: FakeOrder, captureOutcome: CaptureOutcome) {
    order.status = 'APPROVED';
    order.captureOutcome = captureOutcome;
    return this.emitEvent('CHECKOUT.ORDER.APPROVED', serializeOrder(order));
  }

  /** Creates the order's capture, or settles a pending one. */
  setCaptureStatus(order: FakeOrder, status: CaptureStatus) {
    order.status = 'COMPLETED';
    order.capture = { id: order.capture?.id ?? createRandomId(), status };
    return this.emitEvent(`PAYMENT.CAPTURE.${status}`, {
      ...serializeCapture(order),
      payee: { email_address: order.payeeEmail },
      supplementary_data: { related_ids: { order_id: order.id } },
    });
  }

  /** Without `amountMinor`, refunds what remains. A direct call acts as the teacher's dashboard. */
  async createRefund(
    order: FakeOrder,
    amountMinor = order.amountMinor - order.refundedAmountMinor,
  ) {
    if (amountMinor === 0) throw createPaypalError(422, 'CAPTURE_FULLY_REFUNDED');
    order.refundedAmountMinor += amountMinor;
    const refund = {
      id: createRandomId(),
      status: 'COMPLETED',
      amount: serializeAmount(amountMinor, order.currency),
      custom_id: order.customId,
      seller_payable_breakdown: {
        total_refunded_amount: serializeAmount(order.refundedAmountMinor, order.currency),
      },
      links: [{ rel: 'up', href: `${LINK_ORIGIN}/v2/payments/captures/${order.capture?.id}` }],
    };
    await this.emitEvent('PAYMENT.CAPTURE.REFUNDED', refund);
    return refund;
  }

  reset() {
    this.orders = [];
  }
}
