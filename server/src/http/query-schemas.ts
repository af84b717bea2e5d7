import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from './field-schemas.js';

const MAX_SEARCH_TEXT_LENGTH = 100;

/** Parses a number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createNumberQuerySchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .refine((text) => text.trim() !== '', 'required')
    .transform(Number)
    .pipe(numberSchema)
    .meta({ type: 'number' });
}

export const latitudeQuerySchema = createNumberQuerySchema(latitudeSchema);
export const longitudeQuerySchema = createNumberQuerySchema(longitudeSchema);

export const searchTextSchema = createTextSchema(0, MAX_SEARCH_TEXT_LENGTH);
