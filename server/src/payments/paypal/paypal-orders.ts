import { formatPaypalAmount } from '../../money/paypal-amounts.js';
import type { CheckoutState, CreatedCheckout, ProviderPayment } from '../payment-provider.js';
import { getSuccessBody, type SendPaypalRequest } from './paypal-client.js';
import { orderSchema, type PaypalCapture } from './paypal-schemas.js';

/** After these the student can approve the same order again. */
const DECLINE_ISSUES = ['INSTRUMENT_DECLINED', 'PAYER_ACTION_REQUIRED', 'ORDER_NOT_APPROVED'];
const PAID_CAPTURE_STATUSES = ['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'];
const DENIED_CAPTURE_STATUSES = ['DECLINED', 'DENIED', 'FAILED'];

export function readCaptureState({ id, status, amount }: PaypalCapture): CheckoutState {
  if (PAID_CAPTURE_STATUSES.includes(status)) {
    return { status: 'paid', capture: { captureId: id, ...amount } };
  }
  return { status: DENIED_CAPTURE_STATUSES.includes(status) ? 'denied' : 'processing' };
}

/** An order is COMPLETED even when its capture is pending or declined, so the capture decides. */
function readOrderState(body: unknown): CheckoutState {
  const order = orderSchema.parse(body);
  const capture = order.purchase_units[0]?.payments?.captures[0];
  if (capture) return readCaptureState(capture);
  if (order.status === 'COMPLETED') return { status: 'processing' };
  if (order.status === 'VOIDED') return { status: 'closed' };
  return { status: order.status === 'APPROVED' ? 'approved' : 'open' };
}

export async function createOrder(
  sendRequest: SendPaypalRequest,
  payment: ProviderPayment,
  returnUrl: string,
): Promise<CreatedCheckout> {
  const purchaseUnit = {
    custom_id: payment.id,
    description: payment.description,
    payee: { email_address: payment.payee },
    amount: { currency_code: payment.currency, value: formatPaypalAmount(payment) },
  };
  const experienceContext = {
    return_url: returnUrl,
    cancel_url: returnUrl,
    user_action: 'PAY_NOW',
    shipping_preference: 'NO_SHIPPING',
    payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
  };
  const response = await sendRequest({
    method: 'POST',
    path: '/v2/checkout/orders',
    headers: { 'PayPal-Request-Id': `order-${payment.id}` },
    body: JSON.stringify({
      intent: 'CAPTURE',
      purchase_units: [purchaseUnit],
      payment_source: { paypal: { experience_context: experienceContext } },
    }),
  });
  const { id, links } = orderSchema.parse(getSuccessBody(response));
  const approvalLink = links.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
  if (!approvalLink) throw new Error(`PayPal order ${id} has no approval link`);
  return { checkoutId: id, checkoutUrl: approvalLink.href };
}

export async function getOrderState(
  sendRequest: SendPaypalRequest,
  orderId: string,
): Promise<CheckoutState> {
  const response = await sendRequest({ method: 'GET', path: `/v2/checkout/orders/${orderId}` });
  // PayPal deletes an order that expires without a capture.
  return response.status === 404 ? { status: 'closed' } : readOrderState(getSuccessBody(response));
}

export async function captureOrder(
  sendRequest: SendPaypalRequest,
  payment: ProviderPayment,
  orderId: string,
): Promise<CheckoutState> {
  const { isSuccess, status, issue, body } = await sendRequest({
    method: 'POST',
    path: `/v2/checkout/orders/${orderId}/capture`,
    headers: { 'PayPal-Request-Id': `capture-${payment.id}` },
    body: '{}',
  });
  if (status === 202 || issue === 'ORDER_ALREADY_CAPTURED') {
    return getOrderState(sendRequest, orderId);
  }
  if (isSuccess) return readOrderState(body);
  return { status: DECLINE_ISSUES.includes(issue) ? 'declined' : 'denied' };
}

/**
 * An order cannot be cancelled, but moves no money unless the server captures it. An approved one
 * is not reported as closed, because a capture request can still be in progress.
 */
export async function closeOrder(
  sendRequest: SendPaypalRequest,
  orderId: string,
): Promise<CheckoutState> {
  const state = await getOrderState(sendRequest, orderId);
  return state.status === 'open' ? { status: 'closed' } : state;
}
