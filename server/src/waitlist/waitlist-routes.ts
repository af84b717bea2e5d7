import { getOwnClass } from '../classes/class-access.js';
import { classParamsSchema } from '../classes/class-schemas.js';
import { waitlistStatusSchema } from '../classes/waitlist-status.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { listWaitingStudents } from './waitlist-repository.js';
import {
  waitingStudentPageSchema,
  waitlistEntryPageSchema,
  waitlistQuerySchema,
} from './waitlist-schemas.js';
import { joinWaitlist, leaveWaitlist, listMyWaitlistEntries } from './waitlist-service.js';

export const waitlistRoutes = [
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/waitlist',
    operationId: 'joinWaitlist',
    summary: 'Adds the caller to the waitlist of a full class',
    tags: ['Classes'],
    params: classParamsSchema,
    status: 201,
    response: waitlistStatusSchema,
    handle: ({ context, userId, params }) => joinWaitlist(context, userId, params.classId),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/waitlist',
    operationId: 'leaveWaitlist',
    summary: 'Removes the caller from the waitlist. A held offer passes to the next entry',
    tags: ['Classes'],
    params: classParamsSchema,
    handle: ({ context, userId, params }) => leaveWaitlist(context.pool, userId, params.classId),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/waitlist',
    operationId: 'listWaitingStudents',
    summary: "Lists a class's waitlist for its teacher, in the order of joining",
    tags: ['Classes'],
    params: classParamsSchema,
    query: waitlistQuerySchema,
    response: waitingStudentPageSchema,
    async handle({ context: { pool }, userId, params: { classId }, query }) {
      await getOwnClass(pool, userId, classId);
      return listWaitingStudents(pool, classId, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/waitlist',
    operationId: 'listMyWaitlistEntries',
    summary: 'Lists the classes that the caller is waiting for, the soonest first',
    tags: ['Classes'],
    query: pageQuerySchema,
    response: waitlistEntryPageSchema,
    handle: ({ context, userId, query }) => listMyWaitlistEntries(context.pool, userId, query),
  }),
];
