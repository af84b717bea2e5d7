import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { idSchema } from '../http/field-schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notification-repository.js';
import {
  deviceTokenSchema,
  notificationPageSchema,
  notificationSettingsSchema,
  unreadCountSchema,
} from './notification-schemas.js';
import {
  getNotificationSettings,
  saveDeviceToken,
  updateNotificationSettings,
} from './recipient-repository.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notifications',
    operationId: 'listNotifications',
    summary: "Lists the signed-in user's notifications, newest first",
    tags: ['Notifications'],
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ context, userId, query }) => listNotifications(context.pool, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notifications/unread-count',
    operationId: 'getUnreadNotificationCount',
    summary: "Counts the signed-in user's unread notifications",
    tags: ['Notifications'],
    response: unreadCountSchema,
    handle: ({ context, userId }) => countUnreadNotifications(context.pool, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: "Marks all of the signed-in user's notifications as read",
    tags: ['Notifications'],
    handle: ({ context, userId }) => markAllNotificationsRead(context.pool, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/{notificationId}/read',
    operationId: 'markNotificationRead',
    summary: 'Marks one notification as read',
    tags: ['Notifications'],
    params: z.object({ notificationId: idSchema }),
    async handle({ context, userId, params: { notificationId } }) {
      if (!(await markNotificationRead(context.pool, userId, notificationId))) {
        throw new ApiError('not_found', `notificationId (${notificationId}) does not exist`);
      }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Returns which notification categories are sent as push',
    response: notificationSettingsSchema,
    handle: ({ context, userId }) => getNotificationSettings(context.pool, userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Turns push on or off for any subset of the categories',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
    handle: ({ context, userId, body }) => updateNotificationSettings(context.pool, userId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/device-token',
    operationId: 'registerDeviceToken',
    summary: "Registers the device's push token for as long as the current session lasts",
    body: deviceTokenSchema,
    async handle({ context, userId, sessionId, body }) {
      await saveDeviceToken(context.pool, { userId, sessionId }, body);
      await context.pushGateway.register(body.token, body.platform);
    },
  }),
];
