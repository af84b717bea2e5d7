import { z } from 'zod';
import type { FieldErrorCode } from '../http/error-codes.js';
import type { Money } from './currencies.js';
import { isPaypalAmountSupported, PAYPAL_CURRENCIES } from './paypal-amounts.js';
import { isStripeAmountSupported, STRIPE_CURRENCIES } from './stripe-amounts.js';

/** In the order in which the app shows them. */
export const PAYMENT_METHODS = ['card', 'paypal', 'cash'] as const;

export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

/** Returns why `paymentMethod` cannot transfer `money`, or null when it can. */
export function findAmountError(paymentMethod: PaymentMethod, money: Money): FieldErrorCode | null {
  switch (paymentMethod) {
    case 'card':
      if (!STRIPE_CURRENCIES.has(money.currency)) return 'card_currency_unsupported';
      return isStripeAmountSupported(money) ? null : 'card_amount_unsupported';
    case 'paypal':
      if (!PAYPAL_CURRENCIES.has(money.currency)) return 'paypal_currency_unsupported';
      return isPaypalAmountSupported(money) ? null : 'paypal_amount_unsupported';
    case 'cash':
      return null;
  }
}
