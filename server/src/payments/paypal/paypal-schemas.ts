import { z } from 'zod';
import { parseDecimalAmount } from '../../money/currencies.js';

/** A reversal reports a negative value. */
const moneySchema = z
  .object({ currency_code: z.string(), value: z.string() })
  .transform(({ currency_code: currency, value }) => ({
    amountMinor: parseDecimalAmount(value.replace('-', ''), currency),
    currency,
  }));

const linksSchema = z.array(z.object({ rel: z.string(), href: z.string() })).default([]);

export const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export const errorSchema = z.object({ details: z.array(z.object({ issue: z.string() })) });

export const captureSchema = z.object({
  id: z.string(),
  status: z.string(),
  amount: moneySchema,
  payee: z.object({ email_address: z.string().toLowerCase().optional() }).optional(),
  supplementary_data: z
    .object({ related_ids: z.object({ order_id: z.string().optional() }).optional() })
    .optional(),
});
export type PaypalCapture = z.output<typeof captureSchema>;

const purchaseUnitSchema = z.object({
  payments: z.object({ captures: z.array(captureSchema).default([]) }).optional(),
});

export const orderSchema = z.object({
  id: z.string(),
  status: z.string(),
  links: linksSchema,
  purchase_units: z.array(purchaseUnitSchema).default([]),
});

export const refundSchema = z.object({
  status: z.string(),
  amount: moneySchema.optional(),
  custom_id: z.string().optional(),
  seller_payable_breakdown: z.object({ total_refunded_amount: moneySchema.optional() }).optional(),
  links: linksSchema,
});

export const eventSchema = z.object({
  id: z.string(),
  event_type: z.string(),
  resource: z.unknown(),
});

export const verificationSchema = z.object({ verification_status: z.string() });
