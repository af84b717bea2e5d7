import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute, type ResourceTag } from '../http/route.js';
import { deleteBlock, getBlockStatus, listBlockedUsers } from './block-repository.js';
import { blockedUserPageSchema, blockParamsSchema, blockStatusSchema } from './block-schemas.js';
import { blockUser } from './block-service.js';

const AFFECTED_TAGS: ResourceTag[] = ['Blocks', 'Conversations', 'Classes', 'Teachers', 'Bookings'];

export const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedUsers',
    summary: 'Lists the users that the caller blocks, latest first',
    tags: ['Blocks'],
    query: pageQuerySchema,
    response: blockedUserPageSchema,
    handle: ({ context, userId, query }) => listBlockedUsers(context.pool, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{userId}/block',
    operationId: 'getBlockStatus',
    summary: 'Returns whether the caller blocks a user',
    tags: ['Blocks'],
    params: blockParamsSchema,
    response: blockStatusSchema,
    handle: ({ context, userId, params }) => getBlockStatus(context.pool, userId, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/users/{userId}/block',
    operationId: 'blockUser',
    summary: 'Stops messages and new bookings between the caller and a user',
    tags: AFFECTED_TAGS,
    params: blockParamsSchema,
    handle: ({ context, userId, params }) => blockUser(context.pool, userId, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/users/{userId}/block',
    operationId: 'unblockUser',
    summary: "Ends the caller's block of a user",
    tags: AFFECTED_TAGS,
    params: blockParamsSchema,
    handle: ({ context, userId, params }) => deleteBlock(context.pool, userId, params.userId),
  }),
];
