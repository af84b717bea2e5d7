import type { ProviderPayment, RefundState } from '../payment-provider.js';
import type { SendPaypalRequest } from './paypal-client.js';
import { refundSchema } from './paypal-schemas.js';

/** An unsigned JWT that names the seller. PayPal honours it only if the seller has consented. */
function buildAuthAssertion(clientId: string, sellerEmail: string): string {
  const parts = [{ alg: 'none' }, { iss: clientId, email: sellerEmail }];
  const encodedParts = parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'));
  return `${encodedParts.join('.')}.`;
}

/** Repeating the request returns the current status of the first refund. */
export async function refundCapture(
  sendRequest: SendPaypalRequest,
  clientId: string,
  payment: ProviderPayment,
  captureId: string,
): Promise<RefundState> {
  const { isSuccess, issue, body } = await sendRequest({
    method: 'POST',
    path: `/v2/payments/captures/${captureId}/refund`,
    headers: {
      'PayPal-Request-Id': `refund-${payment.id}`,
      'PayPal-Auth-Assertion': buildAuthAssertion(clientId, payment.payee),
    },
    body: '{}',
  });
  switch (isSuccess ? refundSchema.parse(body).status : issue) {
    case 'COMPLETED':
    case 'CAPTURE_FULLY_REFUNDED':
      return { status: 'reported', refundedAmountMinor: payment.amountMinor };
    case 'PENDING':
    case 'PENDING_CAPTURE':
      return { status: 'pending' };
    default:
      return { status: 'refused' };
  }
}
