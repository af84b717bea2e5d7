import type { PaypalConfig } from '../payment-config.js';
import type { PaymentProvider } from '../payment-provider.js';
import { createPaypalClient } from './paypal-client.js';
import { captureOrder, closeOrder, createOrder, getOrderState } from './paypal-orders.js';
import { refundCapture } from './paypal-refunds.js';
import { parseWebhook } from './paypal-webhooks.js';

export function createPaypalProvider(config: PaypalConfig): PaymentProvider {
  const sendRequest = createPaypalClient(config);
  return {
    createCheckout: (payment, returnUrl) => createOrder(sendRequest, payment, returnUrl),
    getCheckoutState: (_payment, orderId) => getOrderState(sendRequest, orderId),
    captureCheckout: (payment, orderId) => captureOrder(sendRequest, payment, orderId),
    closeCheckout: (_payment, orderId) => closeOrder(sendRequest, orderId),
    refundCapture: (payment, captureId) =>
      refundCapture(sendRequest, config.PAYPAL_CLIENT_ID, payment, captureId),
    parseWebhook: (rawBody, headers) =>
      parseWebhook(sendRequest, config.PAYPAL_WEBHOOK_ID, rawBody, headers),
  };
}
