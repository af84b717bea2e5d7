import { monthsInYear } from 'date-fns/constants';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { paymentMethodSchema } from '../money/payment-methods.js';

const monthSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, { abort: true })
  .describe('yyyy-MM');

/** Both months are inclusive. */
export const monthRangeSchema = z
  .object({ firstMonth: monthSchema, lastMonth: monthSchema })
  .refine(({ firstMonth, lastMonth }) => firstMonth <= lastMonth, {
    path: ['lastMonth'],
    error: 'too_small',
  })
  .refine(
    ({ firstMonth, lastMonth }) =>
      lastMonth < Temporal.PlainYearMonth.from(firstMonth).add({ months: monthsInYear }).toString(),
    { path: ['lastMonth'], error: 'too_large' },
  );
export type MonthRange = z.output<typeof monthRangeSchema>;

export const earningsCsvQuerySchema = monthRangeSchema.safeExtend({
  decimalSeparator: z
    .enum(['.', ','])
    .default('.')
    .describe('With a decimal comma, semicolons separate the columns'),
});
export type EarningsCsvQuery = z.output<typeof earningsCsvQuerySchema>;

const earningsTotalsSchema = z
  .object({
    receivedMinor: z.int().describe('All money that arrived, before refunds and processor fees'),
    refundedMinor: z.int().describe('Money that has been returned'),
    refundDueMinor: z.int().describe('Money that has yet to be returned'),
    manualRefundDueMinor: z
      .int()
      .describe('The part of refundDueMinor that no provider will return'),
    netMinor: z.int().describe('receivedMinor - refundedMinor - refundDueMinor'),
    cashToCollectMinor: z.int(),
  })
  .meta({ id: 'EarningsTotals' });
export type EarningsTotals = z.output<typeof earningsTotalsSchema>;

const monthEarningsSchema = z
  .object({
    month: monthSchema,
    currency: z.string(),
    totals: earningsTotalsSchema,
    methods: z.array(
      z.object({ paymentMethod: paymentMethodSchema, totals: earningsTotalsSchema }),
    ),
  })
  .meta({
    id: 'MonthEarnings',
    description: 'Of the classes that start in a month, in their own time zones',
  });
export type MonthEarnings = z.output<typeof monthEarningsSchema>;

export const earningsListSchema = z
  .object({ items: z.array(monthEarningsSchema) })
  .meta({ id: 'EarningsList' });
