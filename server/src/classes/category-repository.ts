import { queryOptionalRow, queryRow, queryRows, type Database } from '../database/queries.js';
import { normalizeSearchText } from '../text/normalize-search-text.js';
import type { Category } from './category-schemas.js';

const MAX_CATEGORY_COUNT = 50;

/** Global categories, then those that `userId` created or uses, then others with a published class. */
export function listCategories(database: Database, userId: string): Promise<Category[]> {
  return queryRows(
    database,
    `WITH own_categories AS (
       SELECT id FROM categories WHERE created_by = $1
       UNION
       SELECT category_id FROM classes WHERE teacher_id = $1 AND status IN ('draft', 'published')
     )
     SELECT categories.id, categories.name, categories.is_global AS "isGlobal"
     FROM categories
     LEFT JOIN own_categories ON own_categories.id = categories.id
     LEFT JOIN LATERAL (
       SELECT id
       FROM classes
       WHERE category_id = categories.id AND status = 'published'
       ORDER BY starts_at
       LIMIT 1
     ) AS next_class ON true
     WHERE categories.is_global OR own_categories.id IS NOT NULL OR next_class.id IS NOT NULL
     ORDER BY categories.sort_index, own_categories.id IS NULL, categories.normalized_name
     LIMIT $2`,
    [userId, MAX_CATEGORY_COUNT],
  );
}

export function findOrInsertCategory(
  database: Database,
  name: string,
  userId: string,
): Promise<Category> {
  // The update changes nothing; unlike DO NOTHING, it makes RETURNING yield the existing row.
  return queryRow(
    database,
    `INSERT INTO categories (name, normalized_name, created_by)
     VALUES ($1, $2, $3)
     ON CONFLICT (normalized_name) DO UPDATE SET name = categories.name
     RETURNING id, name, is_global AS "isGlobal"`,
    [name, normalizeSearchText(name), userId],
  );
}

export async function hasCategory(database: Database, categoryId: string): Promise<boolean> {
  const row = await queryOptionalRow(database, 'SELECT id FROM categories WHERE id = $1', [
    categoryId,
  ]);
  return row !== null;
}
