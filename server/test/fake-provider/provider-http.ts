import { randomBytes } from 'node:crypto';
import type { ErrorRequestHandler, RequestHandler } from 'express';

/** An error response in the format of the provider that throws it. */
export class ProviderError extends Error {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {
    super(`The provider responds with status ${status}`);
  }
}

export const sendProviderError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ProviderError) response.status(error.status).json(error.body);
  else next(error);
};

export function createRandomId(prefix = '') {
  return prefix + randomBytes(9).toString('hex').toUpperCase();
}

interface RecordedRequest {
  method: string;
  path: string;
  headers: Record<string, unknown>;
  body: unknown;
}

/** `outage` responds with 503. `timeout` performs the request and never responds. */
type SelectFault = (request: RecordedRequest) => 'outage' | 'timeout' | undefined;

/** Records each API request, and lets a test make chosen ones fail. */
export function createApiMonitor() {
  const requests: RecordedRequest[] = [];
  let selectFault: SelectFault | undefined;

  const middleware: RequestHandler = ({ method, path, headers, body }, response, next) => {
    const request = { method, path, headers, body };
    requests.push(request);
    const fault = selectFault?.(request);
    if (fault === 'outage') {
      response.set('Stripe-Should-Retry', 'false');
      throw new ProviderError(503, { error: { type: 'api_error', message: 'Unavailable' } });
    }
    if (fault === 'timeout') response.json = () => response;
    next();
  };

  return {
    middleware,
    requests,
    /** With no argument, ends every fault. */
    setFaults(selector?: SelectFault) {
      selectFault = selector;
    },
  };
}
