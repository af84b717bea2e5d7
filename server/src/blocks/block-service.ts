import type { Pool } from 'pg';
import { ApiError } from '../http/api-error.js';
import { upsertBlock } from './block-repository.js';

/** Existing bookings stay, so that a block cannot bypass the cancellation cutoff. */
export async function blockUser(pool: Pool, blockerId: string, blockedId: string): Promise<void> {
  if (!(await upsertBlock(pool, blockerId, blockedId, new Date()))) {
    throw new ApiError('not_found', `userId (${blockedId}) is not another user`);
  }
}
