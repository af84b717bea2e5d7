import { z } from 'zod';
import { bookingSummarySchema } from '../classes/booking-summary.js';
import { classSummarySchema } from '../classes/class-summary.js';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../http/field-schemas.js';
import {
  createCursorSchema,
  createPageSchema,
  limitSchema,
  pageQuerySchema,
} from '../http/pagination.js';
import { amountMinorSchema, currencySchema } from '../money/currencies.js';
import { paymentMethodSchema } from '../money/payment-methods.js';
import { userSummarySchema } from '../users/user-schemas.js';

export const bookingParamsSchema = z.object({ bookingId: idSchema });

export const newBookingSchema = z
  .object({
    paymentMethod: paymentMethodSchema.nullable().describe('Ignored for a free class'),
    expectedPriceMinor: amountMinorSchema.describe('The price that the student saw'),
    expectedCurrency: currencySchema,
  })
  .partial();
export type NewBooking = z.output<typeof newBookingSchema>;

export const cancellationSchema = z.object({ reason: createTextSchema(1, 500) });

export const attendanceSchema = z.object({
  status: z.enum(['attended', 'no_show', 'confirmed']).describe('confirmed clears the record'),
});
export type AttendanceStatus = z.output<typeof attendanceSchema>['status'];

const cancellationCauseSchema = z
  .enum(['student', 'teacher', 'class_cancelled', 'expired', 'payment_failed', 'refunded'])
  .meta({ id: 'CancellationCause' });
export type CancellationCause = z.output<typeof cancellationCauseSchema>;

/** What both the student and the teacher see of a booking. */
const sharedFieldsSchema = bookingSummarySchema
  .omit({ canCancel: true, paymentDeadline: true })
  .extend({
    classId: idSchema,
    studentId: idSchema,
    amountMinor: z.int(),
    currency: z.string(),
    refundedAmountMinor: z.int(),
    refundDueMinor: z.int().describe('What the teacher owes the student outside the app'),
    cancellationCause: cancellationCauseSchema.nullable(),
    cancelReason: z.string().nullable().describe('Written by the teacher'),
  });

/** The part of a review that its booking shows. It is here because `reviews` imports `bookings`. */
export const reviewSummarySchema = z
  .object({
    id: idSchema,
    rating: z.int(),
    text: z.string(),
    reply: z.string().nullable().describe('Written by the teacher'),
  })
  .meta({ id: 'ReviewSummary' });

/** Each is null or false for an upcoming booking. */
const pastBookingFieldsSchema = z.object({
  review: reviewSummarySchema.nullable(),
  canReview: z.boolean().describe('Whether the student can add a review now'),
  canBookAgain: z.boolean().describe('False when the teacher no longer teaches'),
  nextClassId: idSchema
    .nullable()
    .describe('The same class if it has not started, else the next date of its series'),
});
export type PastBookingFields = z.output<typeof pastBookingFieldsSchema>;

export const bookingSchema = sharedFieldsSchema
  .extend({
    ...bookingSummarySchema.shape,
    ...pastBookingFieldsSchema.shape,
    class: classSummarySchema,
    classRevision: z.int(),
    meetingUrl: z.string().nullable().describe('Set once the booking is confirmed'),
    cancellationDeadline: timestampSchema,
  })
  .meta({ id: 'Booking' });
export type Booking = z.output<typeof bookingSchema>;

export const bookingPageSchema = createPageSchema('BookingPage', bookingSchema);

export const myBookingsQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type MyBookingsQuery = z.output<typeof myBookingsQuerySchema>;

export const enrollmentSchema = sharedFieldsSchema
  .extend({
    student: userSummarySchema,
    isFirstTime: z.boolean().describe('The student has been to no earlier class of this teacher'),
    canMarkCashReceived: z.boolean(),
    canMarkRefundReturned: z.boolean(),
    canRecordAttendance: z.boolean(),
    canRemove: z.boolean(),
  })
  .meta({ id: 'Enrollment', description: 'A booking as its teacher sees it' });
export type Enrollment = z.output<typeof enrollmentSchema>;

const enrollmentTotalsSchema = z
  .object({
    enrolledCount: z.int(),
    waitlistCount: z.int(),
    receivedMinor: z.int(),
    stillToPayMinor: z.int(),
  })
  .meta({ id: 'EnrollmentTotals', description: "Of the whole class, in the class's currency" });
export type EnrollmentTotals = z.output<typeof enrollmentTotalsSchema>;

export const enrollmentPageSchema = z
  .object({
    items: z.array(enrollmentSchema),
    nextCursor: z.string().nullable(),
    totals: enrollmentTotalsSchema,
  })
  .meta({ id: 'EnrollmentPage' });
export type EnrollmentPage = z.output<typeof enrollmentPageSchema>;

export const enrollmentsQuerySchema = z.object({
  cursor: createCursorSchema(
    z
      .tuple([z.coerce.number().pipe(z.int32()), timestampInputSchema, idSchema])
      .transform(([sortRank, createdAt, id]) => ({ sortRank, createdAt, id })),
  ).optional(),
  limit: limitSchema,
});
export type EnrollmentsQuery = z.output<typeof enrollmentsQuerySchema>;
