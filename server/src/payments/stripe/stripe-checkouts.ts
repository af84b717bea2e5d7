import { addMinutes, getUnixTime } from 'date-fns';
import type Stripe from 'stripe';
import { convertFromStripeAmount, convertToStripeAmount } from '../../money/stripe-amounts.js';
import type { CheckoutState, CreatedCheckout, ProviderPayment } from '../payment-provider.js';
import { hasErrorCode, isPermanentError } from './stripe-errors.js';

/** Stripe's minimum is 30 minutes, so `closeCheckout` enforces the shorter payment timeout. */
const SESSION_LIFETIME_MINUTES = 60;

export function readSessionState(session: Stripe.Checkout.Session): CheckoutState {
  const { payment_intent: captureId, amount_total: amount, currency } = session;
  if (session.payment_status === 'paid' && typeof captureId === 'string' && amount && currency) {
    return { status: 'paid', capture: { captureId, ...convertFromStripeAmount(amount, currency) } };
  }
  if (session.status === 'expired') return { status: 'closed' };
  return { status: session.status === 'open' ? 'open' : 'processing' };
}

/** A direct charge on the teacher's account, with no application fee. */
export async function createCheckout(
  stripe: Stripe,
  payment: ProviderPayment,
  returnUrl: string,
): Promise<CreatedCheckout> {
  const metadata = { paymentId: payment.id };
  const priceData = {
    currency: payment.currency.toLowerCase(),
    unit_amount: convertToStripeAmount(payment),
    product_data: { name: payment.description },
  };
  const session = await stripe.checkout.sessions.create(
    {
      mode: 'payment',
      line_items: [{ quantity: 1, price_data: priceData }],
      allowed_payment_method_types: ['card'],
      // The account's default can convert the price, at the student's expense.
      adaptive_pricing: { enabled: false },
      client_reference_id: payment.id,
      metadata,
      payment_intent_data: { metadata },
      expires_at: getUnixTime(addMinutes(payment.createdAt, SESSION_LIFETIME_MINUTES)),
      success_url: returnUrl,
      cancel_url: returnUrl,
    },
    { stripeAccount: payment.payee, idempotencyKey: `checkout-${payment.id}` },
  );
  if (!session.url) throw new Error(`Checkout Session ${session.id} has no url`);
  return { checkoutId: session.id, checkoutUrl: session.url };
}

export async function getCheckoutState(
  stripe: Stripe,
  { payee }: ProviderPayment,
  checkoutId: string,
): Promise<CheckoutState> {
  try {
    const options = { stripeAccount: payee };
    return readSessionState(await stripe.checkout.sessions.retrieve(checkoutId, {}, options));
  } catch (error) {
    // The teacher disconnected the account, or Stripe has no such session.
    if (hasErrorCode(error, ['account_invalid', 'resource_missing'])) return { status: 'closed' };
    throw error;
  }
}

export async function closeCheckout(
  stripe: Stripe,
  payment: ProviderPayment,
  checkoutId: string,
): Promise<CheckoutState> {
  try {
    const options = { stripeAccount: payment.payee };
    return readSessionState(await stripe.checkout.sessions.expire(checkoutId, {}, options));
  } catch (error) {
    // Only an open session can be expired. The refusal does not indicate whether it was paid.
    if (isPermanentError(error)) return getCheckoutState(stripe, payment, checkoutId);
    throw error;
  }
}
