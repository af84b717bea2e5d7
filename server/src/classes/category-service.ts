import { secondsInDay } from 'date-fns/constants';
import type { Pool } from 'pg';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { getUser } from '../users/user-repository.js';
import { findOrInsertCategory } from './category-repository.js';
import type { Category } from './category-schemas.js';
import { assertTeacher } from './class-access.js';

const CATEGORIES_PER_USER: RateLimit = {
  name: 'new_categories_per_user',
  maxCount: 30,
  windowSeconds: secondsInDay,
};

export async function createCategory(pool: Pool, userId: string, name: string): Promise<Category> {
  assertTeacher(await getUser(pool, userId));
  await consumeRateLimit(pool, CATEGORIES_PER_USER, userId);
  return findOrInsertCategory(pool, name, userId);
}
