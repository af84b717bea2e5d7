import { z } from 'zod';
import {
  FIELD_ERROR_CODES,
  STATUS_BY_ERROR_CODE,
  type ErrorCode,
  type FieldErrors,
} from './error-codes.js';

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z
      .record(z.string(), z.enum(FIELD_ERROR_CODES).meta({ id: 'FieldErrorCode' }))
      .optional(),
    blockingDate: z.iso
      .date()
      .optional()
      .describe('The date in a series that fieldErrors refer to'),
  })
  .meta({ id: 'ErrorResponse' });

/** An error that the client receives. `message` is technical; clients branch on `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldErrors,
    readonly blockingDate?: string,
  ) {
    super(message);
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const causes = Object.entries(fieldErrors).map(([path, code]) => `${path}: ${code}`);
  return new ApiError('validation_failed', `Invalid input (${causes.join(', ')})`, fieldErrors);
}
