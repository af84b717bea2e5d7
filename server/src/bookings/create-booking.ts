import { randomUUID } from 'node:crypto';
import { assertNoBlock } from '../blocks/block-access.js';
import { getVisibleClass } from '../classes/class-access.js';
import { findActiveBooking } from '../classes/class-booking-repository.js';
import { assertPaymentMethodAvailable } from '../classes/class-payment-methods.js';
import type { ClassRow } from '../classes/class-repository.js';
import { findBookingRefusal } from '../classes/class-rules.js';
import type { AppContext } from '../context.js';
import { ApiError, createValidationError } from '../http/api-error.js';
import type { PaymentMethod } from '../money/payment-methods.js';
import type { BookingRow } from './booking-repository.js';
import type { Booking, NewBooking } from './booking-schemas.js';
import { buildBooking } from './booking-service.js';
import { createInitialState } from './booking-transitions.js';
import { isDuplicateBookingError, reserveSeat } from './seat-repository.js';

async function assertBookable(
  { pool, paymentProviders }: AppContext,
  yogaClass: ClassRow,
  userId: string,
  now: Date,
): Promise<void> {
  const refusal = findBookingRefusal(yogaClass, userId, paymentProviders, now);
  if (!refusal) return;
  const code = (await findActiveBooking(pool, yogaClass.id, userId)) ? 'already_booked' : refusal;
  throw new ApiError(code, `User ${userId} cannot book class ${yogaClass.id} (${code})`);
}

function assertExpectedPrice({ priceMinor, currency }: ClassRow, input: NewBooking): void {
  const { expectedPriceMinor = priceMinor, expectedCurrency = currency } = input;
  if (expectedPriceMinor === priceMinor && expectedCurrency === currency) return;
  throw new ApiError(
    'price_changed',
    `priceMinor is ${priceMinor} ${currency}, expected ${expectedPriceMinor} ${expectedCurrency}`,
  );
}

function selectPaymentMethod(
  context: AppContext,
  yogaClass: ClassRow,
  { paymentMethod }: NewBooking,
): PaymentMethod | null {
  if (yogaClass.priceMinor === 0) return null;
  if (!paymentMethod) throw createValidationError({ paymentMethod: 'required' });
  assertPaymentMethodAvailable(paymentMethod, yogaClass, context.paymentProviders);
  return paymentMethod;
}

/**
 * Checks the rules without a lock, so that students of one class wait only for each other's writes.
 * When the class fills or changes in between, nothing is written and the checks run again.
 */
export async function createBooking(
  context: AppContext,
  userId: string,
  classId: string,
  input: NewBooking,
): Promise<Booking> {
  const now = new Date();
  const yogaClass = await getVisibleClass(context.pool, userId, classId);
  await assertBookable(context, yogaClass, userId, now);
  assertExpectedPrice(yogaClass, input);

  const booking: BookingRow = {
    ...createInitialState(selectPaymentMethod(context, yogaClass, input), yogaClass.priceMinor),
    id: randomUUID(),
    classId,
    studentId: userId,
    currency: yogaClass.currency,
    createdAt: now,
    teacherId: yogaClass.teacherId,
    startsAt: yogaClass.startsAt,
    meetingUrl: yogaClass.meetingUrl,
    classRevision: yogaClass.revision,
  };
  const seat = await reserveSeat(context.pool, booking).catch((error: unknown) => {
    if (!isDuplicateBookingError(error)) throw error;
    throw new ApiError(
      'already_booked',
      `User ${userId} has an active booking of class ${classId}`,
    );
  });
  if (!seat) {
    await assertNoBlock(context.pool, userId, yogaClass.teacherId);
    return createBooking(context, userId, classId, input);
  }
  const { enrolledCount, freeSeatCount } = seat;
  return buildBooking(booking, { ...yogaClass, enrolledCount, freeSeatCount }, now);
}
