import { z } from 'zod';
import { timeZoneSchema } from '../classes/class-schemas.js';
import { idSchema, timestampInputSchema, timestampSchema } from '../http/field-schemas.js';
import { createNumberQuerySchema } from '../http/query-schemas.js';

const weekdaySchema = z.int().min(1).max(7).describe('1 is Monday');
const intervalWeeksSchema = z.int().min(1).max(2);
const endDateSchema = z.iso.date().describe("Inclusive, in the series' time zone");

export const seriesParamsSchema = z.object({ seriesId: idSchema });

export const dateSelectionSchema = z
  .object({
    endDate: endDateSchema,
    excludedDates: z.array(z.iso.date()).default([]).describe('Dates removed from the preview'),
  })
  .meta({ id: 'DateSelection' });
export type DateSelection = z.output<typeof dateSelectionSchema>;

export const newSeriesSchema = dateSelectionSchema
  .extend({
    weekdays: z.array(weekdaySchema).min(1, 'required'),
    intervalWeeks: intervalWeeksSchema,
  })
  .meta({ id: 'NewSeries' });
export type NewSeries = z.output<typeof newSeriesSchema>;

export const seriesPreviewQuerySchema = z.object({
  startsAt: timestampInputSchema,
  timeZone: timeZoneSchema,
  weekdays: z.preprocess(
    (value) => (typeof value === 'string' ? [value] : value),
    z.array(createNumberQuerySchema(weekdaySchema)),
  ),
  intervalWeeks: createNumberQuerySchema(intervalWeeksSchema),
  endDate: endDateSchema,
});

export const extensionPreviewQuerySchema = z.object({ endDate: endDateSchema });

const occurrenceSchema = z
  .object({
    date: z.iso.date(),
    startsAt: timestampSchema
      .nullable()
      .describe('Null when a clock change skips the start time. That date gets no class'),
  })
  .meta({ id: 'Occurrence' });
export type Occurrence = z.output<typeof occurrenceSchema>;

export const occurrenceListSchema = z
  .object({ items: z.array(occurrenceSchema) })
  .meta({ id: 'OccurrenceList' });

export const seriesSchema = z
  .object({
    id: idSchema,
    weekdays: z.array(weekdaySchema),
    intervalWeeks: intervalWeeksSchema,
    endDate: endDateSchema,
    followingClassCount: z.int().describe('The published classes from this one on'),
    followingBookingCount: z.int().describe('Their active bookings'),
    canExtend: z.boolean().describe('False once every class is cancelled'),
  })
  .meta({ id: 'Series' });
export type Series = z.output<typeof seriesSchema>;
