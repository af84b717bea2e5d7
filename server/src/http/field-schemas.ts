import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MIN_TIMESTAMP = new Date('2000-01-01T00:00:00Z');
const MAX_TIMESTAMP = new Date('2200-01-01T00:00:00Z');
/** PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Lower case, as PostgreSQL prints it, so that ids compare with `===`. */
export const idSchema = z.uuid().toLowerCase();

/** A timestamp in a response. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** A timestamp in a request: ISO 8601 with an offset. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email('invalid_email'));

/** Trimmed text whose length is counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'invalid')
    .refine((text) => text !== '' || minLength === 0, 'required')
    .refine((text) => Array.from(text).length >= minLength, 'too_short')
    .refine((text) => Array.from(text).length <= maxLength, 'too_long')
    .meta({ minLength, maxLength });
}

export const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value))
  .meta({ type: 'string', format: 'binary' });
