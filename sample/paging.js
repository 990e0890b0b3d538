const PAGE_SIZE = 50;

/** Returns one page of records in the API's shape. The cursor is the index of the page's first record. */
export function getPage(records, cursor = '0') {
  const start = Number(cursor);
  const end = start + PAGE_SIZE;
  return { items: records.slice(start, end), nextCursor: end < records.length ? String(end) : undefined };
}
