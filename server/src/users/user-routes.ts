import { defineRoute } from '../http/route.js';
import { getUser } from './user-repository.js';
import {
  teacherProfileChangesSchema,
  teacherProfileSchema,
  userChangesSchema,
  userSchema,
} from './user-schemas.js';
import { updateTeacherProfile, updateUser } from './user-service.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getMe',
    summary: 'Returns the signed-in user',
    tags: ['Me'],
    response: userSchema,
    handle: ({ context, userId }) => getUser(context.pool, userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    summary: "Changes any subset of the signed-in user's profile",
    tags: ['Me', 'Classes', 'Teachers'],
    body: userChangesSchema,
    response: userSchema,
    handle: ({ context, userId, body }) => updateUser(context.pool, userId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/teacher-profile',
    operationId: 'updateTeacherProfile',
    summary: "Changes any subset of the signed-in user's teacher profile",
    tags: ['Me', 'Classes', 'Teachers'],
    body: teacherProfileChangesSchema,
    response: teacherProfileSchema,
    handle: ({ context, userId, body }) => updateTeacherProfile(context.pool, userId, body),
  }),
];
