import { hasBlockBetween } from '../blocks/block-repository.js';
import type { AppContext } from '../context.js';
import {
  buildBookingSummary,
  getCancellationDeadline,
  isConfirmedStatus,
  isPastCancellationDeadline,
} from './booking-summary.js';
import { findClosedCause, getVisibleClass } from './class-access.js';
import {
  findActiveBooking,
  findLastPaymentMethod,
  hasBookings,
} from './class-booking-repository.js';
import { listAvailablePaymentMethods } from './class-payment-methods.js';
import { findBookingRefusal, getFreeSeatCount } from './class-rules.js';
import { classDetailSchema, type ClassDetail } from './class-schemas.js';
import { findWaitlistStatus } from './seat-offer-repository.js';

export async function getClassDetail(
  { pool, paymentProviders }: AppContext,
  userId: string,
  classId: string,
): Promise<ClassDetail> {
  const now = new Date();
  const [yogaClass, booking, lastPaymentMethod] = await Promise.all([
    getVisibleClass(pool, userId, classId),
    findActiveBooking(pool, classId, userId),
    findLastPaymentMethod(pool, userId),
  ]);
  const isOwnClass = yogaClass.teacherId === userId;
  const isOwnOpenClass = isOwnClass && findClosedCause(yogaClass, now) === null;
  const availablePaymentMethods = listAvailablePaymentMethods(yogaClass, paymentProviders);
  const availableLastMethod = availablePaymentMethods.find(
    (method) => method === lastPaymentMethod,
  );
  const newBookingRefusal = (await hasBlockBetween(pool, userId, yogaClass.teacherId))
    ? 'blocked'
    : findBookingRefusal(yogaClass, userId, paymentProviders, now);
  const bookingRefusal = booking ? 'already_booked' : newBookingRefusal;
  const mayBeWaiting =
    yogaClass.startsAt > now &&
    (yogaClass.freeSeatCount === 0 || yogaClass.offeredStudentIds.includes(userId));

  // Parsing drops the fields of the row that the response does not declare.
  return classDetailSchema.parse({
    ...yogaClass,
    freeSeatCount: getFreeSeatCount(yogaClass, userId),
    meetingUrl: isOwnClass || isConfirmedStatus(booking?.status) ? yogaClass.meetingUrl : null,
    availablePaymentMethods,
    defaultPaymentMethod: availableLastMethod ?? availablePaymentMethods[0] ?? null,
    cancellationDeadline: getCancellationDeadline(yogaClass.startsAt),
    isPastCancellationDeadline: isPastCancellationDeadline(yogaClass.startsAt, now),
    isPriceLocked: yogaClass.enrolledCount > 0 || (await hasBookings(pool, classId)),
    // Every edit of a published class needs a future start.
    canEdit: isOwnOpenClass && (yogaClass.status === 'draft' || yogaClass.startsAt > now),
    canCancel: isOwnOpenClass && yogaClass.status === 'published',
    canBook: bookingRefusal === null,
    bookingRefusal,
    myBooking: booking && buildBookingSummary(booking, yogaClass.startsAt, now),
    myWaitlistStatus: mayBeWaiting ? await findWaitlistStatus(pool, classId, userId) : null,
  } satisfies ClassDetail);
}
