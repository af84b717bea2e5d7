import { ApiError } from '../http/api-error.js';
import type { FieldErrorCode } from '../http/error-codes.js';
import { findAmountError, type PaymentMethod } from '../money/payment-methods.js';
import type { PaymentProviders } from '../payments/payment-provider.js';
import type { ClassRow } from './class-repository.js';

export function isPaymentMethodOffered(
  method: PaymentMethod,
  providers: PaymentProviders,
): boolean {
  return method === 'cash' || providers[method] !== undefined;
}

/** Returns why `paymentMethod` does not work for the class now, or null when it does. */
export function findPaymentMethodError(
  paymentMethod: PaymentMethod,
  { priceMinor, currency, isPayoutReady }: ClassRow,
  providers: PaymentProviders,
): FieldErrorCode | null {
  const amountError = findAmountError(paymentMethod, { amountMinor: priceMinor, currency });
  if (amountError) return amountError;
  const isOffered = isPaymentMethodOffered(paymentMethod, providers);
  return isOffered && isPayoutReady[paymentMethod] ? null : `${paymentMethod}_not_set_up`;
}

export function listAvailablePaymentMethods(
  yogaClass: ClassRow,
  providers: PaymentProviders,
): PaymentMethod[] {
  if (yogaClass.priceMinor === 0) return [];
  return yogaClass.paymentMethods.filter(
    (paymentMethod) => findPaymentMethodError(paymentMethod, yogaClass, providers) === null,
  );
}

export function assertPaymentMethodAvailable(
  paymentMethod: PaymentMethod,
  yogaClass: ClassRow,
  providers: PaymentProviders,
): void {
  if (listAvailablePaymentMethods(yogaClass, providers).includes(paymentMethod)) return;
  throw new ApiError(
    'payment_method_unavailable',
    `paymentMethod (${paymentMethod}) is not in availablePaymentMethods`,
  );
}
