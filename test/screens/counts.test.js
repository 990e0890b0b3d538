import { screen } from '@testing-library/react-native';

import { buildAccount, buildProduct, STORE } from '../support/builders';
import { press, renderApp } from '../support/renderApp';

const chocolate = buildProduct({ name: 'Dark chocolate', barcodes: ['CHOCOLATE'] });
const bag = buildProduct({ name: 'Paper bag', barcodes: ['BAG'], tracksStock: false });
const line = { productId: chocolate.id, name: chocolate.name, unit: 'pcs', isCounted: true };
const count = {
  id: 'count-1',
  storeId: STORE.id,
  number: 1,
  scope: 'partial',
  status: 'draft',
  version: 3,
  createdAt: '2027-01-05T09:00:00Z',
  differenceValue: -240,
  lines: [{ ...line, countedQty: 8, expectedQty: 10, differenceValue: -240 }],
};

async function openCount(role = 'stock_clerk') {
  const app = await renderApp({
    me: buildAccount(role),
    products: [chocolate, bag],
    routes: {
      'GET /stock-counts': () => ({ items: [{ ...count, lineCount: 1 }] }),
      'GET /stock-counts/:id': () => count,
      'POST /stock-counts/:id/post': () => ({ ...count, status: 'posted', postedAt: '2027-01-05T10:00:00Z' }),
    },
  });
  await press('More', 'tab');
  await press('Counts');
  await press(/Partial count/);
  return app;
}

test('a product that does not track stock is not counted', async () => {
  const app = await openCount();
  await press('Scan barcode');

  await app.showBarcode('BAG');

  expect(await screen.findByText('Paper bag does not track stock.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done · 1 product' })).toBeOnTheScreen();
});

test('a line can be removed', async () => {
  const { server } = await openCount();
  await screen.findByText('Count #1');
  server.isReachable = false;

  await press('Remove Dark chocolate from the count');
  await press('Remove');

  expect(await screen.findByText('Nothing counted yet')).toBeOnTheScreen();
});

test('a stock clerk reviews the differences but cannot post', async () => {
  await openCount();

  await press('Review');

  expect(await screen.findByText('Counted 8 · in stock 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post count' })).toBeNull();
});

test('a manager posts the version that was reviewed', async () => {
  const { server } = await openCount('manager');
  await press('Review');

  await press('Post count');
  await press('Post');

  await screen.findByText('Started by');
  expect(server.listBodies('POST /stock-counts/:id/post')).toEqual([{ version: 3 }]);
});
