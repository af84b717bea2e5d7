import { defineRoute } from '../http/route.js';
import { newReportSchema } from './report-schemas.js';
import { createReport } from './report-service.js';

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Reports a user, a class, a message, a review or its reply to the operator',
    body: newReportSchema,
    status: 201,
    handle: ({ context, userId, body }) => createReport(context.pool, userId, body),
  }),
];
