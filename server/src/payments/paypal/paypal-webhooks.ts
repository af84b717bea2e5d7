import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.js';
import { idSchema } from '../../http/field-schemas.js';
import type { ProviderEvent, WebhookEvent } from '../payment-provider.js';
import { getSuccessBody, type SendPaypalRequest } from './paypal-client.js';
import { readCaptureState } from './paypal-orders.js';
import {
  captureSchema,
  eventSchema,
  orderSchema,
  refundSchema,
  verificationSchema,
} from './paypal-schemas.js';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('malformed_request', 'The webhook body is not JSON');
  }
}

/** `eventJson` must be one JSON value. It is spliced in unchanged, since its bytes are signed. */
async function isSignatureValid(
  sendRequest: SendPaypalRequest,
  webhookId: string,
  eventJson: string,
  headers: IncomingHttpHeaders,
): Promise<boolean> {
  const fields = {
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
    webhook_id: webhookId,
  };
  if (Object.values(fields).includes(undefined)) return false;
  const response = await sendRequest({
    method: 'POST',
    path: '/v1/notifications/verify-webhook-signature',
    body: `${JSON.stringify(fields).slice(0, -1)},"webhook_event":${eventJson}}`,
  });
  if (response.status === 400) return false;
  return verificationSchema.parse(getSuccessBody(response)).verification_status === 'SUCCESS';
}

function convertCaptureEvent(resource: unknown): ProviderEvent {
  const capture = captureSchema.parse(resource);
  return {
    type: 'checkout_changed',
    reference: {
      checkoutId: capture.supplementary_data?.related_ids?.order_id,
      payee: capture.payee?.email_address,
    },
    state: readCaptureState(capture),
  };
}

function convertRefundEvent(resource: unknown): ProviderEvent | null {
  const refund = refundSchema.parse(resource);
  const captureUrl = refund.links.find(({ rel }) => rel === 'up')?.href;
  const total = refund.seller_payable_breakdown?.total_refunded_amount ?? refund.amount;
  if (refund.status !== 'COMPLETED' || !captureUrl || !total) return null;
  return {
    type: 'refund_changed',
    reference: {
      captureId: captureUrl.split('/').at(-1),
      paymentId: idSchema.safeParse(refund.custom_id).data,
    },
    fetchState: () =>
      Promise.resolve({ status: 'reported', refundedAmountMinor: total.amountMinor }),
  };
}

function convertEvent({
  event_type,
  resource,
}: z.output<typeof eventSchema>): ProviderEvent | null {
  switch (event_type) {
    case 'CHECKOUT.ORDER.APPROVED':
      return {
        type: 'checkout_changed',
        reference: { checkoutId: orderSchema.parse(resource).id },
        state: { status: 'approved' },
      };
    case 'CHECKOUT.PAYMENT-APPROVAL.REVERSED':
      return {
        type: 'checkout_changed',
        reference: { checkoutId: z.object({ order_id: z.string() }).parse(resource).order_id },
        state: { status: 'denied' },
      };
    case 'PAYMENT.CAPTURE.COMPLETED':
    case 'PAYMENT.CAPTURE.DENIED':
    case 'PAYMENT.CAPTURE.DECLINED':
      return convertCaptureEvent(resource);
    case 'PAYMENT.CAPTURE.REFUNDED':
    case 'PAYMENT.CAPTURE.REVERSED':
      return convertRefundEvent(resource);
    default:
      return null;
  }
}

export async function parseWebhook(
  sendRequest: SendPaypalRequest,
  webhookId: string,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<WebhookEvent | null> {
  const eventJson = rawBody.toString();
  const payload = parseJson(eventJson);
  if (!(await isSignatureValid(sendRequest, webhookId, eventJson, headers))) {
    throw new ApiError('webhook_signature_invalid', 'PayPal did not verify the transmission');
  }
  const event = eventSchema.parse(payload);
  const providerEvent = convertEvent(event);
  return providerEvent && { ...providerEvent, id: event.id };
}
