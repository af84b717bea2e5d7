import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import { authenticateToken, type Session } from '../auth/session-service.js';
import type { AppContext } from '../context.js';
import { parseInput } from './parse-input.js';

/**
 * A GET route lists the resources that it reads, any other route those that it changes.
 * The app's generated endpoints use them as cache tags, and refetch after a change.
 */
export type ResourceTag =
  | 'Me'
  | 'Categories'
  | 'Classes'
  | 'Teachers'
  | 'Bookings'
  | 'Reviews'
  | 'Conversations'
  | 'Messages'
  | 'Blocks'
  | 'Notifications';

interface RouteContract<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/classes/{classId}`. */
  path: string;
  /** Names the app's generated endpoint and hook. */
  operationId: string;
  summary: string;
  tags?: ResourceTag[];
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Replaces the JSON body parser. */
  bodyParser?: { contentType: string; middleware: RequestHandler };
  /** Omitted when the route responds with 204. */
  response?: z.ZodType<Result>;
  /** Set when the result is a string or a Buffer instead of JSON. */
  responseContentType?: string;
  status?: 201;
}

interface HandlerInput<Params, Query, Body> {
  context: AppContext;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type Handler<Input, Result> = (input: Input) => Promise<NoInfer<Result>> | NoInfer<Result>;

export interface Route {
  contract: RouteContract<unknown, unknown, unknown, unknown>;
  isPublic: boolean;
  handleRequest: (context: AppContext, request: Request, response: Response) => Promise<unknown>;
}

const MAX_JSON_BODY_BYTES = 100_000;

const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });

function parseRequestPart<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  // Without a schema `Output` is inferred as `unknown`, which `undefined` satisfies.
  return schema ? parseInput(schema, input) : (undefined as Output);
}

async function readHandlerInput<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body, unknown>,
  context: AppContext,
  request: Request,
  response: Response,
): Promise<HandlerInput<Params, Query, Body>> {
  const params = parseRequestPart<Params>(contract.params, request.params);
  const query = parseRequestPart<Query>(contract.query, request.query);
  if (contract.body) {
    await promisify(contract.bodyParser?.middleware ?? parseJsonBody)(request, response);
  }
  const body = parseRequestPart(contract.body, request.body ?? {});
  return { context, params, query, body, request, response };
}

/** Declares a route that anyone may call. Its contract validates, types and documents it. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteContract<Params, Query, Body, Result> & {
    handle: Handler<HandlerInput<Params, Query, Body>, Result>;
  },
): Route {
  return {
    contract: route,
    isPublic: true,
    handleRequest: async (context, request, response) =>
      route.handle(await readHandlerInput(route, context, request, response)),
  };
}

/** Declares a route that requires a session. The body is read only after authentication. */
export function defineRoute<Params, Query, Body, Result = void>(
  route: RouteContract<Params, Query, Body, Result> & {
    handle: Handler<HandlerInput<Params, Query, Body> & Session, Result>;
  },
): Route {
  return {
    contract: route,
    isPublic: false,
    async handleRequest(context, request, response) {
      const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      const session = await authenticateToken(context.pool, token);
      const input = await readHandlerInput<Params, Query, Body>(route, context, request, response);
      return route.handle({ ...input, ...session });
    },
  };
}
