import { z } from 'zod';
import { bookingSchema } from '../bookings/booking-schemas.js';
import { idSchema } from '../http/field-schemas.js';
import { paymentMethodSchema } from '../money/payment-methods.js';
import { STRIPE_COUNTRIES } from './stripe/stripe-countries.js';

export const paymentParamsSchema = z.object({ paymentId: idSchema });

export const checkoutRequestSchema = z.object({
  paymentMethod: paymentMethodSchema.optional().describe("Replaces the booking's method"),
});

export const checkoutSchema = z
  .object({
    url: z.string().nullable().describe('Null when the booking is no longer pending_payment'),
    booking: bookingSchema,
  })
  .meta({ id: 'Checkout' });
export type Checkout = z.output<typeof checkoutSchema>;

export const payoutsSchema = z
  .object({
    offeredMethods: z.array(paymentMethodSchema).describe('The methods that this server supports'),
    readyMethods: z.array(paymentMethodSchema).describe('The offered ones that the caller set up'),
    stripeStatus: z.enum(['not_started', 'incomplete', 'ready']),
    stripeCountry: z.string().nullable().describe("The country of the caller's Stripe account"),
    stripeCountries: z.array(z.object({ code: z.string(), name: z.string() })),
  })
  .meta({ id: 'Payouts' });
export type Payouts = z.output<typeof payoutsSchema>;

export const onboardingRequestSchema = z.object({
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (country) => STRIPE_COUNTRIES.some(({ code }) => code === country),
      'country_unsupported',
    )
    .optional()
    .describe('Required the first time. Another country restarts an incomplete onboarding'),
});

export const onboardingLinkSchema = z
  .object({ url: z.string().describe('Works once, for a few minutes') })
  .meta({ id: 'OnboardingLink' });

export const stripeAccountParamsSchema = z.object({
  accountId: z.string().regex(/^acct_\w{1,100}$/),
});
