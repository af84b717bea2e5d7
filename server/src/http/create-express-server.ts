import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';
import express, { type Express } from 'express';

/** Longer than a load balancer's usual 60 seconds, so that it never reuses a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/**
 * Returns an app with no routes, and a server that is not yet connected to it.
 *
 * Express sets the prototypes of each request and response to `app.request` and `app.response`.
 * Changing a prototype deoptimizes every later access to the object, which costs about a third of
 * a request's CPU time. This server constructs them with those prototypes, so nothing changes.
 */
export function createExpressServer(): { app: Express; httpServer: Server } {
  const app = express();
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  Object.assign(app, { request: AppRequest.prototype, response: AppResponse.prototype });

  const httpServer = createServer({
    IncomingMessage: AppRequest,
    ServerResponse: AppResponse,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  return { app, httpServer };
}
