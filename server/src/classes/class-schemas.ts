import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  timestampSchema,
} from '../http/field-schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { amountMinorSchema, currencySchema } from '../money/currencies.js';
import { PAYMENT_METHODS, paymentMethodSchema } from '../money/payment-methods.js';
import { parseWebUrl } from '../text/parse-web-url.js';
import { bookingSummarySchema } from './booking-summary.js';
import { classFormatSchema, classSummarySchema } from './class-summary.js';
import { waitlistStatusSchema } from './waitlist-status.js';

const MIN_DURATION_MINUTES = 15;
const MAX_DURATION_MINUTES = 20_160;
const MAX_CAPACITY = 500;

/** `Intl.supportedValuesOf` omits aliases such as Asia/Kolkata, so the constructor decides. */
function isIanaTimeZone(timeZone: string): boolean {
  try {
    const resolvedTimeZone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return !/^[+-]/.test(resolvedTimeZone);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

const meetingUrlSchema = createTextSchema(0, 2000).transform((text, context) => {
  if (text === '') return null;
  const url = parseWebUrl(text);
  if (url?.protocol === 'https:') return url.href;
  context.addIssue(url ? 'https_required' : 'invalid_link');
  return z.NEVER;
});

export const timeZoneSchema = createTextSchema(1, 64).refine(isIanaTimeZone, 'invalid');

export const classLevelSchema = z
  .enum(['all_levels', 'beginner', 'intermediate', 'advanced'])
  .meta({ id: 'ClassLevel' });

const classFieldsSchema = z.object({
  title: createTextSchema(3, 80).overwrite((title) => title.replace(/\s+/g, ' ')),
  description: createTextSchema(0, 2000),
  level: classLevelSchema.nullable(),
  language: createTextSchema(0, 40),
  whatToBring: createTextSchema(0, 300),
  categoryId: idSchema,
  coverPhotoId: idSchema.nullable(),
  format: classFormatSchema,
  startsAt: timestampInputSchema,
  timeZone: timeZoneSchema,
  durationMin: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  capacity: z.int().min(1).max(MAX_CAPACITY),
  priceMinor: amountMinorSchema,
  currency: currencySchema,
  paymentMethods: z
    .array(paymentMethodSchema)
    .transform((methods) => PAYMENT_METHODS.filter((method) => methods.includes(method))),
  address: createTextSchema(0, 300)
    .transform((address) => address || null)
    .nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  placeId: createTextSchema(1, 20).nullable(),
  meetingUrl: meetingUrlSchema.nullable(),
});
export type ClassFields = z.output<typeof classFieldsSchema>;

export const newClassSchema = classFieldsSchema
  .partial({
    description: true,
    level: true,
    language: true,
    whatToBring: true,
    coverPhotoId: true,
    paymentMethods: true,
    address: true,
    lat: true,
    lng: true,
    placeId: true,
    meetingUrl: true,
  })
  .meta({ id: 'NewClass' });
export type NewClass = z.output<typeof newClassSchema>;

export const classChangesSchema = classFieldsSchema.partial().meta({ id: 'ClassChanges' });

export const classParamsSchema = z.object({ classId: idSchema });

const bookingRefusalSchema = z
  .enum([
    'own_class',
    'class_cancelled',
    'already_booked',
    'class_ended',
    'class_started',
    'class_full',
    'payment_method_unavailable',
    'blocked',
  ])
  .meta({ id: 'BookingRefusal', description: 'The error code that booking would return' });
export type BookingRefusal = z.output<typeof bookingRefusalSchema>;

export const classDetailSchema = classSummarySchema
  .extend({
    description: z.string(),
    level: classLevelSchema.nullable(),
    language: z.string(),
    whatToBring: z.string(),
    seriesId: idSchema.nullable(),
    coverPhotoId: idSchema.nullable(),
    placeId: z.string().nullable(),
    meetingUrl: z.string().nullable().describe('For the teacher and confirmed students only'),
    teacherYearsExperience: z.int(),
    paymentMethods: z.array(paymentMethodSchema).describe('The methods that the teacher selected'),
    availablePaymentMethods: z
      .array(paymentMethodSchema)
      .describe('The selected methods that work now. Empty for a free class'),
    defaultPaymentMethod: paymentMethodSchema
      .nullable()
      .describe("The caller's last method if it is available, else the first available one"),
    cancelReason: z.string().nullable(),
    cancellationDeadline: timestampSchema,
    isPastCancellationDeadline: z.boolean(),
    isPriceLocked: z.boolean(),
    canEdit: z.boolean(),
    canCancel: z.boolean().describe('Whether the caller can cancel the whole class'),
    canBook: z.boolean(),
    bookingRefusal: bookingRefusalSchema.nullable().describe('Null when canBook is true'),
    myBooking: bookingSummarySchema.nullable().describe("The caller's active booking"),
    myWaitlistStatus: waitlistStatusSchema.nullable(),
    revision: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ClassDetail' });
export type ClassDetail = z.output<typeof classDetailSchema>;

export const myClassesQuerySchema = pageQuerySchema.extend({
  tab: z.enum(['draft', 'published', 'past']),
});
export type MyClassesQuery = z.output<typeof myClassesQuerySchema>;

export const classCountsSchema = z
  .object({ draft: z.int(), published: z.int(), past: z.int() })
  .meta({ id: 'ClassCounts' });
export type ClassCounts = z.output<typeof classCountsSchema>;

const venueSchema = z
  .object({
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    placeId: z.string().nullable(),
    timeZone: z.string(),
  })
  .meta({ id: 'Venue' });
export type Venue = z.output<typeof venueSchema>;

export const venueListSchema = z.object({ items: z.array(venueSchema) }).meta({ id: 'VenueList' });
