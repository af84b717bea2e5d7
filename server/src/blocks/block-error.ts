import { ApiError } from '../http/api-error.js';

/** Does not say which of the two users made the block. */
export function createBlockError(otherUserId: string): ApiError {
  return new ApiError('blocked', `A block exists between the caller and user ${otherUserId}`);
}
