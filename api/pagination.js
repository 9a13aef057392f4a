import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';

/** Calls `fetchPage({cursor, limit})` until the last page, and returns all items as one page. */
export async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items, nextCursor: null };
}
