import type { Database } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { hasBlockBetween } from './block-repository.js';

/** Does not reveal which of the two users made the block. */
export function createBlockError(otherUserId: string): ApiError {
  return new ApiError('blocked', `A block exists between the caller and user ${otherUserId}`);
}

export async function assertNoBlock(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  if (await hasBlockBetween(database, userId, otherUserId)) throw createBlockError(otherUserId);
}
