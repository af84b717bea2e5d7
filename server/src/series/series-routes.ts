import { cancellationSchema } from '../bookings/booking-schemas.js';
import {
  classChangesSchema,
  classDetailSchema,
  classParamsSchema,
} from '../classes/class-schemas.js';
import { classPageSchema } from '../classes/class-summary.js';
import { getClassDate } from '../classes/wall-time.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import {
  cancelFollowingClasses,
  getClassSeries,
  updateFollowingClasses,
} from './following-classes-service.js';
import { createRecurrence, listOccurrences } from './recurrence.js';
import { getOwnSeries } from './series-access.js';
import { listUpcomingSeriesClasses } from './series-repository.js';
import {
  dateSelectionSchema,
  extensionPreviewQuerySchema,
  newSeriesSchema,
  occurrenceListSchema,
  seriesParamsSchema,
  seriesPreviewQuerySchema,
  seriesSchema,
} from './series-schemas.js';
import { extendSeries, listExtensionOccurrences, publishSeries } from './series-service.js';

export const seriesRoutes = [
  defineRoute({
    method: 'get',
    path: '/series/preview',
    operationId: 'previewSeries',
    summary: 'Lists the dates that a weekly series would have',
    query: seriesPreviewQuerySchema,
    response: occurrenceListSchema,
    handle: ({ query: { startsAt, timeZone, ...pattern } }) => {
      const start = { startsAt, timeZone };
      return { items: listOccurrences(createRecurrence(start, pattern), getClassDate(start)) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/series',
    operationId: 'publishSeries',
    summary: 'Publishes a draft as a weekly series, and returns the first class',
    tags: ['Classes', 'Teachers'],
    params: classParamsSchema,
    body: newSeriesSchema,
    status: 201,
    response: classDetailSchema,
    handle: ({ context, userId, params, body }) =>
      publishSeries(context, userId, params.classId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/series',
    operationId: 'getClassSeries',
    summary: "Returns a class's series to its teacher",
    tags: ['Classes'],
    params: classParamsSchema,
    response: seriesSchema,
    handle: ({ context, userId, params }) => getClassSeries(context.pool, userId, params.classId),
  }),
  defineRoute({
    method: 'patch',
    path: '/classes/{classId}/series',
    operationId: 'updateFollowingClasses',
    summary: 'Applies an edit to a class and the following ones of its series, or to none',
    tags: ['Classes', 'Teachers'],
    params: classParamsSchema,
    body: classChangesSchema,
    response: classDetailSchema,
    handle: ({ context, userId, params, body }) =>
      updateFollowingClasses(context, userId, params.classId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/series/cancel',
    operationId: 'cancelFollowingClasses',
    summary: 'Cancels a class and the following ones of its series',
    tags: ['Bookings', 'Classes', 'Teachers'],
    params: classParamsSchema,
    body: cancellationSchema,
    response: classDetailSchema,
    handle: ({ context, userId, params, body }) =>
      cancelFollowingClasses(context, userId, params.classId, body.reason),
  }),
  defineRoute({
    method: 'get',
    path: '/series/{seriesId}/classes',
    operationId: 'listSeriesClasses',
    summary: "Lists a series' upcoming published classes, the soonest first",
    tags: ['Classes'],
    params: seriesParamsSchema,
    query: pageQuerySchema,
    response: classPageSchema,
    handle: ({ context, userId, params, query }) =>
      listUpcomingSeriesClasses(context.pool, userId, params.seriesId, query, new Date()),
  }),
  defineRoute({
    method: 'get',
    path: '/series/{seriesId}/extension',
    operationId: 'previewSeriesExtension',
    summary: 'Lists the dates that extending a series to endDate would add',
    params: seriesParamsSchema,
    query: extensionPreviewQuerySchema,
    response: occurrenceListSchema,
    async handle({ context: { pool }, userId, params, query }) {
      const series = await getOwnSeries(pool, userId, params.seriesId);
      return { items: await listExtensionOccurrences(pool, series, query.endDate) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/series/{seriesId}/extension',
    operationId: 'extendSeries',
    summary: 'Publishes further classes of a series, up to endDate',
    tags: ['Classes', 'Teachers'],
    params: seriesParamsSchema,
    body: dateSelectionSchema,
    handle: ({ context, userId, params, body }) =>
      extendSeries(context, userId, params.seriesId, body),
  }),
];
