import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { executeStatement, type Database } from '../database/queries.js';
import { ApiError } from './api-error.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use by `subject`, and throws `rate_limited` past `maxCount`. */
export async function consumeRateLimit(
  database: Database,
  { name, maxCount, windowSeconds }: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  try {
    // `subject` can be an email or an IP address, so only its hash is stored.
    await limiter.consume(createHash('sha256').update(subject).digest('base64url'));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rate_limited', `${name} exceeds ${maxCount} in ${windowSeconds} seconds`);
  }
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}
