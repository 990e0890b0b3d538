import { fireEvent, screen } from '@testing-library/react-native';

import { STORE } from '../../support/builders';
import { press, type } from '../../support/renderApp';
import { bananas, milk, renderStockApp, RIVERSIDE } from '../../support/stock';

async function openTransfer(options) {
  const app = await renderStockApp(options);
  await press('More', 'tab');
  await press(/Transfer stock/);
  return app;
}

async function addBySearch(name) {
  await type('Add a product', name);
  await press(new RegExp(name));
}

async function confirmTransfer() {
  await press('Transfer 1 product');
  await press('Transfer now');
}

test('a product added by search and by scan is one line', async () => {
  const { server, showBarcode } = await openTransfer();
  await addBySearch('Milk');
  await press('Scan barcode');
  await showBarcode('MILK-1');
  await press('Done');

  await confirmTransfer();

  expect(server.listBodies('POST /stock-transfers')).toMatchObject([
    { fromStoreId: STORE.id, toStoreId: RIVERSIDE.id, lines: [{ productId: milk.id, qty: 2 }] },
  ]);
});

test('a barcode typed by a hardware scanner adds its product', async () => {
  await openTransfer();
  await type('Add a product', 'MILK-1');

  fireEvent(screen.getByLabelText('Add a product'), 'submitEditing');

  expect(await screen.findByRole('button', { name: 'Quantity of Milk: 1' })).toBeOnTheScreen();
});

test('a product sold by weight asks for its weight', async () => {
  const { server } = await openTransfer();
  await addBySearch('Bananas');
  await type('Weight in kg', '2,5');
  await press('Done');

  await confirmTransfer();

  expect(server.listBodies('POST /stock-transfers')).toMatchObject([{ lines: [{ productId: bananas.id, qty: 2.5 }] }]);
});

test('choosing the destination as the source swaps the stores', async () => {
  await openTransfer();

  await press('From: Main Street');
  await press(/Riverside/, 'radio');

  expect(screen.getByRole('button', { name: 'To: Main Street' })).toBeOnTheScreen();
});

test("a quantity above the source's stock is flagged", async () => {
  await openTransfer();
  await addBySearch('Milk');

  await press('Quantity of Milk: 1');
  await type('Quantity', '5');
  await press('Done');

  expect(screen.getByText('Only 4 in stock')).toBeOnTheScreen();
});

test('scanning a product that does not track stock is explained', async () => {
  const { showBarcode } = await openTransfer();
  await press('Scan barcode');

  await showBarcode('BAG-1');

  expect(screen.getByText('Paper bag does not track stock.')).toBeOnTheScreen();
});

test('a failed transfer keeps its lines', async () => {
  const { server } = await openTransfer();
  await addBySearch('Milk');
  server.isReachable = false;

  await confirmTransfer();

  expect(await screen.findByText(/Needs connection\. Check/)).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByRole('button', { name: 'Quantity of Milk: 1' })).toBeOnTheScreen();
});

test('with one store the screen explains that a second is needed', async () => {
  await openTransfer({ stores: [STORE] });

  expect(screen.getByText('Transfers need two stores')).toBeOnTheScreen();
});
