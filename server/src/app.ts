import type { Express, RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { ApiError } from './http/api-error.js';
import { createRouter } from './http/create-router.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { routes } from './routes.js';

export interface AppOptions {
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount?: number;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export function configureApp(
  app: Express,
  context: AppContext,
  { trustedProxyCount = 0, middleware = [] }: AppOptions,
): void {
  app.set('trust proxy', trustedProxyCount);
  // Responses are `no-store`, so hashing each body would be wasted.
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), helmet(), ...middleware);
  app.use(createRouter(context, routes));
  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
}
