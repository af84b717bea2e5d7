import { z } from 'zod';
import { outgoingMessageSchema } from '../chat/chat-schemas.js';

export const newAnnouncementSchema = outgoingMessageSchema
  .pick({ tempId: true, body: true })
  .meta({ id: 'NewAnnouncement', description: 'A retry reuses tempId' });
export type NewAnnouncement = z.output<typeof newAnnouncementSchema>;

export const announcementReceiptSchema = z
  .object({ recipientCount: z.int() })
  .meta({ id: 'AnnouncementReceipt' });
export type AnnouncementReceipt = z.output<typeof announcementReceiptSchema>;
