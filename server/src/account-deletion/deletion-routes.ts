import { defineRoute } from '../http/route.js';
import { deletionEffectsSchema } from './deletion-schemas.js';
import { deleteAccount, getDeletionEffects } from './deletion-service.js';

export const deletionRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/deletion-effects',
    operationId: 'getDeletionEffects',
    summary: 'Counts what deleting the account would cancel',
    tags: ['Bookings', 'Classes'],
    response: deletionEffectsSchema,
    handle: ({ context, userId }) => getDeletionEffects(context.pool, userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteMe',
    summary: 'Cancels upcoming bookings and classes, and erases the account',
    handle: ({ context, userId }) => deleteAccount(context, userId),
  }),
];
