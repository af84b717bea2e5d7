import { classParamsSchema } from '../classes/class-schemas.js';
import { defineRoute } from '../http/route.js';
import { announcementReceiptSchema, newAnnouncementSchema } from './announcement-schemas.js';
import { sendAnnouncement } from './announcement-service.js';

export const announcementRoutes = [
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/announcements',
    operationId: 'sendAnnouncement',
    summary: "Sends the teacher's message to the chat of each student with a confirmed booking",
    tags: ['Conversations', 'Messages'],
    params: classParamsSchema,
    body: newAnnouncementSchema,
    status: 201,
    response: announcementReceiptSchema,
    handle: ({ context, userId, params, body }) =>
      sendAnnouncement(context, userId, params.classId, body),
  }),
];
