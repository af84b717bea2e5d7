import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { userSummarySchema } from '../users/user-schemas.js';

export const blockParamsSchema = z.object({ userId: idSchema });

export const blockStatusSchema = z
  .object({ isBlocked: z.boolean().describe('Whether the caller blocks this user') })
  .meta({ id: 'BlockStatus' });
export type BlockStatus = z.output<typeof blockStatusSchema>;

const blockedUserSchema = userSummarySchema
  .extend({ blockedAt: timestampSchema })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.output<typeof blockedUserSchema>;

export const blockedUserPageSchema = createPageSchema('BlockedUserPage', blockedUserSchema);
