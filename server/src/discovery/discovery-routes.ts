import { classPageSchema } from '../classes/class-summary.js';
import { ApiError } from '../http/api-error.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { classListQuerySchema } from './class-filter-schemas.js';
import { searchClasses } from './class-search-service.js';
import { mapClassesQuerySchema, mapMarkersSchema, mapQuerySchema } from './map-schemas.js';
import { getMapMarkers } from './map-service.js';
import { findTeacher } from './teacher-repository.js';
import { teacherParamsSchema, teacherSchema } from './teacher-schemas.js';

export const discoveryRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes',
    operationId: 'listClasses',
    summary: 'Lists the upcoming published classes that match the filters, the soonest first',
    tags: ['Classes'],
    query: classListQuerySchema,
    response: classPageSchema,
    handle: ({ context, userId, query }) =>
      searchClasses(context.pool, { ...query, viewerId: userId }),
  }),
  defineRoute({
    method: 'get',
    path: '/map/markers',
    operationId: 'getMapMarkers',
    summary: 'Groups the upcoming classes of a viewport into pins and clusters',
    tags: ['Classes'],
    query: mapQuerySchema,
    response: mapMarkersSchema,
    handle: ({ context, userId, query }) => getMapMarkers(context.pool, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/map/classes',
    operationId: 'listMapClasses',
    summary: 'Lists the upcoming classes inside the bounds of a pin, the soonest first',
    tags: ['Classes'],
    query: mapClassesQuerySchema,
    response: classPageSchema,
    handle: ({ context, userId, query }) =>
      searchClasses(context.pool, { ...query, bounds: query, viewerId: userId }),
  }),
  defineRoute({
    method: 'get',
    path: '/teachers/{teacherId}',
    operationId: 'getTeacher',
    summary: "Returns a teacher's public profile",
    tags: ['Teachers', 'Classes'],
    params: teacherParamsSchema,
    response: teacherSchema,
    async handle({ context, userId, params: { teacherId } }) {
      const teacher = await findTeacher(context.pool, teacherId, new Date(), userId);
      if (!teacher) throw new ApiError('not_found', `No teacher has teacherId ${teacherId}`);
      return teacher;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/teachers/{teacherId}/classes',
    operationId: 'listTeacherClasses',
    summary: "Lists a teacher's upcoming published classes, the soonest first",
    tags: ['Classes'],
    params: teacherParamsSchema,
    query: pageQuerySchema,
    response: classPageSchema,
    handle: ({ context, userId, params, query }) =>
      searchClasses(context.pool, { ...params, ...query, viewerId: userId }),
  }),
];
