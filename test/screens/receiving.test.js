import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { MismatchPill } from '../../screens/receiving/MismatchPill';
import { buildAccount, buildProduct } from '../support/builders';
import { buildReceipt, createFakeReceipts } from '../support/fakeDrafts';
import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

// Every line's card renders one pill, so its calls show which rows rendered.
jest.mock('../../screens/receiving/MismatchPill', () => ({
  MismatchPill: jest.fn(jest.requireActual('../../screens/receiving/MismatchPill').MismatchPill),
}));

const chocolate = buildProduct({ name: 'Dark chocolate', purchasePrice: 120, barcodes: ['CHOCOLATE'] });
const cheese = buildProduct({ name: 'Cheese', purchasePrice: 380, unit: 'kg', barcodes: ['CHEESE'] });

function buildLine({ id, name, unit, purchasePrice }, fields) {
  return { productId: id, name, unit, scannedQty: 1, unitCost: purchasePrice, ...fields };
}

async function openList(receipts, products = [chocolate, cheese]) {
  const { routes, receiptsById } = createFakeReceipts(products, receipts);
  const app = await renderApp({ me: buildAccount('stock_clerk'), products, routes });
  await press('Receive');
  return { ...app, receiptsById };
}

async function openReceipt(overrides, products) {
  const app = await openList([buildReceipt({ lines: [buildLine(chocolate)], ...overrides })], products);
  await press(/Paper Co/);
  await screen.findByText('Receipt #1');
  return app;
}

async function scan(app, barcode) {
  await press('Scan barcode');
  await app.showBarcode(barcode);
}

const findQuantity = (name, quantity) => screen.findByRole('button', { name: `Quantity of ${name}: ${quantity}` });

test('a recent supplier fills the new receipt', async () => {
  await openList([]);
  await screen.findByText('No deliveries yet');
  await press('New receipt');

  await press('Valley Dairy');

  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Valley Dairy');
});

test("a new document number keeps another phone's change of the supplier", async () => {
  const { receiptsById } = await openReceipt();
  const getReceipt = () => [...receiptsById.values()][0];
  await press('More actions');
  await press('Edit supplier and document');
  await type('Supplier document number', 'INV-7');
  getReceipt().supplier = 'Valley Dairy';

  await press('Save');

  await waitFor(() => expect(getReceipt()).toMatchObject({ supplier: 'Valley Dairy', supplierDocNo: 'INV-7' }));
});

test('a product found by search is added with a typed quantity', async () => {
  await openReceipt({ lines: [] });
  await type('Add by name or code', 'choc');
  await press(/Dark chocolate/);

  await type('Quantity', '48');
  await press('Done');

  expect(await findQuantity('Dark chocolate', 48)).toBeOnTheScreen();
});

test('scanning a weighed product asks for its weight', async () => {
  await scan(await openReceipt(), 'CHEESE');

  await type('Weight in kg', '2,5');
  await press('Done');

  expect(await findQuantity('Cheese', 2.5)).toBeOnTheScreen();
});

test('the camera is ignored while a quantity is typed over the scanner', async () => {
  const app = await openReceipt();
  await scan(app, 'CHOCOLATE');
  await press('Quantity of Dark chocolate: 2');

  await app.showBarcode('NEW-1');
  await type('Quantity', '48');
  await press('Done');

  expect(await findQuantity('Dark chocolate', 48)).toBeOnTheScreen();
});

test('editing a cost sends only the cost', async () => {
  const { server } = await openReceipt({ lines: [buildLine(chocolate, { expectedQty: 4 })] });
  await press(/^Cost of Dark chocolate/);

  await type('Cost per piece', '1,35');
  await press('Save');

  await screen.findByText('All changes synced');
  const [{ id, occurredAt, ...operation }] = server.listBodies('POST /receipts/:id/operations')[0].operations;
  expect(operation).toEqual({ type: 'setLine', productId: chocolate.id, unitCost: 135, currencyExponent: 2 });
});

test('a draft that was opened online is continued offline after a restart', async () => {
  const app = await openReceipt();
  app.server.isReachable = false;
  await app.restart();
  await press('Receive');
  await press(/Paper Co/);

  await press('One more: Dark chocolate');

  expect(await findQuantity('Dark chocolate', 2)).toBeOnTheScreen();
});

test("a stock clerk's unknown barcode stays on the draft and blocks posting", async () => {
  await scan(await openReceipt(), 'NEW-1');
  expect(screen.queryByText('Create product')).toBeNull();
  await press(/^Done/);

  await press('Post');

  expect(await screen.findByText('Create or remove the unknown barcodes first.')).toBeOnTheScreen();
});

test('an unknown barcode is resolved to an existing product', async () => {
  await scan(await openReceipt(), 'NEW-1');
  await press(/^Done/);

  await press(/Unknown barcode/);
  await press(/Choose an existing product/);
  await press(/Dark chocolate/);

  expect(await findQuantity('Dark chocolate', 2)).toBeOnTheScreen();
});

test('posting needs a connection', async () => {
  const { server } = await openReceipt();
  server.isReachable = false;

  await press('Post');

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
});

test('the posting summary lists a line that was expected but never scanned', async () => {
  await openReceipt({ lines: [buildLine(chocolate), buildLine(cheese, { scannedQty: 0, expectedQty: 2 })] });

  await press('Post');

  expect(await screen.findByText('0 kg scanned, 2 kg expected')).toBeOnTheScreen();
});

test('the posting summary warns of an unusual cost', async () => {
  await openReceipt({ warnings: [{ code: 'unusual_cost', productId: chocolate.id, lastCost: 12 }] });

  await press('Post');

  expect(await screen.findByText('Last time €0.12')).toBeOnTheScreen();
});

test('a draft that changed during the review is shown again instead of posted', async () => {
  const { receiptsById } = await openReceipt();
  await press('Post');
  await screen.findByText('Post this receipt?');
  receiptsById.set('receipt-1', buildReceipt({ version: 2, lines: [buildLine(chocolate, { expectedQty: 9 })] }));

  await press('Post receipt');

  expect(await screen.findByText('1 scanned, 9 expected')).toBeOnTheScreen();
  expect(receiptsById.get('receipt-1').status).toBe('draft');
});

test('a discarded draft leaves the list', async () => {
  const { receiptsById } = await openReceipt();

  await press('More actions');
  await press('Discard draft');
  await press('Discard');

  expect(await screen.findByText('No deliveries yet')).toBeOnTheScreen();
  await waitFor(() => expect(receiptsById.get('receipt-1').status).toBe('discarded'));
});

test('a refused edit is shown with its reason', async () => {
  const { server } = await openReceipt();
  server.routes['POST /receipts/:id/operations'] = () => refuse(422, 'amount_too_large');

  await press('One more: Dark chocolate');
  await press(/could not be synced/);

  expect(await screen.findByText('This amount is too large.')).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  const { server } = await openReceipt();
  server.isReachable = false;
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await press('One more: Dark chocolate');

  expect(await screen.findByText(/^This phone could not save/)).toBeOnTheScreen();
});

test('a stock clerk can neither edit nor reverse a posted receipt', async () => {
  await openReceipt({ status: 'posted', postedAt: '2027-01-05T10:00:00Z' });

  expect(screen.queryByRole('button', { name: /More actions|Scan barcode|One more/ })).toBeNull();
});

test('a scan and its confirmation render one row of a 500-line receipt', async () => {
  const products = Array.from({ length: 500 }, (_, index) =>
    buildProduct({ name: `Item ${index}`, barcodes: [`B${index}`] }),
  );
  const app = await openReceipt({ lines: products.map((product) => buildLine(product)) }, products);
  await press('Scan barcode');
  MismatchPill.mockClear();

  await app.showBarcode('B499');
  await press(/^Done/);
  await screen.findByText('All changes synced');

  expect(MismatchPill.mock.calls.map(([{ line }]) => line.name)).toEqual(['Item 499']);
});
