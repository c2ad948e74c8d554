/** Spread into `useInfiniteQuery` for a route that returns `{items, next_cursor}`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
};
