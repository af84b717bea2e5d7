import { defineRoute } from '../http/route.js';
import { practiceQuerySchema, practiceSummarySchema } from './practice-schemas.js';
import { getPracticeSummary } from './practice-service.js';

export const practiceRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/practice-summary',
    operationId: 'getPracticeSummary',
    summary: "Sums up the caller's confirmed or attended bookings of classes that have ended",
    tags: ['Bookings'],
    query: practiceQuerySchema,
    response: practiceSummarySchema,
    handle: ({ context, userId, query }) =>
      getPracticeSummary(context.pool, userId, query.timeZone),
  }),
];
