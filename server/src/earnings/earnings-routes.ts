import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { buildEarningsCsv } from './earnings-csv.js';
import {
  earningsCsvQuerySchema,
  earningsListSchema,
  monthRangeSchema,
} from './earnings-schemas.js';
import { listMonthEarnings } from './earnings-service.js';

export const earningsRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/earnings',
    operationId: 'listEarnings',
    summary: "Totals up to 12 months of the caller's classes by month, currency and payment method",
    tags: ['Bookings', 'Classes'],
    query: monthRangeSchema,
    response: earningsListSchema,
    handle: async ({ context, userId, query }) => ({
      items: await listMonthEarnings(context.pool, userId, query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/earnings/csv',
    operationId: 'getEarningsCsv',
    summary: "Exports up to 12 months of the caller's classes, a row for each booking and method",
    query: earningsCsvQuerySchema,
    response: z.string(),
    responseContentType: 'text/csv',
    handle: ({ context, userId, query }) => buildEarningsCsv(context.pool, userId, query),
  }),
];
