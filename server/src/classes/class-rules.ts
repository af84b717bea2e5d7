import type { FieldErrorCode, FieldErrors } from '../http/error-codes.js';
import type { PaymentProviders } from '../payments/payment-provider.js';
import { isPastCancellationDeadline } from './booking-summary.js';
import { findClosedCause } from './class-access.js';
import { findPaymentMethodError, listAvailablePaymentMethods } from './class-payment-methods.js';
import type { ClassRow } from './class-repository.js';
import type { BookingRefusal } from './class-schemas.js';

/** A paid class needs one method that works. When none does, the first one names the cause. */
function findPaymentError(yogaClass: ClassRow, providers: PaymentProviders): FieldErrorCode | null {
  if (yogaClass.priceMinor === 0) return null;
  if (listAvailablePaymentMethods(yogaClass, providers).length > 0) return null;
  const [firstMethod] = yogaClass.paymentMethods;
  if (!firstMethod) return 'payment_method_required';
  return findPaymentMethodError(firstMethod, yogaClass, providers);
}

export function findPublishingErrors(
  yogaClass: ClassRow,
  providers: PaymentProviders,
  now: Date,
): FieldErrors {
  const fieldErrors: FieldErrors = {};
  const isOnline = yogaClass.format === 'online';
  if (yogaClass.startsAt <= now) fieldErrors.startsAt = 'in_past';
  if (isOnline && yogaClass.meetingUrl === null) fieldErrors.meetingUrl = 'required';
  if (!isOnline && yogaClass.lat === null) fieldErrors.lat = 'location_required';
  const paymentError = findPaymentError(yogaClass, providers);
  if (paymentError) fieldErrors.paymentMethods = paymentError;
  return fieldErrors;
}

/** The rules of a class that has, or has had, a booking. */
export function findBookedClassErrors(before: ClassRow, after: ClassRow, now: Date): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (after.priceMinor !== before.priceMinor) fieldErrors.priceMinor = 'price_locked';
  if (after.currency !== before.currency) fieldErrors.currency = 'price_locked';
  if (after.capacity < before.enrolledCount) fieldErrors.capacity = 'below_enrolled_count';
  const removesCancellationRight =
    before.enrolledCount > 0 &&
    !isPastCancellationDeadline(before.startsAt, now) &&
    isPastCancellationDeadline(after.startsAt, now);
  if (removesCancellationRight) fieldErrors.startsAt = 'within_cancellation_cutoff';
  return fieldErrors;
}

/** An offered seat is free only for its holder. */
export function getFreeSeatCount(
  { freeSeatCount, offeredStudentIds }: ClassRow,
  userId: string,
): number {
  return offeredStudentIds.includes(userId) ? freeSeatCount + 1 : freeSeatCount;
}

/** Returns why a user with no active booking cannot book the class, or null when they can. */
export function findBookingRefusal(
  yogaClass: ClassRow,
  userId: string,
  providers: PaymentProviders,
  now: Date,
): BookingRefusal | null {
  const closedCause = findClosedCause(yogaClass, now);
  if (closedCause) return closedCause;
  if (yogaClass.teacherId === userId) return 'own_class';
  if (yogaClass.startsAt <= now) return 'class_started';
  if (getFreeSeatCount(yogaClass, userId) === 0) return 'class_full';
  return findPaymentError(yogaClass, providers) ? 'payment_method_unavailable' : null;
}
