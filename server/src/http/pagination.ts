import { z } from 'zod';
import { idSchema, timestampInputSchema } from './field-schemas.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;
const CURSOR_SEPARATOR = '|';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type SortKey = (Date | string | number)[];

export const limitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

/** A cursor is the sort key of the previous page's last item. `sortKeySchema` parses its parts. */
export function createCursorSchema<Key>(sortKeySchema: z.ZodType<Key>): z.ZodType<Key, string> {
  return z.string().transform((cursor, context) => {
    const parts = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
    const result = sortKeySchema.safeParse(parts);
    if (result.success) return result.data;
    context.addIssue('invalid');
    return z.NEVER;
  });
}

/** The paging parameters of a list that is sorted by a timestamp, then by id. */
export const pageQuerySchema = z.object({
  cursor: createCursorSchema(
    z.tuple([timestampInputSchema, idSchema]).transform(([timestamp, id]) => ({ timestamp, id })),
  ).optional(),
  limit: limitSchema,
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item>(
  id: string,
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

function encodeCursor(sortKey: SortKey): string {
  const parts = sortKey.map((part) => (part instanceof Date ? part.toISOString() : part));
  return Buffer.from(parts.join(CURSOR_SEPARATOR)).toString('base64url');
}

/** `rows` is the result of `LIMIT limit + 1`: the extra row proves that a next page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
