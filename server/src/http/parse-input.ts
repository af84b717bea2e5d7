import type { z } from 'zod';
import { createValidationError } from './api-error.js';
import { FIELD_ERROR_CODES, type FieldErrorCode, type FieldErrors } from './error-codes.js';

/** A schema selects a specific code by using it as the issue's message. */
function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const explicitCode = FIELD_ERROR_CODES.find((code) => code === issue.message);
  if (explicitCode) return explicitCode;
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'too_small';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  return 'invalid';
}

/** Throws `validation_failed` with the first error of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= getFieldErrorCode(issue);
  }
  throw createValidationError(fieldErrors);
}
