import { screen, waitFor } from '@testing-library/react-native';

import { writeWorkbook } from '../../../utils/workbook';
import { refuse } from '../../support/fakeServer';
import { press, type } from '../../support/renderApp';
import { bananas, milk, renderStockApp } from '../../support/stock';

jest.mock('../../../utils/workbook', () => ({ writeWorkbook: jest.fn(async () => new Uint8Array()) }));

function buildItem({ id, name, unit, minStock, purchasePrice }, overrides) {
  const defaults = { supplier: 'Valley Dairy', quantity: 4, dailySales: 2, daysLeft: 2, suggestedQty: 34 };
  return { productId: id, name, unit, minStock, unitCost: purchasePrice, ...defaults, ...overrides };
}

async function openReorder(items = [buildItem(milk), buildItem(bananas, { supplier: 'Wholesale Fruit' })]) {
  const app = await renderStockApp({
    routes: {
      'GET /reorder-list': () => ({ items }),
      'POST /receipts/:id/operations': () => refuse(503, 'busy'),
      'GET /exports/reorder': () => ({ fileName: 'reorder.xlsx', rowCount: 1, sheets: [] }),
    },
  });
  await press('More', 'tab');
  await press(/Reorder list/);
  return app;
}

async function editMilkQuantity(text) {
  await press('Quantity of Milk: 34');
  await type('Quantity', text);
  await press('Done');
}

async function waitForOperations(server) {
  await waitFor(() => expect(server.listBodies('POST /receipts/:id/operations')).not.toEqual([]));
  return server.listBodies('POST /receipts/:id/operations')[0].operations;
}

test('a row shows the days of stock left', async () => {
  await openReorder();

  expect(await screen.findByText('2 days left')).toBeOnTheScreen();
});

test('choosing a supplier shows only its products', async () => {
  await openReorder();

  await press(/Wholesale Fruit/);

  expect(screen.getByText('Bananas')).toBeOnTheScreen();
  expect(screen.queryByText('Milk')).toBeNull();
});

test("the draft has the supplier's edited quantities as expected quantities", async () => {
  const { server } = await openReorder();
  await editMilkQuantity('48');

  await press('Create receipt draft');

  expect(await waitForOperations(server)).toMatchObject([
    { type: 'setHeader', supplier: 'Valley Dairy' },
    { type: 'setLine', productId: milk.id, expectedQty: 48 },
  ]);
});

test('a quantity of 0 leaves the product out of the draft', async () => {
  const { server } = await openReorder([buildItem(milk), buildItem(bananas)]);
  await editMilkQuantity('0');

  await press('Create receipt draft');

  expect(await waitForOperations(server)).toMatchObject([{ type: 'setHeader' }, { productId: bananas.id }]);
});

test("the supplier's order file has the edited quantities", async () => {
  await openReorder();
  await editMilkQuantity('48');

  await press('Share as a file');
  await press(/This supplier's order/);

  expect(writeWorkbook.mock.lastCall[0][0].rows).toEqual([['Milk', null, 'MILK-1', 48, 'Pieces']]);
});

test('the whole list is shared as an export', async () => {
  const { device } = await openReorder();

  await press('Share as a file');
  await press(/The whole reorder list/);

  await waitFor(() =>
    expect(device.sharing.shareBytes).toHaveBeenCalledWith(expect.objectContaining({ fileName: 'reorder.xlsx' })),
  );
});

test('edited quantities outlast a look at another store', async () => {
  await openReorder();
  await editMilkQuantity('48');

  await press('Main Street');
  await press(/Riverside/, 'radio');
  await screen.findByRole('button', { name: 'Quantity of Milk: 34' });
  await press('Riverside');
  await press(/Main Street/, 'radio');

  expect(await screen.findByRole('button', { name: 'Quantity of Milk: 48' })).toBeOnTheScreen();
});

test('leaving with edited quantities asks first', async () => {
  await openReorder();
  await editMilkQuantity('48');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an empty list says that nothing is needed', async () => {
  await openReorder([]);

  expect(await screen.findByText('Nothing to reorder')).toBeOnTheScreen();
});
