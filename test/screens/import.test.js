import { screen } from '@testing-library/react-native';

import { refuse } from '../support/fakeServer';
import { press, renderApp } from '../support/renderApp';

const FILE = { name: 'products.csv', size: 100, formPart: 'content' };
const PREVIEW = {
  isApplied: false,
  columns: [{ index: 0, header: 'Name', field: 'name', sampleValue: 'Tea' }],
  storeGroups: [],
  createCount: 1,
  updateCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  openingStockCount: 0,
  created: [{ row: 2, name: 'Tea', salePrice: 250 }],
  updated: [],
  priceChanges: [],
  barcodeConflicts: [],
  problems: [],
};

async function openPreview(respond, file = FILE) {
  const app = await renderApp({ routes: { 'POST /product-imports': respond } });
  app.device.documentPicker.pickSpreadsheet.mockResolvedValue(file);
  await press('Products', 'tab');
  await press('Import');
  await press('Choose a file');
  return app;
}

test('a file over 20 MB is refused without an upload', async () => {
  const { server } = await openPreview(() => PREVIEW, { ...FILE, size: 21 * 1024 * 1024 });

  expect(await screen.findByText(/Split it into files of under 20 MB/)).toBeOnTheScreen();
  expect(server.listBodies('POST /product-imports')).toEqual([]);
});

test('a malformed file names its row', async () => {
  await openPreview(() => refuse(422, 'malformed_csv', { row: 7 }));

  expect(await screen.findByText(/A quotation mark in row 7/)).toBeOnTheScreen();
});

test('a busy server can be tried again with the same file', async () => {
  await openPreview(jest.fn(() => PREVIEW).mockImplementationOnce(() => refuse(503, 'busy')));

  await press('Try again');

  expect(await screen.findByText('New products')).toBeOnTheScreen();
});

test('a skipped row says how to fix it', async () => {
  const problems = [{ row: 3, code: 'unknown_unit', column: 'Unit', value: 'box', isRowSkipped: true }];
  await openPreview(() => ({ ...PREVIEW, skippedCount: 1, problems }));

  await press(/^Skipped rows/);

  expect(await screen.findByText('Row 3 · Unit')).toBeOnTheScreen();
  expect(screen.getByText(/Write pcs, kg or l/)).toBeOnTheScreen();
});

test('a failed import keeps its preview', async () => {
  const { server } = await openPreview(() => PREVIEW);
  await screen.findByText('New products');
  server.isReachable = false;

  await press('Import');

  expect(await screen.findByText(/Needs connection\. Check/)).toBeOnTheScreen();
  expect(screen.getByText('New products')).toBeOnTheScreen();
});
