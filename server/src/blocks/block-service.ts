import type { Pool } from 'pg';
import { runInTransaction } from '../database/queries.js';
import { deleteFollow } from '../follows/follow-repository.js';
import { ApiError } from '../http/api-error.js';
import { removeFromWaitlists } from '../waitlist/waitlist-service.js';
import { lockPublishedClasses, upsertBlock } from './block-repository.js';

/** Existing bookings stay, so that a block cannot bypass the cancellation cutoff. */
export function blockUser(pool: Pool, blockerId: string, blockedId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    // Joining a waitlist checks for a block under the class's lock, so no entry can be missed.
    const classes = await lockPublishedClasses(transaction, [blockerId, blockedId]);
    if (!(await upsertBlock(transaction, blockerId, blockedId, new Date()))) {
      throw new ApiError('not_found', `userId (${blockedId}) is not another user`);
    }
    for (const { studentId, teacherId } of [
      { studentId: blockerId, teacherId: blockedId },
      { studentId: blockedId, teacherId: blockerId },
    ]) {
      const classIds = classes.filter((row) => row.teacherId === teacherId).map(({ id }) => id);
      await removeFromWaitlists(transaction, studentId, classIds);
      await deleteFollow(transaction, studentId, teacherId);
    }
  });
}
