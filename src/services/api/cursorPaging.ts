export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The page parameter of an infinite query. axios omits the first page's `null` from the URL. */
export type Cursor = string | null;

export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
