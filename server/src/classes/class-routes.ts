import { defineRoute } from '../http/route.js';
import { getClassDetail } from './class-detail-service.js';
import {
  classChangesSchema,
  classCountsSchema,
  classDetailSchema,
  classParamsSchema,
  myClassesQuerySchema,
  newClassSchema,
  venueListSchema,
} from './class-schemas.js';
import { createDraft, deleteDraft, publishClass, updateClass } from './class-service.js';
import { classPageSchema } from './class-summary.js';
import { countMyClasses, listMyClasses, listRecentVenues } from './my-classes-repository.js';

export const classRoutes = [
  defineRoute({
    method: 'post',
    path: '/classes',
    operationId: 'createClass',
    summary: 'Creates a draft',
    tags: ['Classes'],
    body: newClassSchema,
    status: 201,
    response: classDetailSchema,
    handle: ({ context, userId, body }) => createDraft(context, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}',
    operationId: 'getClass',
    summary: 'Returns a class and what the caller can do with it',
    tags: ['Classes'],
    params: classParamsSchema,
    response: classDetailSchema,
    handle: ({ context, userId, params }) => getClassDetail(context, userId, params.classId),
  }),
  defineRoute({
    method: 'patch',
    path: '/classes/{classId}',
    operationId: 'updateClass',
    summary: 'Changes any subset of the fields of a draft or a published class',
    tags: ['Classes', 'Teachers'],
    params: classParamsSchema,
    body: classChangesSchema,
    response: classDetailSchema,
    handle: ({ context, userId, params, body }) =>
      updateClass(context, userId, params.classId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}',
    operationId: 'deleteClass',
    summary: 'Deletes a draft',
    tags: ['Classes'],
    params: classParamsSchema,
    handle: ({ context, userId, params }) => deleteDraft(context.pool, userId, params.classId),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/publish',
    operationId: 'publishClass',
    summary: 'Publishes a draft',
    tags: ['Classes', 'Teachers'],
    params: classParamsSchema,
    response: classDetailSchema,
    handle: ({ context, userId, params }) => publishClass(context, userId, params.classId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/classes',
    operationId: 'listMyClasses',
    summary: 'Lists the classes that the caller teaches: soonest first, or latest first for past',
    tags: ['Classes'],
    query: myClassesQuerySchema,
    response: classPageSchema,
    handle: ({ context, userId, query }) => listMyClasses(context.pool, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/class-counts',
    operationId: 'getMyClassCounts',
    summary: 'Counts the classes that the caller teaches, per tab',
    tags: ['Classes'],
    response: classCountsSchema,
    handle: ({ context, userId }) => countMyClasses(context.pool, userId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/venues',
    operationId: 'listRecentVenues',
    summary: "Lists the venues of the caller's classes, the most recently used first",
    tags: ['Classes'],
    response: venueListSchema,
    handle: async ({ context, userId }) => ({
      items: await listRecentVenues(context.pool, userId),
    }),
  }),
];
