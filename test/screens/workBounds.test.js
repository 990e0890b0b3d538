import { act, screen } from '@testing-library/react-native';

import * as chipModule from '../../components/Chip';
import * as listModule from '../../components/List';
import * as pillModule from '../../components/Pill';
import * as stepperModule from '../../components/Stepper';
import * as searchIndexModule from '../../utils/searchIndex';
import * as stockModule from '../../utils/stock';
import { buildProduct, STORE } from '../support/builders';
import { press, renderApp } from '../support/renderApp';

const products = ['Apples', 'Bread', 'Cheese', 'Dates'].map((name) =>
  buildProduct({ name, barcodes: [name.toUpperCase()], minStock: 5 }),
);
const [apples] = products;

const spies = {
  Chip: jest.spyOn(chipModule, 'Chip'),
  List: jest.spyOn(listModule, 'List'),
  Pill: jest.spyOn(pillModule, 'Pill'),
  Stepper: jest.spyOn(stepperModule, 'Stepper'),
  createSearchIndex: jest.spyOn(searchIndexModule, 'createSearchIndex'),
  listShortages: jest.spyOn(stockModule, 'listShortages'),
};

const listFirstArguments = (spy) => spy.mock.calls.map(([argument]) => argument);
const clearSpies = () => Object.values(spies).forEach((spy) => spy.mockClear());

async function startApp() {
  clearSpies();
  const app = await renderApp({ products, stockLevels: products.map(({ id }) => ({ productId: id, quantity: 20 })) });
  spies.writeText = jest.spyOn(app.device.files, 'writeText');
  spies.appendText = jest.spyOn(app.device.files, 'appendText');
  return app;
}

async function openScanner() {
  const app = await startApp();
  await press(/Sell$/);
  await press('Scan barcode');
  return app;
}

async function openProductList() {
  const app = await startApp();
  await press(/Products$/, 'tab');
  await screen.findAllByText(/20/);
  return app;
}

/** Sends the event for a page with one row, after clearing the spies. */
async function sendChange(app, route, row, event) {
  app.server.routes[route] = () => ({ items: [row], cursor: 'next', hasMore: false });
  clearSpies();
  await app.sendEvent(event);
}

const sendStockChange = (app, quantity) =>
  sendChange(app, 'GET /stock', { productId: apples.id, quantity }, { topic: 'stock', storeId: STORE.id });

test('the first scan sorts no product that has a barcode', async () => {
  const app = await openScanner();

  await app.showBarcode('APPLES');

  expect(listFirstArguments(spies.createSearchIndex).flat()).toEqual([]);
});

test('a scan renders only its own cart line', async () => {
  const app = await openScanner();
  await app.showBarcode('APPLES');
  await app.showBarcode('BREAD');
  clearSpies();

  await app.showBarcode('CHEESE');

  expect(new Set(listFirstArguments(spies.Stepper).map(({ name }) => name))).toEqual(new Set(['Cheese']));
});

test('a scan writes no file', async () => {
  const app = await openScanner();
  clearSpies();

  await app.showBarcode('APPLES');

  expect([...spies.writeText.mock.calls, ...spies.appendText.mock.calls]).toEqual([]);
});

test('a stock event renders one stock pill and no list', async () => {
  await sendStockChange(await openProductList(), 19);

  expect([spies.Pill.mock.calls.length, spies.List.mock.calls.length]).toEqual([1, 0]);
});

test('a stock event appends to the stock file and rewrites none', async () => {
  await sendStockChange(await openProductList(), 19);

  expect(listFirstArguments(spies.appendText)).toEqual([expect.stringContaining('stock-')]);
  expect(spies.writeText).not.toHaveBeenCalled();
});

test('Home checks only the changed product when it runs low', async () => {
  await sendStockChange(await openScanner(), 1);

  expect(new Set(listFirstArguments(spies.listShortages).flat())).toEqual(new Set([apples]));
});

test('a catalog event does not rebuild the search index', async () => {
  await sendChange(await openProductList(), 'GET /products', { ...apples, name: 'Red apples' }, { topic: 'catalog' });

  await screen.findByText('Red apples');
  expect(spies.createSearchIndex).not.toHaveBeenCalled();
});

test("a catalog event about another product does not render the register's quick buttons", async () => {
  await sendChange(await openScanner(), 'GET /products', { ...apples, salePrice: 300 }, { topic: 'catalog' });

  expect(spies.Chip).not.toHaveBeenCalled();
});

test('a long product list grows by 500 rows when its end is reached', async () => {
  await renderApp({ products: Array.from({ length: 1200 }, () => buildProduct()) });
  await press(/Products$/, 'tab');
  await screen.findAllByText('Dark chocolate');
  const getListProps = () => listFirstArguments(spies.List).at(-1);

  await act(async () => getListProps().onEndReached());

  expect(getListProps().items).toHaveLength(1000);
});
