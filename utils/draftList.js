/**
 * Returns the rows of a document list: the server's summaries, with this phone's drafts where it knows more.
 * Such a row is the draft's document with `lineCount`, `isUnsynced` and `isRefused`.
 */
export function mergeDraftList(summaries, drafts) {
  const rowsById = new Map(summaries.map((summary) => [summary.id, summary]));
  for (const { id, document, operations, refusal } of drafts) {
    const isUnsynced = operations.length > 0;
    if (document.status === 'discarded' && (isUnsynced || rowsById.get(id)?.status === 'draft')) {
      rowsById.delete(id);
    } else if (document.status === 'draft' && (isUnsynced || !rowsById.has(id))) {
      rowsById.set(id, { ...document, lineCount: document.lines.length, isUnsynced, isRefused: Boolean(refusal) });
    }
  }
  // Open drafts come first. One without a number has not reached the server, and is the newest.
  const getRank = ({ number = Number.MAX_SAFE_INTEGER }) => number;
  return [...rowsById.values()].sort(
    (first, second) =>
      Number(second.status === 'draft') - Number(first.status === 'draft') ||
      getRank(second) - getRank(first) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
