import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the operation instead of the URL, whose query can hold coordinates or a search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const startTimeMs = performance.now();
    response.once('finish', () => {
      const operationId: unknown = response.locals.operationId;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({ operationId, status: response.statusCode, durationMs }, 'request completed');
    });
    next();
  };
}
