import { z } from 'zod';
import { executeStatement } from '../database/queries.js';
import { definePublicRoute } from './route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Responds with 200 when the database answers',
    response: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await executeStatement(context.pool, 'SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
