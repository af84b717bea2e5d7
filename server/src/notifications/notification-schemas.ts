import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { paymentMethodSchema } from '../money/payment-methods.js';
import { userSummarySchema } from '../users/user-schemas.js';

const MAX_DEVICE_TOKEN_LENGTH = 1024;

const notificationTypeSchema = z
  .enum([
    'booking_new',
    'booking_cancelled',
    'class_changed',
    'class_cancelled',
    'payment_received',
    'payment_failed',
    'refund_required',
    'message',
    'reminder',
    'waitlist_offer',
    'waitlist_changed',
    'class_published',
  ])
  .meta({ id: 'NotificationType' });
export type NotificationType = z.output<typeof notificationTypeSchema>;

/** Facts about the event that its class, booking and message rows do not keep. */
const notificationDetailsSchema = z
  .object({
    cancellationCause: z.enum(['student', 'teacher', 'payment_expired', 'late_payment', 'refund']),
    changes: z.array(z.enum(['time', 'location', 'meeting_link', 'other'])),
    classCount: z.int().describe('How many classes were published, changed or cancelled together'),
    hoursBeforeStart: z.int(),
    offerExpiresAt: z.iso.datetime(),
    waitlistChange: z.enum(['offer_expired', 'offer_withdrawn', 'class_cancelled']),
  })
  .partial();
export type NotificationDetails = z.output<typeof notificationDetailsSchema>;

const notificationClassSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    teacher: userSummarySchema,
    startsAt: z.iso.datetime({ offset: true }),
    timeZone: z.string(),
  })
  .meta({ id: 'NotificationClass' });

const notificationBookingSchema = z
  .object({
    id: idSchema,
    student: userSummarySchema,
    paymentMethod: paymentMethodSchema.nullable(),
    refundStatus: z.enum(['refund_pending', 'manual_refund_required', 'refunded']).nullable(),
    cancelReason: z.string().nullable(),
    amountMinor: z.int(),
    currency: z.string(),
  })
  .meta({ id: 'NotificationBooking' });

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    type: notificationTypeSchema,
    refId: idSchema.describe(
      'The conversation for message; the class for reminder, class_* and waitlist_*; otherwise the booking',
    ),
    read: z.boolean(),
    createdAt: timestampSchema,
    details: notificationDetailsSchema,
    class: notificationClassSchema.nullable(),
    booking: notificationBookingSchema.nullable(),
    message: z.object({ sender: userSummarySchema, body: z.string() }).nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;
export type NotificationAddress = Pick<Notification, 'id' | 'userId'>;

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.output<typeof unreadCountSchema>;

export const notificationSettingsSchema = z
  .object({
    bookings: z.boolean(),
    payments: z.boolean(),
    messages: z.boolean(),
    reminders: z.boolean(),
    newClasses: z.boolean(),
  })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .max(MAX_DEVICE_TOKEN_LENGTH)
    .regex(/^[!-~]+$/)
    .describe('Printable ASCII'),
  platform: z.enum(['ios', 'android']),
});
export type DeviceToken = z.output<typeof deviceTokenSchema>;
