import { mergeDraftList } from '../../utils/draftList';

const buildDraft = (id, status, operations) => ({ id, operations, document: { id, status, lines: [] } });

test('a new local draft precedes the open drafts, and those precede posted documents', () => {
  const summaries = [
    { id: 'posted', number: 2, status: 'posted' },
    { id: 'open', number: 1, status: 'draft' },
  ];

  const rows = mergeDraftList(summaries, [buildDraft('new', 'draft', [{}])]);

  expect(rows.map(({ id }) => id)).toEqual(['new', 'open', 'posted']);
});

test('a draft with a queued discard is hidden', () => {
  expect(mergeDraftList([{ id: 'A', status: 'draft' }], [buildDraft('A', 'discarded', [{}])])).toEqual([]);
});

test("the server's status wins over a stored draft without edits", () => {
  expect(mergeDraftList([{ id: 'A', status: 'posted' }], [buildDraft('A', 'draft', [])])).toMatchObject([
    { status: 'posted' },
  ]);
});
