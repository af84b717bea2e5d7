import { teacherParamsSchema } from '../discovery/teacher-schemas.js';
import { defineRoute } from '../http/route.js';
import { deleteFollow } from './follow-repository.js';
import { followTeacher } from './follow-service.js';

export const followRoutes = [
  defineRoute({
    method: 'put',
    path: '/teachers/{teacherId}/follow',
    operationId: 'followTeacher',
    summary: "Follows a teacher, which notifies the caller of the teacher's new classes",
    tags: ['Teachers', 'Classes'],
    params: teacherParamsSchema,
    handle: ({ context, userId, params }) => followTeacher(context.pool, userId, params.teacherId),
  }),
  defineRoute({
    method: 'delete',
    path: '/teachers/{teacherId}/follow',
    operationId: 'unfollowTeacher',
    summary: 'Stops following a teacher',
    tags: ['Teachers', 'Classes'],
    params: teacherParamsSchema,
    handle: ({ context, userId, params }) => deleteFollow(context.pool, userId, params.teacherId),
  }),
];
