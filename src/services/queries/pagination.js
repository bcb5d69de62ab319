/** Options of an infinite query over {items, nextCursor} pages. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
};

export const getPageItems = data => data.pages.flatMap(page => page.items);
