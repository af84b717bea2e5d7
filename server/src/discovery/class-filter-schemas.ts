import { z } from 'zod';
import { classLevelSchema } from '../classes/class-schemas.js';
import { classFormatSchema } from '../classes/class-summary.js';
import { idSchema, timestampInputSchema } from '../http/field-schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import {
  createNumberQuerySchema,
  latitudeQuerySchema,
  longitudeQuerySchema,
  searchTextSchema,
} from '../http/query-schemas.js';
import { amountMinorSchema, currencySchema } from '../money/currencies.js';

const MAX_CATEGORY_COUNT = 50;
const MAX_RADIUS_KM = 500;

/** The filters that Discover and the map share. */
export const classFiltersSchema = z
  .object({
    searchText: searchTextSchema.describe("Each word occurs in the title or the teacher's name"),
    categoryIds: z
      .preprocess(
        (value) => (typeof value === 'string' ? value.split(',') : value),
        z.array(idSchema).max(MAX_CATEGORY_COUNT),
      )
      .describe('Repeated or comma-separated'),
    format: classFormatSchema,
    level: classLevelSchema.describe('Classes for all_levels match every level'),
    following: z
      .stringbool()
      .meta({ type: 'boolean', description: 'Only teachers whom the caller follows' }),
    startsAfter: timestampInputSchema.describe('Inclusive'),
    startsBefore: timestampInputSchema.describe('Exclusive'),
    currency: currencySchema.describe('Free classes match any currency when minPriceMinor is 0'),
    minPriceMinor: createNumberQuerySchema(amountMinorSchema),
    maxPriceMinor: createNumberQuerySchema(amountMinorSchema),
  })
  .partial()
  .refine(
    ({ currency, minPriceMinor, maxPriceMinor }) =>
      currency !== undefined || (minPriceMinor ?? maxPriceMinor) === undefined,
    { path: ['currency'], error: 'required' },
  )
  .refine(({ minPriceMinor = 0, maxPriceMinor = Infinity }) => minPriceMinor <= maxPriceMinor, {
    path: ['maxPriceMinor'],
    error: 'too_small',
  })
  .refine(
    ({ startsAfter, startsBefore }) => !startsAfter || !startsBefore || startsAfter <= startsBefore,
    { path: ['startsBefore'], error: 'too_small' },
  );
export type ClassFilters = z.output<typeof classFiltersSchema>;

export const classListQuerySchema = classFiltersSchema
  .safeExtend({
    lat: latitudeQuerySchema.optional(),
    lng: longitudeQuerySchema.optional(),
    radiusKm: createNumberQuerySchema(z.number().positive().max(MAX_RADIUS_KM))
      .describe('Excludes online classes; ignored when format is online')
      .optional(),
    ...pageQuerySchema.shape,
  })
  .refine(({ radiusKm, lat }) => radiusKm === undefined || lat !== undefined, {
    path: ['lat'],
    error: 'required',
  })
  .refine(({ radiusKm, lng }) => radiusKm === undefined || lng !== undefined, {
    path: ['lng'],
    error: 'required',
  });
export type ClassListQuery = z.output<typeof classListQuerySchema>;
