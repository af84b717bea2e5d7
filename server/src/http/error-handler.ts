import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './api-error.js';
import { STATUS_BY_ERROR_CODE } from './error-codes.js';

/** The errors of Express and its body parsers carry an HTTP status and no ErrorCode. */
const expressClientErrorSchema = z.object({ status: z.literal([400, 413, 415]) });

/** Logs an unexpected error and hides its details from the client. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const status = expressClientErrorSchema.safeParse(error).data?.status;
  if (status === 413) {
    return new ApiError('payload_too_large', 'Request body exceeds the size limit');
  }
  if (status) return new ApiError('malformed_request', 'Request path or body cannot be decoded');

  logger.error({ err: error }, 'unexpected error');
  return new ApiError('internal_error', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, fieldErrors, blockingDate } = convertToApiError(error, logger);
    response.status(STATUS_BY_ERROR_CODE[code]).json({ code, message, fieldErrors, blockingDate });
  };
}
