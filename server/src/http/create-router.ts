import { Router, type Response } from 'express';
import type { AppContext } from '../context.js';
import type { Route } from './route.js';

export function getSuccessStatus({ status, response }: Route['contract']): number {
  return status ?? (response ? 200 : 204);
}

function sendResult(response: Response, contract: Route['contract'], result: unknown): void {
  if (!contract.response) response.end();
  else if (contract.responseContentType) response.type(contract.responseContentType).send(result);
  else response.json(result);
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const { contract, handleRequest } of routes) {
    const expressPath = contract.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[contract.method](expressPath, async (request, response) => {
      response.locals.operationId = contract.operationId;
      // Defaults, which a handler may override.
      response.status(getSuccessStatus(contract)).setHeader('Cache-Control', 'no-store');
      sendResult(response, contract, await handleRequest(context, request, response));
    });
  }
  return router;
}
