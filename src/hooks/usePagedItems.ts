import { useMemo } from 'react';
import type { Page } from '../services/api/cursorPaging';

/** Flattens the pages of the query's current arguments, never those of earlier ones. */
export function usePagedItems<Item extends { id: string }>(query: {
  currentData?: { pages: Page<Item>[] };
}): Item[] | undefined {
  const pages = query.currentData?.pages;
  return useMemo(() => {
    if (!pages) return undefined;
    // An item whose sort key changed between two requests can be on both pages.
    const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
    return Array.from(itemsById.values());
  }, [pages]);
}
